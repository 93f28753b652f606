import type { MacroKey } from '@sorrel/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import type { ColorToken } from '../../constants/colors';
import { useTheme } from '../../context/ThemeContext';
import { RING_CIRCLE_PROPS, RING_VIEWBOX_SIZE, RingArc } from './RingArc';

const RING_COLORS: Record<
  MacroKey,
  { fill: ColorToken; overflow: ColorToken }
> = {
  proteinG: { fill: 'protein', overflow: 'proteinOverflow' },
  carbsG: { fill: 'carbs', overflow: 'carbsOverflow' },
  fatG: { fill: 'fat', overflow: 'fatOverflow' },
  fibreG: { fill: 'fibre', overflow: 'fibreOverflow' },
};

interface RingGraphicProps {
  macroKey: MacroKey;
  fraction: SharedValue<number>;
  baseFraction: SharedValue<number> | null;
  hasOverflow: boolean;
}

/** Takes shared values, so that a new total animates without re-rendering the SVG. */
export const RingGraphic = memo(function RingGraphic({
  macroKey,
  fraction,
  baseFraction,
  hasOverflow,
}: RingGraphicProps): ReactNode {
  const { colors } = useTheme();
  const { fill, overflow } = RING_COLORS[macroKey];
  const { cx, cy } = RING_CIRCLE_PROPS;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${RING_VIEWBOX_SIZE} ${RING_VIEWBOX_SIZE}`}
      style={StyleSheet.absoluteFill}
    >
      <G transform={`rotate(-90 ${cx} ${cy})`}>
        <Circle {...RING_CIRCLE_PROPS} stroke={colors.inverseTrack} />
        <RingArc fraction={fraction} color={colors[fill]} />
        {baseFraction && (
          <RingArc fraction={baseFraction} color={colors.inverseMuted} />
        )}
        {hasOverflow && (
          <RingArc
            fraction={fraction}
            revolutionIndex={1}
            color={colors[overflow]}
          />
        )}
      </G>
    </Svg>
  );
});
