import {
  addDaysToDate,
  getMeasuredFood,
  listSlotEntries,
  listUsualFoods,
  refreshCustomFoods,
  type MealSlot,
  type MeasuredFood,
} from '@sorrel/domain';
import { useDeferredValue, useMemo } from 'react';
import { useRecentEntries } from './useRecentEntries';
import { useSavedFoods } from './useSavedFoods';

const USUAL_FOOD_LIMIT = 3;

interface MealSuggestions {
  usualFoods: MeasuredFood[];
  /** The same meal on the day before the slot's date. */
  previousDayFoods: MeasuredFood[];
}

export function useMealSuggestions({ date, meal }: MealSlot): MealSuggestions {
  // Deferred, so that scanning the history does not delay the totals after a save.
  const entries = useDeferredValue(useRecentEntries().records);
  const customFoods = useSavedFoods('customFoods');
  return useMemo(() => {
    const usualFoods = refreshCustomFoods(
      listUsualFoods(entries, meal),
      customFoods,
    );
    const previousDayEntries = listSlotEntries(entries, {
      date: addDaysToDate(date, -1),
      meal,
    });
    return {
      usualFoods: usualFoods.slice(0, USUAL_FOOD_LIMIT),
      previousDayFoods: refreshCustomFoods(
        previousDayEntries.map(getMeasuredFood),
        customFoods,
      ),
    };
  }, [entries, customFoods, date, meal]);
}
