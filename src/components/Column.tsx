import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACING, type SpacingToken } from '../constants/layout';

interface ColumnProps extends ViewProps {
  gap?: SpacingToken;
  align?: FlexStyle['alignItems'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  isFlexible = false,
  style,
  ...viewProps
}: ColumnProps): ReactNode {
  const layout: FlexStyle = {
    gap: gap && SPACING[gap],
    alignItems: align,
    flex: isFlexible ? 1 : undefined,
  };
  return <View {...viewProps} style={[layout, style]} />;
}
