import { MACRO_LABELS, type MacroKey } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import type { ColorToken } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { MAX_FIXED_SHAPE_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../context/ThemeContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../AppText';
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

const MAX_REVOLUTION_COUNT = 2;
const LONG_VALUE_LENGTH = 6;
const LARGE_TEXT_RING_SCALE = 1.6;

interface MacroRingProps {
  macroKey: MacroKey;
  /** The total as a fraction of the target. */
  fraction: number;
  /** The part of fraction that is drawn in gray because it was logged earlier. */
  baseFraction?: number;
  valueText: string;
  caption: string;
  accessibilityLabel: string;
}

export function MacroRing({
  macroKey,
  fraction,
  baseFraction,
  valueText,
  caption,
  accessibilityLabel,
}: MacroRingProps): ReactNode {
  const { colors } = useTheme();
  const ringScale = useHasLargeText() ? LARGE_TEXT_RING_SCALE : 1;
  const { fill, overflow } = RING_COLORS[macroKey];
  const drawnFraction = Math.min(fraction, MAX_REVOLUTION_COUNT);
  const { cx, cy } = RING_CIRCLE_PROPS;
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={styles.column}
    >
      <View style={[styles.ring, { width: RING_VIEWBOX_SIZE * ringScale }]}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${RING_VIEWBOX_SIZE} ${RING_VIEWBOX_SIZE}`}
          style={StyleSheet.absoluteFill}
        >
          <G transform={`rotate(-90 ${cx} ${cy})`}>
            <Circle {...RING_CIRCLE_PROPS} stroke={colors.inverseTrack} />
            <RingArc fraction={drawnFraction} color={colors[fill]} />
            {baseFraction !== undefined && (
              <RingArc
                fraction={Math.min(baseFraction, 1)}
                color={colors.inverseMuted}
              />
            )}
            {fraction > 1 && (
              <RingArc
                fraction={drawnFraction}
                revolutionIndex={1}
                color={colors[overflow]}
              />
            )}
          </G>
        </Svg>
        <AppText
          weight="bold"
          color="onInverseSurface"
          maxFontSizeMultiplier={MAX_FIXED_SHAPE_FONT_SCALE * ringScale}
          style={valueText.length >= LONG_VALUE_LENGTH && styles.longValue}
        >
          {valueText}
        </AppText>
      </View>
      <AppText variant="label" color="onInverseSurface" style={styles.label}>
        {MACRO_LABELS[macroKey]}
      </AppText>
      <AppText
        variant="caption"
        color="onInverseSurfaceMuted"
        align="center"
        style={styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  ring: {
    maxWidth: '96%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
  },
  longValue: { fontSize: 13 },
  label: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 17 },
});
