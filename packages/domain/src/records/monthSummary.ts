import * as v from 'valibot';
import type { FoodEntry } from './foodEntry';

export const monthSummarySchema = v.object({
  /** YYYY-MM. */
  month: v.string(),
  /** The dates with at least one entry, ascending. */
  loggedDates: v.array(v.string()),
  entryCount: v.number(),
  /** The number of distinct date and meal pairs. */
  mealCount: v.number(),
  totalProteinG: v.number(),
});
export type MonthSummary = v.InferOutput<typeof monthSummarySchema>;

/** Every entry in `entries` must be dated in `month`. */
export function summarizeMonth(
  month: string,
  entries: readonly FoodEntry[],
): MonthSummary {
  const dates = new Set<string>();
  const meals = new Set<string>();
  // Integer sums do not depend on the order of entries.
  let proteinDecigrams = 0;
  for (const entry of entries) {
    dates.add(entry.date);
    meals.add(`${entry.date} ${entry.meal}`);
    proteinDecigrams += Math.round(entry.macros.proteinG * 10);
  }
  return {
    month,
    loggedDates: [...dates].sort(),
    entryCount: entries.length,
    mealCount: meals.size,
    totalProteinG: proteinDecigrams / 10,
  };
}
