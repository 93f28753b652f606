import {
  addDaysToDate,
  calculateMacros,
  decodeCatalogFood,
  decodeCatalogLine,
  getLocalDate,
  getLocalDayStartMs,
  HOUR_MS,
  MEALS,
  type Food,
  type FoodEntry,
  type Meal,
} from '@sorrel/domain';
import { readBundledLines } from '../../../scripts/catalog/builtCatalog';
import { MENUS } from './menus';

const MEAL_HOURS: Record<Meal, number> = {
  breakfast: 7.5,
  lunch: 12.75,
  snack: 15.5,
  dinner: 19,
};

/** The same at any time of day, so that Today has filled and empty meals. */
const MEALS_LOGGED_TODAY: readonly Meal[] = ['breakfast', 'lunch'];

/** One day in this many has no entries. */
const SKIPPED_DAY_INTERVAL = 23;

type EntryAmount = Pick<
  FoodEntry,
  'quantityType' | 'quantity' | 'portionLabel'
>;

function getEntryAmount(food: Food, grams: number): EntryAmount {
  const [portion] = food.portions;
  return portion && grams % portion.grams === 0
    ? {
        quantityType: 'portion',
        quantity: grams / portion.grams,
        portionLabel: portion.label,
      }
    : { quantityType: 'grams', quantity: grams, portionLabel: null };
}

function listLoggedMeals(daysAgo: number): readonly Meal[] {
  if (daysAgo === 0) {
    return MEALS_LOGGED_TODAY;
  }
  return daysAgo % SKIPPED_DAY_INTERVAL === 0 ? [] : MEALS;
}

function generateMeal(
  foodsById: Map<string, Food>,
  nowMs: number,
  daysAgo: number,
  meal: Meal,
): FoodEntry[] {
  const date = addDaysToDate(getLocalDate(nowMs), -daysAgo);
  const mealTimeMs = getLocalDayStartMs(date) + MEAL_HOURS[meal] * HOUR_MS;
  const menu = MENUS[meal][daysAgo % MENUS[meal].length] ?? [];
  return menu.map(([foodId, grams], index) => {
    const food = foodsById.get(foodId);
    if (!food) {
      throw new Error(`foodId ${foodId} is not in the bundled catalog`);
    }
    return {
      id: `seed-${date}-${meal}-${index}`,
      foodId,
      foodSnapshot: food,
      date,
      meal,
      ...getEntryAmount(food, grams),
      grams,
      macros: calculateMacros(food.per100g, grams),
      createdAt: Math.min(mealTimeMs, nowMs - menu.length) + index,
    };
  });
}

/**
 * Returns about 11 entries a day for the dayCount days that end with the date
 * of nowMs. The catalog must have been built.
 */
export function generateDiary(nowMs: number, dayCount: number): FoodEntry[] {
  const foods = readBundledLines()
    .map(decodeCatalogLine)
    .map(decodeCatalogFood);
  const foodsById = new Map(foods.map(food => [food.id, food]));
  const entries: FoodEntry[] = [];
  for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo -= 1) {
    for (const meal of listLoggedMeals(daysAgo)) {
      entries.push(...generateMeal(foodsById, nowMs, daysAgo, meal));
    }
  }
  return entries;
}
