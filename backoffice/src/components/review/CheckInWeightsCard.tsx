import { Text } from '@mantine/core';
import {
  formatDecimal,
  formatShortDate,
  formatWeight,
  getUkDate,
  type Order,
} from '@sorrel/domain';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import type { LiveResult } from '../../hooks/useSubscription';
import { useUkToday } from '../../hooks/useUkToday';
import { LiveContent, SkeletonRows } from '../LiveContent';
import { SectionCard } from '../SectionCard';

const CHART_WIDTH = 300;
const CHART_HEIGHT = 120;
const CHART_PADDING = 20;
const POINT_RADIUS = 4;
const MAX_LABELED_POINT_COUNT = 6;
/** Keeps a change of a few hundred grams from filling the chart's height. */
const WEIGHT_MARGIN_KG = 1;
const LINE_COLOR = 'var(--mantine-primary-color-filled)';

interface WeightPoint {
  timestampMs: number;
  weightKg: number;
}

function listWeightPoints(orders: Order[]): WeightPoint[] {
  return orders
    .flatMap(({ checkIn, confirmedAt }) =>
      checkIn ? [{ timestampMs: confirmedAt, weightKg: checkIn.weightKg }] : [],
    )
    .sort((first, second) => first.timestampMs - second.timestampMs);
}

function WeightChart({ points }: { points: WeightPoint[] }): ReactElement {
  const today = useUkToday();
  const descriptions = points.map(
    ({ weightKg, timestampMs }) =>
      `${formatWeight(weightKg, 'kg')} on ${formatShortDate(getUkDate(timestampMs), today)}`,
  );
  if (points.length === 1) {
    return (
      <Text c="dimmed">{descriptions[0]}. There are no earlier check-ins.</Text>
    );
  }

  const timestamps = points.map(point => point.timestampMs);
  const weights = points.map(point => point.weightKg);
  const scaleX = scaleLinear(
    [Math.min(...timestamps), Math.max(...timestamps)],
    [CHART_PADDING, CHART_WIDTH - CHART_PADDING],
  );
  const scaleY = scaleLinear(
    [
      Math.min(...weights) - WEIGHT_MARGIN_KG,
      Math.max(...weights) + WEIGHT_MARGIN_KG,
    ],
    [CHART_HEIGHT - POINT_RADIUS, CHART_PADDING],
  );
  const path = line<WeightPoint>(
    point => scaleX(point.timestampMs),
    point => scaleY(point.weightKg),
  )(points);

  return (
    <>
      <svg
        role="img"
        aria-label={descriptions.join(', ')}
        viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}
        style={{ maxHeight: 150 }}
      >
        <path
          d={path ?? ''}
          fill="none"
          stroke={LINE_COLOR}
          strokeWidth={2.5}
        />
        {points.map((point, index) => (
          <g
            key={index}
            transform={`translate(${scaleX(point.timestampMs)} ${scaleY(point.weightKg)})`}
          >
            <title>{descriptions[index]}</title>
            <circle r={POINT_RADIUS} fill={LINE_COLOR} />
            {points.length <= MAX_LABELED_POINT_COUNT && (
              <text
                y={-10}
                textAnchor="middle"
                fontSize={13}
                fill="var(--mantine-color-dimmed)"
              >
                {formatDecimal(point.weightKg, 1)}
              </text>
            )}
          </g>
        ))}
      </svg>
      <Text fz="xs" c="dimmed" mt="xs">
        {descriptions[0]} to {descriptions.at(-1)}
      </Text>
    </>
  );
}

interface CheckInWeightsCardProps {
  order: Order;
  history: LiveResult<Order[]>;
}

export function CheckInWeightsCard({
  order,
  history,
}: CheckInWeightsCardProps): ReactElement {
  return (
    <SectionCard title="Check-in weights">
      <LiveContent
        result={history}
        subject="the weights"
        skeleton={<SkeletonRows rowCount={1} rowHeight={CHART_HEIGHT} />}
      >
        {earlierOrders => (
          <WeightChart points={listWeightPoints([...earlierOrders, order])} />
        )}
      </LiveContent>
    </SectionCard>
  );
}
