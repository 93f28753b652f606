import { getLocalDate, HOUR_MS } from '../calendar';
import type { FoodEntry } from '../records';
import { groupEntriesByMeal } from './loggedMeals';

export const MIN_WALK_STEP_COUNT = 500;
const WALK_WINDOW_DURATION_MS = HOUR_MS;

/** The 60 minutes after a meal of `date` was logged. endMs is exclusive. */
export interface WalkWindow {
  date: string;
  startMs: number;
  endMs: number;
}

/**
 * A window starts at the meal's first entry, so a later addition cannot move
 * it. An entry logged on another date does not show when the meal was eaten.
 */
export function listWalkWindows(entries: readonly FoodEntry[]): WalkWindow[] {
  const sameDayEntries = entries.filter(
    entry => getLocalDate(entry.createdAt) === entry.date,
  );
  return groupEntriesByMeal(sameDayEntries).map(meal => {
    const startMs = Math.min(...meal.entries.map(entry => entry.createdAt));
    return {
      date: meal.date,
      startMs,
      endMs: startMs + WALK_WINDOW_DURATION_MS,
    };
  });
}
