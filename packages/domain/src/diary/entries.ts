import {
  calculateMacros,
  sumNutrients,
  type NutrientTotals,
} from '../nutrition';
import type { FoodEntry } from '../records';
import { isAmountInRange, type MeasuredFood } from './amounts';

/** One meal of one day. */
export type MealSlot = Pick<FoodEntry, 'date' | 'meal'>;

type EntryIdentity = MealSlot & Pick<FoodEntry, 'id' | 'createdAt'>;

export function createFoodEntry(
  { food, amount }: MeasuredFood,
  { id, date, meal, createdAt }: EntryIdentity,
): FoodEntry {
  if (!isAmountInRange(amount)) {
    throw new RangeError(
      `amount is out of range: quantity ${amount.quantity}, grams ${amount.grams}`,
    );
  }
  return {
    id,
    foodId: food.id,
    foodSnapshot: food,
    date,
    meal,
    ...amount,
    macros: calculateMacros(food.per100g, amount.grams),
    createdAt,
  };
}

export function getMeasuredFood(entry: FoodEntry): MeasuredFood {
  const { quantityType, quantity, portionLabel, grams } = entry;
  return {
    food: entry.foodSnapshot,
    amount: { quantityType, quantity, portionLabel, grams },
  };
}

export function listSlotEntries(
  entries: readonly FoodEntry[],
  { date, meal }: MealSlot,
): FoodEntry[] {
  return entries.filter(entry => entry.date === date && entry.meal === meal);
}

export function sumEntries(entries: readonly FoodEntry[]): NutrientTotals {
  return sumNutrients(entries.map(entry => entry.macros));
}
