import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FIXED_SHAPE_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { AppText } from '../AppText';
import type { WeightChartLayout } from './weightChartLayout';

const WEIGHT_TICK_HEIGHT = 24;
const DATE_TICK_WIDTH = 60;
// Keeps the first label clear of the card's edge.
const MIN_DATE_TICK_X = 18;

function AxisLabel({
  label,
  align,
}: {
  label: string;
  align: 'center' | 'right';
}): ReactNode {
  const styles = useStyles();
  return (
    <AppText
      isFlexible
      variant="caption"
      color="textMuted"
      align={align}
      maxFontSizeMultiplier={MAX_FIXED_SHAPE_FONT_SCALE}
      style={styles.label}
    >
      {label}
    </AppText>
  );
}

export const WeightChartAxes = memo(function WeightChartAxes({
  layout,
}: {
  layout: WeightChartLayout;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {layout.weightTicks.map(({ y, label }) => (
        <View key={y} style={[styles.weightTick, { top: y }]}>
          <View style={[styles.gridLine, { width: layout.plotWidth }]} />
          <AxisLabel label={label} align="right" />
        </View>
      ))}
      {layout.dateTicks.map(({ x, label }) => (
        <View
          key={x}
          style={[styles.dateTick, { left: Math.max(x, MIN_DATE_TICK_X) }]}
        >
          <AxisLabel label={label} align="center" />
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  weightTick: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    height: WEIGHT_TICK_HEIGHT,
    marginTop: -WEIGHT_TICK_HEIGHT / 2,
  },
  dateTick: {
    position: 'absolute',
    bottom: 0,
    flexDirection: 'row',
    width: DATE_TICK_WIDTH,
    marginLeft: -DATE_TICK_WIDTH / 2,
  },
  gridLine: { height: 1, backgroundColor: colors.border },
  label: { fontSize: 12 },
}));
