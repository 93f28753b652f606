import {
  addDaysToDate,
  getFibreGoalTargetG,
  getMonth,
  type FoodEntry,
  type Goal,
  type WeekActivity,
} from '@sorrel/domain';
import { useMemo } from 'react';
import { useHealthStatus } from '../health/useHealthStatus';
import { useFoodEntries } from '../sync/useFoodEntries';
import { useProfile } from '../sync/useProfile';
import { useRecords } from '../sync/useRecords';
import { useAfterMealWalks, type AfterMealWalks } from './useAfterMealWalks';

const NO_ENTRIES: readonly FoodEntry[] = [];

interface WeekActivityResult {
  activity: WeekActivity;
  walks: AfterMealWalks;
  isLoading: boolean;
}

/** Reads one week. The health store is queried only when `goals` has the after-meal walk. */
export function useWeekActivity(
  weekStart: string,
  goals: readonly Goal[],
): WeekActivityResult {
  const weekEnd = useMemo(() => addDaysToDate(weekStart, 6), [weekStart]);
  const entries = useFoodEntries(weekStart, weekEnd);
  const ticks = useRecords('habitTicks', {
    fromMonth: getMonth(weekStart),
    toMonth: getMonth(weekEnd),
  });
  const { profile } = useProfile();
  const { status, canReadSteps } = useHealthStatus();
  const needsWalks = goals.some(goal => goal.id === 'afterMealWalk');
  const walks = useAfterMealWalks(
    weekStart,
    needsWalks ? entries.records : NO_ENTRIES,
  );
  const isLoadingWalks =
    needsWalks && (status === 'loading' || walks.isLoading);
  return {
    activity: {
      entries: entries.records,
      ticks: ticks.records.filter(
        ({ date }) => date >= weekStart && date <= weekEnd,
      ),
      walkDates: walks.walkDates,
      canReadSteps,
      fibreTargetG: getFibreGoalTargetG(profile.targets),
    },
    walks,
    isLoading: entries.isLoading || ticks.isLoading || isLoadingWalks,
  };
}
