import {
  addDaysToDate,
  findHistoryStartMonth,
  getMeasuredFood,
  getMonth,
  listSlotEntries,
  listUsualFoods,
  refreshCustomFoods,
  type MealSlot,
  type MeasuredFood,
} from '@sorrel/domain';
import { useDeferredValue, useMemo } from 'react';
import { useMonthSummaries } from '../sync/useMonthSummaries';
import { useRecords } from '../sync/useRecords';
import { useSavedFoods } from './useSavedFoods';

const USUAL_FOOD_LIMIT = 3;
const HISTORY_DAY_COUNT = 14;

interface MealSuggestions {
  usualFoods: MeasuredFood[];
  /** The same meal on the day before the slot's date. */
  previousDayFoods: MeasuredFood[];
}

export function useMealSuggestions({ date, meal }: MealSlot): MealSuggestions {
  const previousDate = addDaysToDate(date, -1);
  const toMonth = getMonth(date);
  const { summaries } = useMonthSummaries();
  const fromMonth = findHistoryStartMonth(
    summaries,
    previousDate,
    HISTORY_DAY_COUNT,
  );
  const { records } = useRecords('foodEntries', { fromMonth, toMonth });
  // Deferred, so that scanning the history does not delay the totals after a save.
  const entries = useDeferredValue(records);
  const customFoods = useSavedFoods('customFoods');
  return useMemo(() => {
    const usualFoods = refreshCustomFoods(
      listUsualFoods(entries, meal),
      customFoods,
    );
    const previousDayEntries = listSlotEntries(entries, {
      date: previousDate,
      meal,
    });
    return {
      usualFoods: usualFoods.slice(0, USUAL_FOOD_LIMIT),
      previousDayFoods: refreshCustomFoods(
        previousDayEntries.map(getMeasuredFood),
        customFoods,
      ),
    };
  }, [entries, customFoods, previousDate, meal]);
}
