import { MACRO_LABELS, type MacroKey } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { MAX_FIXED_SHAPE_FONT_SCALE } from '../../constants/typography';
import { useAnimatedFraction } from '../../hooks/diary/useAnimatedFraction';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../AppText';
import { RING_VIEWBOX_SIZE } from './RingArc';
import { RingGraphic } from './RingGraphic';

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
  const ringScale = useHasLargeText() ? LARGE_TEXT_RING_SCALE : 1;
  const animatedFraction = useAnimatedFraction(
    Math.min(fraction, MAX_REVOLUTION_COUNT),
  );
  const animatedBaseFraction = useAnimatedFraction(baseFraction ?? 0);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={styles.column}
    >
      <View style={[styles.ring, { width: RING_VIEWBOX_SIZE * ringScale }]}>
        <RingGraphic
          macroKey={macroKey}
          fraction={animatedFraction}
          baseFraction={
            baseFraction === undefined ? null : animatedBaseFraction
          }
          hasOverflow={fraction > 1}
        />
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
