import * as v from 'valibot';
import { addDaysToDate, listDates } from '../calendar';

export const RECENT_STEP_DAY_COUNT = 30;

/** Stored only on the device. */
export interface StepDay {
  /** YYYY-MM-DD. */
  date: string;
  steps: number;
}

function isStepDay(
  value: Partial<Record<keyof StepDay, unknown>> | null,
): boolean {
  return typeof value?.date === 'string' && typeof value.steps === 'number';
}

// Launch validates every day of history, and v.object is slow without a JIT compiler.
export const stepDaysSchema = v.custom<StepDay[]>(
  value => Array.isArray(value) && value.every(isStepDay),
);

export function sumSteps(stepDays: readonly StepDay[]): number {
  return stepDays.reduce((total, day) => total + day.steps, 0);
}

/** Returns one item per date, ascending. An imported day replaces a cached one. */
export function mergeStepDays(
  cachedDays: readonly StepDay[],
  importedDays: readonly StepDay[],
): StepDay[] {
  const importedDates = new Set(importedDays.map(day => day.date));
  return cachedDays
    .filter(day => !importedDates.has(day.date))
    .concat(importedDays)
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}

export function getRecentStepsStartDate(today: string): string {
  return addDaysToDate(today, 1 - RECENT_STEP_DAY_COUNT);
}

/** Returns the 30 days that end with `today`; a missing day has 0 steps. */
export function listRecentStepDays(
  stepDays: readonly StepDay[],
  today: string,
): StepDay[] {
  const startDate = getRecentStepsStartDate(today);
  const recentDays = stepDays.filter(day => day.date >= startDate);
  return listDates(startDate, today).map(
    date => recentDays.find(day => day.date === date) ?? { date, steps: 0 },
  );
}

/**
 * Averages the days that have steps. `today` is incomplete, so it counts only
 * when it is the only such day. Returns null when no day has steps.
 */
export function calculateAverageSteps(
  stepDays: readonly StepDay[],
  today: string,
): number | null {
  const recordedDays = stepDays.filter(day => day.steps > 0);
  const completeDays = recordedDays.filter(day => day.date < today);
  const days = completeDays.length > 0 ? completeDays : recordedDays;
  return days.length === 0 ? null : Math.round(sumSteps(days) / days.length);
}
