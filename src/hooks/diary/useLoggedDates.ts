import { getMonth } from '@sorrel/domain';
import { useMemo } from 'react';
import { useMonthSummaries } from '../sync/useMonthSummaries';

/** Returns the dates with entries in the months of fromDate to toDate. */
export function useLoggedDates(
  fromDate: string,
  toDate: string,
): ReadonlySet<string> {
  const { summaries } = useMonthSummaries();
  // The set is memoized by content, so a day's second entry re-renders no calendar.
  const joinedDates = summaries
    .filter(
      ({ month }) => month >= getMonth(fromDate) && month <= getMonth(toDate),
    )
    .flatMap(summary => summary.loggedDates)
    .join();
  return useMemo(
    () => new Set(joinedDates.split(',').filter(Boolean)),
    [joinedDates],
  );
}
