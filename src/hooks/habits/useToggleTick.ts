import { createHabitTick, type GoalProgress } from '@sorrel/domain';
import { useServices } from '../../context/ServicesContext';
import { useRecordStore } from '../sync/useRecordStore';
import { useStorageWrite } from '../useStorageWrite';

/** Returns a function that ticks a date, or removes the tick that it has. */
export function useToggleTick({
  goal,
  completedDates,
}: GoalProgress): (date: string) => Promise<void> {
  const { haptics } = useServices();
  const store = useRecordStore();
  const runStorageWrite = useStorageWrite();
  return async date => {
    const ticks = [createHabitTick(goal.id, date)];
    const isSaved = await runStorageWrite(() =>
      completedDates.includes(date)
        ? store.deleteRecords('habitTicks', ticks)
        : store.saveRecords('habitTicks', ticks),
    );
    if (isSaved) {
      haptics.playEffect('selection');
    }
  };
}
