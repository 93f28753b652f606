import { countLoggedMeals, type BadgeTotals } from '@sorrel/domain';
import { useMemo } from 'react';
import { useTotalSteps } from '../health/useStepDays';
import { useMonthSummaries } from '../sync/useMonthSummaries';

/** Reads month summaries and cached steps, never entries. A total is 0 until it has loaded. */
export function useBadgeTotals(): BadgeTotals {
  const mealCount = countLoggedMeals(useMonthSummaries().summaries);
  const stepCount = useTotalSteps();
  return useMemo(
    () => ({ meals: mealCount, steps: stepCount }),
    [mealCount, stepCount],
  );
}
