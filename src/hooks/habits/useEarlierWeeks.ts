import { getWeekStart, listFocusWeeks, type FocusWeek } from '@sorrel/domain';
import { useMemo } from 'react';
import { useRecords } from '../sync/useRecords';
import { useToday } from '../useToday';

/** Returns the weeks before this one that had a focus, newest first. */
export function useEarlierWeeks(): FocusWeek[] {
  const weekStart = getWeekStart(useToday());
  const { records } = useRecords('weeklyFocus');
  return useMemo(
    () =>
      listFocusWeeks(records)
        .filter(week => week.weekStart < weekStart)
        .reverse(),
    [records, weekStart],
  );
}
