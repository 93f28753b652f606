import {
  addDaysToDate,
  createWeeklyFocus,
  getMonth,
  getWeekStart,
  listFocusWeeks,
  type FocusWeek,
  type Goal,
} from '@sorrel/domain';
import { useServices } from '../../context/ServicesContext';
import { useIsFirstPullRunning } from '../sync/useIsFirstPullRunning';
import { useRecords } from '../sync/useRecords';
import { useRecordStore } from '../sync/useRecordStore';
import { useStorageWrite } from '../useStorageWrite';
import { useToday } from '../useToday';

interface CurrentFocus {
  weekStart: string;
  thisWeek: FocusWeek | null;
  lastWeek: FocusWeek | null;
  /** Also true while a new phone pulls a focus that it may lack. */
  isLoading: boolean;
  /** Resolves to false, after telling the patient, when the write fails. */
  chooseGoal: (goal: Goal) => Promise<boolean>;
}

export function useCurrentFocus(): CurrentFocus {
  const { haptics } = useServices();
  const store = useRecordStore();
  const runStorageWrite = useStorageWrite();
  const isFirstPullRunning = useIsFirstPullRunning('weeklyFocus');
  const weekStart = getWeekStart(useToday());
  const lastWeekStart = addDaysToDate(weekStart, -7);
  const { records, isLoading } = useRecords('weeklyFocus', {
    fromMonth: getMonth(lastWeekStart),
    toMonth: getMonth(weekStart),
  });
  const weeks = listFocusWeeks(records);
  const thisWeek = weeks.find(week => week.weekStart === weekStart) ?? null;

  async function chooseGoal(goal: Goal): Promise<boolean> {
    const isSaved = await runStorageWrite(() =>
      store.saveRecords('weeklyFocus', [createWeeklyFocus(goal.id, weekStart)]),
    );
    if (isSaved) {
      haptics.playEffect('success');
    }
    return isSaved;
  }

  return {
    weekStart,
    thisWeek,
    lastWeek: weeks.find(week => week.weekStart === lastWeekStart) ?? null,
    isLoading: isLoading || (isFirstPullRunning && thisWeek === null),
    chooseGoal,
  };
}
