import { buildMonthlyRecaps, type MonthlyRecap } from '@sorrel/domain';
import { useMemo } from 'react';
import { useStepDays } from '../health/useStepDays';
import { useMonthSummaries } from '../sync/useMonthSummaries';
import { useRecords } from '../sync/useRecords';
import { useWeighIns } from '../weight/useWeighIns';

interface MonthlyRecapsResult {
  /** Newest first. */
  recaps: MonthlyRecap[];
  isLoading: boolean;
}

export function useMonthlyRecaps(): MonthlyRecapsResult {
  const { summaries, isLoading: isLoadingSummaries } = useMonthSummaries();
  const { weighIns, isLoading: isLoadingWeighIns } = useWeighIns();
  const { records: badges, isLoading: isLoadingBadges } = useRecords('badges');
  const stepDays = useStepDays();
  const recaps = useMemo(
    () => buildMonthlyRecaps({ summaries, weighIns, badges, stepDays }),
    [summaries, weighIns, badges, stepDays],
  );
  return {
    recaps,
    isLoading: isLoadingSummaries || isLoadingWeighIns || isLoadingBadges,
  };
}
