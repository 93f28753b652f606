import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useIsShortScreen } from '../../hooks/account/useIsShortScreen';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Illustration } from '../illustrations/Illustration';
import type { IllustrationName } from '../illustrations/illustrationPaths';

interface FormIntroductionProps {
  illustration: IllustrationName;
  title: string;
  /** The text below the title. */
  children: ReactNode;
}

export function FormIntroduction({
  illustration,
  title,
  children,
}: FormIntroductionProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <Column gap="sm" style={styles.container}>
      {!isShortScreen && (
        <Column align="center">
          <Illustration name={illustration} />
        </Column>
      )}
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {children}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { padding: SPACING.sm } });
