import type { FoodEntry, MealSlot, MeasuredFood } from '@sorrel/domain';
import { useMemo, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useSingleFlight } from '../useSingleFlight';
import { useDiaryWriter } from './useDiaryWriter';

export interface QuickAdd {
  slot: MealSlot;
  /**
   * The entries added since mount, oldest first. A store, so that adding one
   * re-renders its button and the footer but not the list.
   */
  addedEntryStore: StoreApi<{ entries: FoodEntry[] }>;
  addFood: (item: MeasuredFood) => Promise<void>;
  undoEntry: (entry: FoodEntry) => Promise<void>;
}

function createAddedEntryStore(): QuickAdd['addedEntryStore'] {
  return createStore<{ entries: FoodEntry[] }>(() => ({ entries: [] }));
}

export function useQuickAdd(slot: MealSlot, onAdded: () => void): QuickAdd {
  const writer = useDiaryWriter();
  const runSingleFlight = useSingleFlight();
  const [addedEntryStore] = useState(createAddedEntryStore);

  return useMemo(() => {
    async function addFood(item: MeasuredFood): Promise<void> {
      const entry = writer.buildEntry(item, slot);
      if (await writer.saveEntries([entry])) {
        addedEntryStore.setState(({ entries }) => ({
          entries: [...entries, entry],
        }));
        onAdded();
      }
    }

    async function undoEntry(entry: FoodEntry): Promise<void> {
      if (await writer.deleteEntries([entry])) {
        addedEntryStore.setState(({ entries }) => ({
          entries: entries.filter(({ id }) => id !== entry.id),
        }));
      }
    }

    return {
      slot,
      addedEntryStore,
      addFood: item => runSingleFlight(() => addFood(item)),
      undoEntry,
    };
  }, [writer, runSingleFlight, addedEntryStore, slot, onAdded]);
}

/** Returns the entry that a quick add of item made in the current meal. */
export function useAddedEntry(
  { addedEntryStore, slot }: QuickAdd,
  { food, amount }: MeasuredFood,
): FoodEntry | undefined {
  return useStore(addedEntryStore, ({ entries }) =>
    entries.find(
      entry =>
        entry.foodId === food.id &&
        entry.grams === amount.grams &&
        entry.meal === slot.meal,
    ),
  );
}

export function useLastAddedEntry({
  addedEntryStore,
}: QuickAdd): FoodEntry | undefined {
  return useStore(addedEntryStore, ({ entries }) => entries.at(-1));
}
