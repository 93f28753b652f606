import {
  countDaysBetween,
  getLocalDayStartMs,
  HOUR_MS,
  MINUTE_MS,
} from '@sorrel/domain';

export interface StepSample {
  recordedAt: number;
  steps: number;
}

const FIRST_ACTIVE_HOUR = 7;

// Peaks after breakfast, lunch and dinner; 6,200 steps in total.
const TYPICAL_HOURLY_STEPS = [
  280, 820, 310, 190, 240, 430, 960, 260, 210, 330, 640, 420, 720, 270, 120,
];

/** Returns 0.45..1.55, the same for `date` on every call. */
function getActivityFactor(date: string): number {
  const dayIndex = countDaysBetween('2020-01-01', date);
  return 1 + 0.35 * Math.sin(dayIndex * 1.9) + 0.2 * Math.sin(dayIndex * 0.7);
}

/** Returns one sample for each active hour of `date`. */
export function generateStepSamples(date: string): StepSample[] {
  const firstSampleMs =
    getLocalDayStartMs(date) + FIRST_ACTIVE_HOUR * HOUR_MS + 40 * MINUTE_MS;
  const activityFactor = getActivityFactor(date);
  return TYPICAL_HOURLY_STEPS.map((typicalSteps, hourIndex) => ({
    recordedAt: firstSampleMs + hourIndex * HOUR_MS,
    steps: Math.round(typicalSteps * activityFactor),
  }));
}
