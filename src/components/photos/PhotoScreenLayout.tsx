import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { HeaderBar } from '../HeaderBar';
import { IconButton } from '../IconButton';

interface PhotoScreenLayoutProps {
  title: string;
  /** Overlay IconButtons at the right of the title. */
  headerButtons?: ReactNode;
  children?: ReactNode;
}

/** A full-screen page that is dark in both themes. */
export function PhotoScreenLayout({
  title,
  headerButtons,
  children,
}: PhotoScreenLayoutProps): ReactNode {
  const styles = useStyles();
  const { goBack } = useNavigation();
  const isFocused = useIsFocused();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingBottom: Math.max(bottom, SPACING.md) },
      ]}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <HeaderBar>
        <IconButton
          variant="overlay"
          icon="chevron-left"
          iconSize={26}
          accessibilityLabel="Back"
          onPress={goBack}
        />
        <AppText
          isFlexible
          role="heading"
          variant="subheading"
          color="onInverseSurface"
        >
          {title}
        </AppText>
        {headerButtons}
      </HeaderBar>
      <Column isFlexible gap="sm">
        {children}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.inverseSurface },
}));
