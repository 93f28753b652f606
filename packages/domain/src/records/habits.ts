import * as v from 'valibot';

/** The ticks and progress of a week are derived from other records. */
export const weeklyFocusSchema = v.object({
  id: v.string(),
  goalId: v.string(),
  /** A Monday, as YYYY-MM-DD. */
  weekStart: v.string(),
});
export type WeeklyFocus = v.InferOutput<typeof weeklyFocusSchema>;

/** The id is weekStart, so two phones cannot give one week two records. */
export function createWeeklyFocus(
  goalId: string,
  weekStart: string,
): WeeklyFocus {
  return { id: weekStart, goalId, weekStart };
}

export const habitTickSchema = v.object({
  id: v.string(),
  goalId: v.string(),
  /** YYYY-MM-DD. */
  date: v.string(),
});
export type HabitTick = v.InferOutput<typeof habitTickSchema>;

/** The id is deterministic, so a day ticked on two phones is one record. */
export function createHabitTick(goalId: string, date: string): HabitTick {
  return { id: `${date}_${goalId}`, goalId, date };
}
