import { memo, useId, type ReactNode } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import type { WeightChartLayout } from './weightChartLayout';

const MAX_MARKER_COUNT = 24;

export const WeightChartLine = memo(function WeightChartLine({
  layout,
}: {
  layout: WeightChartLayout;
}): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const hasMarkers = layout.points.length <= MAX_MARKER_COUNT;
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.32} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={layout.areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={layout.linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={hasMarkers ? 2.5 : 1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {hasMarkers && (
        <G fill={colors.surface} stroke={colors.primary} strokeWidth={2}>
          {layout.points.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={3} />
          ))}
        </G>
      )}
    </G>
  );
});
