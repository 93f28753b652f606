import { getMonth, type FoodEntry } from '@sorrel/domain';
import { useMonthSummaries } from '../sync/useMonthSummaries';
import { useRecords, type RecordsResult } from '../sync/useRecords';
import { useToday } from '../useToday';

const RECENT_MONTH_COUNT = 2;

/** Returns the entries of the last two months that have any, oldest first. */
export function useRecentEntries(): RecordsResult<FoodEntry> {
  const currentMonth = getMonth(useToday());
  const { summaries, isLoading } = useMonthSummaries();
  const recentSummaries = summaries.slice(-RECENT_MONTH_COUNT);
  const result = useRecords('foodEntries', {
    fromMonth: recentSummaries[0]?.month ?? currentMonth,
    toMonth: recentSummaries.at(-1)?.month ?? currentMonth,
  });
  return { ...result, isLoading: isLoading || result.isLoading };
}
