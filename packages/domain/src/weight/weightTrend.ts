import { addDaysToDate } from '../calendar';
import type { WeighIn } from '../records';
import { roundDecimal } from '../text';
import {
  formatWeightChange,
  KG_PER_POUND,
  type WeightUnit,
} from './weightUnits';

export type WeightRange = 'month' | 'quarter' | 'year' | 'all';

const RANGE_DAY_COUNTS = { month: 30, quarter: 91, year: 365 };
const MIN_AXIS_DAY_COUNT = 6;

export interface WeightTrend {
  /** The weigh-ins in the range, oldest first. */
  weighIns: readonly WeighIn[];
  /** The ends of the time axis. */
  startDate: string;
  endDate: string;
}

/**
 * `weighIns` must be oldest first. The time axis omits the part of `range`
 * before the first weigh-in, but always covers a week.
 */
export function getWeightTrend(
  weighIns: readonly WeighIn[],
  range: WeightRange,
  today: string,
): WeightTrend {
  const firstDate = weighIns[0]?.date ?? today;
  // A weigh-in from a time zone further east can be dated tomorrow.
  const lastDate = weighIns.at(-1)?.date ?? today;
  const endDate = lastDate > today ? lastDate : today;
  const rangeStartDate =
    range === 'all'
      ? firstDate
      : addDaysToDate(today, -RANGE_DAY_COUNTS[range]);
  const dataStartDate = firstDate > rangeStartDate ? firstDate : rangeStartDate;
  const latestStartDate = addDaysToDate(endDate, -MIN_AXIS_DAY_COUNT);
  return {
    weighIns: weighIns.filter(weighIn => weighIn.date >= rangeStartDate),
    startDate:
      dataStartDate < latestStartDate ? dataStartDate : latestStartDate,
    endDate,
  };
}

/** Returns "quarter" unless it has too few weigh-ins for a line and older ones exist. */
export function getDefaultWeightRange(
  weighIns: readonly WeighIn[],
  today: string,
): WeightRange {
  const recentCount = getWeightTrend(weighIns, 'quarter', today).weighIns
    .length;
  return recentCount < 2 && recentCount < weighIns.length ? 'all' : 'quarter';
}

function roundToDisplayedKg(weightKg: number, unit: WeightUnit): number {
  return unit === 'kg'
    ? roundDecimal(weightKg, 1)
    : Math.round(weightKg / KG_PER_POUND) * KG_PER_POUND;
}

/** Subtracts the weights as displayed in `unit`, so that the figures on screen add up. */
export function calculateWeightChangeKg(
  earlier: WeighIn,
  later: WeighIn,
  unit: WeightUnit,
): number {
  const earlierKg = roundToDisplayedKg(earlier.weightKg, unit);
  return roundDecimal(roundToDisplayedKg(later.weightKg, unit) - earlierKg, 2);
}

/** "−2.1 kg", "+3 lb" or "0.0 kg" */
export function formatSignedWeightChange(
  earlier: WeighIn,
  later: WeighIn,
  unit: WeightUnit,
): string {
  const changeKg = calculateWeightChangeKg(earlier, later, unit);
  const sizeText = formatWeightChange(changeKg, unit);
  if (changeKg === 0) {
    return sizeText;
  }
  return `${changeKg < 0 ? '−' : '+'}${sizeText}`;
}
