import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACING, type SpacingToken } from '../constants/layout';

interface RowProps extends ViewProps {
  gap?: SpacingToken;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Moves children to a new line on a narrow screen or with large text. */
  canWrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  canWrap = false,
  style,
  ...viewProps
}: RowProps): ReactNode {
  const layout: FlexStyle = {
    flexDirection: 'row',
    flexWrap: canWrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[gapStyles[gap], layout, style]} />;
}

const gapStyles = StyleSheet.create({
  xs: { gap: SPACING.xs },
  sm: { gap: SPACING.sm },
  md: { gap: SPACING.md },
  lg: { gap: SPACING.lg },
  xl: { gap: SPACING.xl },
});
