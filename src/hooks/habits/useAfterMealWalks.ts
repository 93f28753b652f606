import { listWalkWindows, type FoodEntry } from '@sorrel/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useUserId } from '../../context/SessionContext';
import {
  createWalkStore,
  evaluateWalks,
} from '../../storage/device/afterMealWalks';
import { useHealthStatus } from '../health/useHealthStatus';
import { useTotalSteps } from '../health/useStepDays';

export interface AfterMealWalks {
  walkDates: readonly string[];
  isLoading: boolean;
  hasFailed: boolean;
  retryEvaluation: () => void;
}

/** Evaluates the week's entries again when they change, after a step import and on foreground. */
export function useAfterMealWalks(
  weekStart: string,
  entries: readonly FoodEntry[],
): AfterMealWalks {
  const { healthStore, keyValueStorage } = useServices();
  const userId = useUserId();
  const { canReadSteps } = useHealthStatus();
  const totalSteps = useTotalSteps();
  const windows = useMemo(() => listWalkWindows(entries), [entries]);
  const { data, isLoading, isError, refetch } = useQuery({
    queryKey: ['afterMealWalks', weekStart, windows, canReadSteps, totalSteps],
    queryFn: ({ signal }) =>
      evaluateWalks({
        windows,
        walkStore: createWalkStore(keyValueStorage, userId, weekStart),
        healthStore: canReadSteps ? healthStore : null,
        signal,
      }),
    enabled: windows.length > 0,
    networkMode: 'always',
    retry: false,
    placeholderData: keepPreviousData,
  });
  // Placeholder data can belong to another week, or to a deleted meal.
  const walkDates = (data?.walkDates ?? []).filter(date =>
    windows.some(walkWindow => walkWindow.date === date),
  );
  return {
    walkDates,
    isLoading,
    hasFailed: windows.length > 0 && (isError || data?.hasFailed === true),
    retryEvaluation: () => void refetch(),
  };
}
