import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Column } from './Column';
import { Illustration } from './illustrations/Illustration';
import type { IllustrationName } from './illustrations/illustrationPaths';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** The layout of every empty, error and result state. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Column gap="md" style={styles.container}>
      <Column gap="sm" align="center">
        <Illustration name={illustration} />
        <AppText role="heading" variant="subheading" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { padding: SPACING.xs } });
