import type { MealSlot } from '../diary';
import type { FoodEntry } from '../records';

export interface LoggedMeal extends MealSlot {
  entries: FoodEntry[];
}

/** Returns one item per distinct date and meal pair, in order of first entry. */
export function groupEntriesByMeal(
  entries: readonly FoodEntry[],
): LoggedMeal[] {
  const mealsByKey = new Map<string, LoggedMeal>();
  for (const entry of entries) {
    const { date, meal } = entry;
    const key = `${date} ${meal}`;
    const loggedMeal = mealsByKey.get(key) ?? { date, meal, entries: [] };
    loggedMeal.entries.push(entry);
    mealsByKey.set(key, loggedMeal);
  }
  return [...mealsByKey.values()];
}
