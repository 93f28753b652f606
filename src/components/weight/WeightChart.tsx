import type { WeighIn, WeightTrend, WeightUnit } from '@sorrel/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { ChartTouchArea } from '../ChartTouchArea';
import { WeightChartAxes } from './WeightChartAxes';
import {
  calculateWeightChartLayout,
  CHART_HEIGHT,
  findNearestPointIndex,
  PLOT_BOTTOM,
  PLOT_TOP,
  type ChartPoint,
} from './weightChartLayout';
import { WeightChartLine } from './WeightChartLine';
import { describeWeighIn, describeWeightChart } from './weightTexts';

interface WeightChartProps {
  trend: WeightTrend;
  unit: WeightUnit;
  today: string;
  /** An element of trend.weighIns. */
  selectedWeighIn: WeighIn;
  onSelectIndex: (index: number) => void;
}

export function WeightChart({
  trend,
  unit,
  today,
  selectedWeighIn,
  onSelectIndex,
}: WeightChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const layout = useMemo(
    () => (width > 0 ? calculateWeightChartLayout(trend, unit, width) : null),
    [trend, unit, width],
  );
  const selectedIndex = trend.weighIns.indexOf(selectedWeighIn);
  const selectedPoint = layout?.points[selectedIndex];
  return (
    <ChartTouchArea
      accessibilityLabel={describeWeightChart(trend.weighIns, unit, today)}
      valueText={describeWeighIn(selectedWeighIn, unit, today)}
      pointCount={trend.weighIns.length}
      selectedIndex={selectedIndex}
      findPointIndex={x => findNearestPointIndex(layout?.points ?? [], x)}
      onSelectIndex={onSelectIndex}
      onWidthChange={setWidth}
      style={styles.chart}
    >
      {layout && selectedPoint && (
        <>
          <WeightChartAxes layout={layout} />
          <View aria-hidden style={styles.drawing}>
            <Svg width={width} height={CHART_HEIGHT}>
              {layout.points.length > 1 && <WeightChartLine layout={layout} />}
              <SelectionMarker {...selectedPoint} />
            </Svg>
          </View>
        </>
      )}
    </ChartTouchArea>
  );
}

function SelectionMarker({ x, y }: ChartPoint): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={PLOT_TOP}
        y2={PLOT_BOTTOM}
        stroke={colors.primary}
        strokeOpacity={0.4}
        strokeDasharray="3 3"
      />
      <Circle
        cx={x}
        cy={y}
        r={7}
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
