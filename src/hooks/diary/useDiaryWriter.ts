import {
  createFoodEntry,
  type FoodEntry,
  type MealSlot,
  type MeasuredFood,
} from '@sorrel/domain';
import { useMemo } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { useRecordStore } from '../sync/useRecordStore';
import { useStorageWrite } from '../useStorageWrite';

/** Each write reports a storage failure to the patient and resolves to false. */
interface DiaryWriter {
  saveEntries: (entries: readonly FoodEntry[]) => Promise<boolean>;
  deleteEntries: (entries: readonly FoodEntry[]) => Promise<boolean>;
  addEntriesWithUndo: (
    entries: readonly FoodEntry[],
    message: string,
  ) => Promise<boolean>;
  addFoodsWithUndo: (
    items: readonly MeasuredFood[],
    slot: MealSlot,
    message: string,
  ) => Promise<boolean>;
  deleteEntryWithUndo: (entry: FoodEntry) => Promise<boolean>;
  /** Returns a new entry without saving it. */
  buildEntry: (item: MeasuredFood, slot: MealSlot) => FoodEntry;
}

export function useDiaryWriter(): DiaryWriter {
  const { clock, haptics } = useServices();
  const store = useRecordStore();
  const runStorageWrite = useStorageWrite();
  const showToast = useShowToast();

  return useMemo(() => {
    // offsetMs keeps entries that are created together in their given order.
    function buildEntry(
      item: MeasuredFood,
      slot: MealSlot,
      offsetMs = 0,
    ): FoodEntry {
      return createFoodEntry(item, {
        ...slot,
        id: generateUuid(),
        createdAt: clock.getNowMs() + offsetMs,
      });
    }

    async function saveEntries(
      entries: readonly FoodEntry[],
    ): Promise<boolean> {
      const isSaved = await runStorageWrite(() =>
        store.saveRecords('foodEntries', entries),
      );
      if (isSaved) {
        haptics.playEffect('success');
      }
      return isSaved;
    }

    function deleteEntries(entries: readonly FoodEntry[]): Promise<boolean> {
      return runStorageWrite(() => store.deleteRecords('foodEntries', entries));
    }

    async function addEntriesWithUndo(
      entries: readonly FoodEntry[],
      message: string,
    ): Promise<boolean> {
      const isSaved = await saveEntries(entries);
      if (isSaved) {
        showToast({
          message,
          action: { label: 'Undo', onPress: () => deleteEntries(entries) },
        });
      }
      return isSaved;
    }

    function addFoodsWithUndo(
      items: readonly MeasuredFood[],
      slot: MealSlot,
      message: string,
    ): Promise<boolean> {
      const entries = items.map((item, index) => buildEntry(item, slot, index));
      return addEntriesWithUndo(entries, message);
    }

    async function deleteEntryWithUndo(entry: FoodEntry): Promise<boolean> {
      const isDeleted = await deleteEntries([entry]);
      if (isDeleted) {
        showToast({
          message: `Deleted ${entry.foodSnapshot.name}`,
          action: { label: 'Undo', onPress: () => saveEntries([entry]) },
        });
      }
      return isDeleted;
    }

    return {
      buildEntry,
      saveEntries,
      deleteEntries,
      addEntriesWithUndo,
      addFoodsWithUndo,
      deleteEntryWithUndo,
    };
  }, [clock, haptics, store, runStorageWrite, showToast]);
}
