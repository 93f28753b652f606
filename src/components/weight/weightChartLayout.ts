import { getDayIndex, type WeightTrend, type WeightUnit } from '@sorrel/domain';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { listDateTicks, listWeightTicks } from './weightChartTicks';

export const CHART_HEIGHT = 156;
export const PLOT_TOP = 10;
export const PLOT_BOTTOM = 128;
const PLOT_INSET = 8;
const WEIGHT_LABEL_WIDTHS: Record<WeightUnit, number> = { kg: 30, stone: 58 };

export interface ChartPoint {
  x: number;
  y: number;
}

export interface WeightChartLayout {
  /** One per weigh-in, in the same order. */
  points: ChartPoint[];
  /** SVG path data; both are empty with fewer than two points. */
  linePath: string;
  areaPath: string;
  /** The width left of the weight labels. */
  plotWidth: number;
  weightTicks: { y: number; label: string }[];
  dateTicks: { x: number; label: string }[];
}

const generateLinePath = line<ChartPoint>(
  point => point.x,
  point => point.y,
).digits(1);

function getExtent(items: readonly { weightKg: number }[]): [number, number] {
  const weightsKg = items.map(item => item.weightKg);
  return [Math.min(...weightsKg), Math.max(...weightsKg)];
}

/** Returns null when `trend` has no weigh-ins. */
export function calculateWeightChartLayout(
  { weighIns, startDate, endDate }: WeightTrend,
  unit: WeightUnit,
  width: number,
): WeightChartLayout | null {
  const [firstWeighIn] = weighIns;
  if (firstWeighIn === undefined) {
    return null;
  }
  const plotWidth = width - WEIGHT_LABEL_WIDTHS[unit];
  const weightTicks = listWeightTicks(...getExtent(weighIns), unit);
  const getY = scaleLinear(getExtent(weightTicks), [PLOT_BOTTOM, PLOT_TOP]);
  const dayScale = scaleLinear(
    [getDayIndex(startDate), getDayIndex(endDate)],
    [PLOT_INSET, plotWidth - PLOT_INSET],
  );
  const getX = (date: string): number => dayScale(getDayIndex(date));

  const points = weighIns.map(({ date, weightKg }) => ({
    x: getX(date),
    y: getY(weightKg),
  }));
  const linePath = points.length > 1 ? (generateLinePath(points) ?? '') : '';
  return {
    points,
    linePath,
    areaPath:
      linePath && `${linePath}V${PLOT_BOTTOM}H${getX(firstWeighIn.date)}Z`,
    plotWidth,
    weightTicks: weightTicks.map(({ weightKg, label }) => ({
      y: getY(weightKg),
      label,
    })),
    dateTicks: listDateTicks(startDate, endDate).map(({ date, label }) => ({
      x: getX(date),
      label,
    })),
  };
}

/** Of several points at the same distance from `x`, returns the last. */
export function findNearestPointIndex(
  points: readonly ChartPoint[],
  x: number,
): number {
  const distances = points.map(point => Math.abs(point.x - x));
  return distances.lastIndexOf(Math.min(...distances));
}
