import { addDaysToDate, getLocalDayStartMs } from '@sorrel/domain';
import type { TimeRange } from './healthStore';

/** Covers `startDate` to `endDate`, both included, in the phone's time zone. */
export function toTimeRange(startDate: string, endDate: string): TimeRange {
  return {
    startMs: getLocalDayStartMs(startDate),
    endMs: getLocalDayStartMs(addDaysToDate(endDate, 1)),
  };
}

export function isInRange(timestampMs: number, range: TimeRange): boolean {
  return timestampMs >= range.startMs && timestampMs < range.endMs;
}
