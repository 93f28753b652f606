import {
  countCumulativeSteps,
  countLoggedMeals,
  type Badge,
  type BadgeTotals,
} from '@sorrel/domain';
import { useMemo } from 'react';
import { useStepDays } from '../health/useStepDays';
import { useMonthSummaries } from '../sync/useMonthSummaries';

/** Reads month summaries and cached steps, never entries. Both are empty until they have loaded. */
export function useBadgeTotals(earnedBadges: readonly Badge[]): BadgeTotals {
  const mealCount = countLoggedMeals(useMonthSummaries().summaries);
  const stepDays = useStepDays();
  const stepCount = useMemo(
    () => countCumulativeSteps(stepDays, earnedBadges),
    [stepDays, earnedBadges],
  );
  return useMemo(
    () => ({ meals: mealCount, steps: stepCount }),
    [mealCount, stepCount],
  );
}
