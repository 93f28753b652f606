import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout';
import { Row } from './Row';

/** The fixed row at the top of every screen. */
export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  return <Row style={styles.bar}>{children}</Row>;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 62,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
});
