import type { Meal } from '../nutrition';

export const MEAL_LABELS: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snacks',
};

/** The meal's name inside a sentence: "Added to lunch". */
export function formatMealName(meal: Meal): string {
  return MEAL_LABELS[meal].toLowerCase();
}

/** hour is 0..23 in the device's time zone. */
export function getDefaultMeal(hour: number): Meal {
  if (hour >= 4 && hour < 11) {
    return 'breakfast';
  }
  if (hour >= 11 && hour < 15) {
    return 'lunch';
  }
  if (hour >= 17 && hour < 22) {
    return 'dinner';
  }
  return 'snack';
}
