import { getMonth, type FoodEntry } from '@sorrel/domain';
import { useMemo } from 'react';
import { useRecords, type RecordsResult } from './useRecords';

/** Returns the entries from fromDate to toDate inclusive, oldest first. */
export function useFoodEntries(
  fromDate: string,
  toDate: string,
): RecordsResult<FoodEntry> {
  const result = useRecords('foodEntries', {
    fromMonth: getMonth(fromDate),
    toMonth: getMonth(toDate),
  });
  const records = useMemo(
    () =>
      result.records.filter(({ date }) => date >= fromDate && date <= toDate),
    [result.records, fromDate, toDate],
  );
  return { ...result, records };
}
