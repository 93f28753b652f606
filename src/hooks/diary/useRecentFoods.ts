import {
  findHistoryStartMonth,
  getMonth,
  listRecentFoods,
  type MeasuredFood,
} from '@sorrel/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import type { RecordStore } from '../../sync/RecordStore';
import { useHasPulled } from '../sync/useHasPulled';
import { useRecordStore } from '../sync/useRecordStore';
import { useToday } from '../useToday';

const RECENT_DAY_COUNT = 31;

async function readRecentFoods(
  store: RecordStore,
  today: string,
): Promise<MeasuredFood[]> {
  const fromMonth = findHistoryStartMonth(
    await store.readMonthSummaries(),
    today,
    RECENT_DAY_COUNT,
  );
  const range = { fromMonth, toMonth: getMonth(today) };
  return listRecentFoods(await store.readRecords('foodEntries', range));
}

/**
 * Returns undefined while loading. It reads at mount and after the first pull
 * only, so that logging a food does not move rows.
 */
export function useRecentFoods(): readonly MeasuredFood[] | undefined {
  const store = useRecordStore();
  const today = useToday();
  const mountId = useId();
  const hasPulled = useHasPulled('foodEntries');
  return useQuery({
    queryKey: ['recentFoods', mountId, hasPulled],
    queryFn: () => readRecentFoods(store, today),
    placeholderData: keepPreviousData,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    throwOnError: true,
  }).data;
}
