import {
  calculateAverageSteps,
  formatCount,
  formatNumber,
  formatShortDate,
  formatSignedWeightChange,
  sumSteps,
  type MonthlyRecap,
  type WeightUnit,
} from '@sorrel/domain';
import type { IconName } from '../Icon';

export interface Statistic {
  icon: IconName;
  label: string;
  /** Null when the month has no data for this statistic. */
  value: string | null;
  caption: string;
}

export function formatNonZeroCount(count: number): string | null {
  return count === 0 ? null : formatNumber(count);
}

export function getEntriesStatistic({
  entryCount,
  mealCount,
}: MonthlyRecap): Statistic {
  return {
    icon: 'silverware-fork-knife',
    label: 'Entries',
    value: formatNonZeroCount(entryCount),
    caption:
      entryCount === 0
        ? 'No food logged'
        : `in ${formatCount(mealCount, 'meal')}`,
  };
}

export function getProteinStatistic({ avgProteinG }: MonthlyRecap): Statistic {
  const heading = { icon: 'egg-outline', label: 'Protein' } as const;
  return avgProteinG === null
    ? { ...heading, value: null, caption: 'No food logged' }
    : {
        ...heading,
        value: `${formatNumber(avgProteinG)} g`,
        caption: 'per logged day',
      };
}

export function getWeightStatistic(
  { weightChange }: MonthlyRecap,
  unit: WeightUnit,
): Statistic {
  const heading = { icon: 'scale-bathroom', label: 'Weight' } as const;
  if (weightChange === null) {
    return { ...heading, value: null, caption: 'Needs two weigh-ins' };
  }
  const { earlier, later } = weightChange;
  return {
    ...heading,
    value: formatSignedWeightChange(earlier, later, unit),
    caption: `${formatShortDate(earlier.date)} to ${formatShortDate(later.date)}`,
  };
}

export function getStepsStatistic(
  { stepDays }: MonthlyRecap,
  today: string,
): Statistic {
  const averageSteps = calculateAverageSteps(stepDays, today);
  return {
    icon: 'shoe-print',
    label: 'Steps',
    value: formatNonZeroCount(sumSteps(stepDays)),
    caption:
      averageSteps === null
        ? 'None on this phone'
        : `${formatNumber(averageSteps)} a day`,
  };
}
