import { addMonthsToMonth, getLocalDate, getMonth } from '../calendar';
import type { Badge, MonthSummary, WeighIn } from '../records';
import type { StepDay } from '../steps';
import { roundDecimal } from '../text';

export interface RecapSources {
  summaries: readonly MonthSummary[];
  /** Oldest first. */
  weighIns: readonly WeighIn[];
  badges: readonly Badge[];
  stepDays: readonly StepDay[];
}

/** Derived on the device and never stored. */
export interface MonthlyRecap {
  /** YYYY-MM. */
  month: string;
  loggedDates: readonly string[];
  entryCount: number;
  mealCount: number;
  /** Per logged day; null when no day was logged. */
  avgProteinG: number | null;
  weighInCount: number;
  /** Null when there are no two weigh-ins to compare. */
  weightChange: { earlier: WeighIn; later: WeighIn } | null;
  badges: readonly Badge[];
  stepDays: readonly StepDay[];
}

function groupByMonth<T>(
  items: readonly T[],
  getDate: (item: T) => string,
): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const month = getMonth(getDate(item));
    const group = groups.get(month) ?? [];
    group.push(item);
    groups.set(month, group);
  }
  return groups;
}

/**
 * Starts from the previous month's last weigh-in when there is one, so that the
 * changes of consecutive months add up to the overall change.
 */
function findWeightChange(
  weighInsByMonth: Map<string, WeighIn[]>,
  month: string,
): MonthlyRecap['weightChange'] {
  const weighIns = weighInsByMonth.get(month) ?? [];
  const previousWeighIns = weighInsByMonth.get(addMonthsToMonth(month, -1));
  const earlier = previousWeighIns?.at(-1) ?? weighIns[0];
  const later = weighIns.at(-1);
  return earlier && later && earlier !== later ? { earlier, later } : null;
}

/** Returns one recap for each month that has any data, newest first. */
export function buildMonthlyRecaps(sources: RecapSources): MonthlyRecap[] {
  const summaries = new Map(
    sources.summaries.map(summary => [summary.month, summary]),
  );
  const weighIns = groupByMonth(sources.weighIns, weighIn => weighIn.date);
  const stepDays = groupByMonth(sources.stepDays, day => day.date);
  const badges = groupByMonth(sources.badges, badge =>
    getLocalDate(badge.earnedAt),
  );
  const months = new Set([
    ...summaries.keys(),
    ...weighIns.keys(),
    ...stepDays.keys(),
    ...badges.keys(),
  ]);
  return [...months]
    .sort()
    .reverse()
    .map(month => {
      const summary = summaries.get(month);
      return {
        month,
        loggedDates: summary?.loggedDates ?? [],
        entryCount: summary?.entryCount ?? 0,
        mealCount: summary?.mealCount ?? 0,
        avgProteinG: summary
          ? roundDecimal(summary.totalProteinG / summary.loggedDates.length, 0)
          : null,
        weighInCount: weighIns.get(month)?.length ?? 0,
        weightChange: findWeightChange(weighIns, month),
        badges: badges.get(month) ?? [],
        stepDays: stepDays.get(month) ?? [],
      };
    });
}
