import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout';
import { MAX_HEADER_FONT_SCALE } from '../constants/typography';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { Row } from './Row';

/** The fixed row at the top of every screen. */
export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
      <Row style={styles.bar}>{children}</Row>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 62,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
});
