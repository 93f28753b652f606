import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import type { ColorToken } from '../constants/colors';
import { RADII } from '../constants/layout';
import { useTheme } from '../context/ThemeContext';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
  color?: ColorToken;
}

/** One block of a loading placeholder. */
export function Skeleton({
  height,
  width = '100%',
  borderRadius = RADII.input,
  color = 'track',
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{ height, width, borderRadius, backgroundColor: colors[color] }}
    />
  );
}
