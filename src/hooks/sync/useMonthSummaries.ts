import type { MonthSummary } from '@sorrel/domain';
import { useCallback } from 'react';
import { useLoadedSnapshot } from './useLoadedSnapshot';
import { useRecordStore } from './useRecordStore';

interface MonthSummariesResult {
  /** One per month that has entries, ascending. Empty while isLoading. */
  summaries: readonly MonthSummary[];
  isLoading: boolean;
}

const NO_SUMMARIES: readonly MonthSummary[] = [];

export function useMonthSummaries(): MonthSummariesResult {
  const store = useRecordStore();
  const summaries = useLoadedSnapshot(
    () => store.getMonthSummaries(),
    useCallback(() => store.readMonthSummaries(), [store]),
  );
  return {
    summaries: summaries ?? NO_SUMMARIES,
    isLoading: summaries === null,
  };
}
