import { getMonth } from '../calendar';
import { getFoodOrigin } from '../catalog';
import type { Food, Meal } from '../nutrition';
import type { FoodEntry, MonthSummary } from '../records';
import {
  createGramsAmount,
  createPortionAmount,
  isAmountInRange,
  type FoodAmount,
  type MeasuredFood,
} from './amounts';
import { getMeasuredFood } from './entries';

const MIN_USUAL_DAY_COUNT = 2;

/** Returns the latest month to read from for dayCount logged days up to toDate. */
export function findHistoryStartMonth(
  summaries: readonly MonthSummary[],
  toDate: string,
  dayCount: number,
): string {
  let startMonth = getMonth(toDate);
  let loggedDayCount = 0;
  for (const { month, loggedDates } of [...summaries].reverse()) {
    if (month <= startMonth && loggedDayCount < dayCount) {
      startMonth = month;
      loggedDayCount += loggedDates.filter(date => date <= toDate).length;
    }
  }
  return startMonth;
}

/** entries are oldest first. Returns each food once with its latest amount, newest first. */
export function listRecentFoods(entries: readonly FoodEntry[]): MeasuredFood[] {
  const latestEntries = new Map<string, FoodEntry>();
  for (const entry of entries) {
    // Deleting first moves the key to the end of the iteration order.
    latestEntries.delete(entry.foodId);
    latestEntries.set(entry.foodId, entry);
  }
  return Array.from(latestEntries.values(), getMeasuredFood).reverse();
}

/** Returns the foods logged at meal on several days, most frequent first. */
export function listUsualFoods(
  entries: readonly FoodEntry[],
  meal: Meal,
): MeasuredFood[] {
  const mealEntries = entries.filter(entry => entry.meal === meal);
  const datesByFoodId = new Map<string, Set<string>>();
  for (const { foodId, date } of mealEntries) {
    const dates = datesByFoodId.get(foodId) ?? new Set();
    datesByFoodId.set(foodId, dates.add(date));
  }

  function countDays({ food }: MeasuredFood): number {
    return datesByFoodId.get(food.id)?.size ?? 0;
  }

  return listRecentFoods(mealEntries)
    .filter(item => countDays(item) >= MIN_USUAL_DAY_COUNT)
    .sort((first, second) => countDays(second) - countDays(first));
}

/** Applies amount to an edited version of its food, keeping the grams if the portion is gone. */
function remeasureFood(food: Food, amount: FoodAmount): MeasuredFood {
  const portion = food.portions.find(
    ({ label }) => label === amount.portionLabel,
  );
  const portionAmount =
    portion && createPortionAmount(portion, amount.quantity);
  return {
    food,
    amount:
      portionAmount && isAmountInRange(portionAmount)
        ? portionAmount
        : createGramsAmount(amount.grams),
  };
}

/** Replaces each custom food's snapshot with its current version, and omits deleted ones. */
export function refreshCustomFoods(
  items: readonly MeasuredFood[],
  customFoods: readonly Food[],
): MeasuredFood[] {
  return items.flatMap(item => {
    if (getFoodOrigin(item.food.id) !== 'custom') {
      return item;
    }
    const food = customFoods.find(({ id }) => id === item.food.id);
    return food ? remeasureFood(food, item.amount) : [];
  });
}
