import type { FoodEntry, MealSlot, MeasuredFood } from '@sorrel/domain';
import { useCallback, useState } from 'react';
import { useSingleFlight } from '../useSingleFlight';
import { useDiaryWriter } from './useDiaryWriter';

export interface QuickAdd {
  /** The entries added since mount, oldest first. */
  addedEntries: readonly FoodEntry[];
  findAddedEntry: (item: MeasuredFood) => FoodEntry | undefined;
  addFood: (item: MeasuredFood) => Promise<void>;
  undoEntry: (entry: FoodEntry) => Promise<void>;
}

export function useQuickAdd(slot: MealSlot, onAdded: () => void): QuickAdd {
  const { buildEntry, saveEntries, deleteEntries } = useDiaryWriter();
  const runSingleFlight = useSingleFlight();
  const [addedEntries, setAddedEntries] = useState<readonly FoodEntry[]>([]);

  function findAddedEntry({
    food,
    amount,
  }: MeasuredFood): FoodEntry | undefined {
    return addedEntries.find(
      entry =>
        entry.foodId === food.id &&
        entry.grams === amount.grams &&
        entry.meal === slot.meal,
    );
  }

  const addFood = useCallback(
    (item: MeasuredFood) =>
      runSingleFlight(async () => {
        const entry = buildEntry(item, slot);
        if (await saveEntries([entry])) {
          setAddedEntries(entries => [...entries, entry]);
          onAdded();
        }
      }),
    [runSingleFlight, buildEntry, saveEntries, slot, onAdded],
  );

  const undoEntry = useCallback(
    async (entry: FoodEntry) => {
      if (await deleteEntries([entry])) {
        setAddedEntries(entries => entries.filter(({ id }) => id !== entry.id));
      }
    },
    [deleteEntries],
  );

  return { addedEntries, findAddedEntry, addFood, undoEntry };
}
