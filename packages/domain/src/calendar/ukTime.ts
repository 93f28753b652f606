// UK time is calculated here because time-zone libraries need Intl features
// that Hermes lacks.
import { DAY_MS, HOUR_MS } from './dates';

const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** Clocks change at 01:00 UTC on the last Sunday of March and of October. */
function getClockChangeMs(year: number, monthIndex: number): number {
  const lastDayMs = Date.UTC(year, monthIndex, 31, 1);
  return lastDayMs - new Date(lastDayMs).getUTCDay() * DAY_MS;
}

function getUkOffsetMs(timestampMs: number): number {
  const year = new Date(timestampMs).getUTCFullYear();
  const isSummerTime =
    timestampMs >= getClockChangeMs(year, MARCH_INDEX) &&
    timestampMs < getClockChangeMs(year, OCTOBER_INDEX);
  return isSummerTime ? HOUR_MS : 0;
}

function formatUkIsoString(timestampMs: number): string {
  return new Date(timestampMs + getUkOffsetMs(timestampMs)).toISOString();
}

export function getUkDate(timestampMs: number): string {
  return formatUkIsoString(timestampMs).slice(0, 10);
}

/** Returns the UK time as "19:12". */
export function formatUkTime(timestampMs: number): string {
  return formatUkIsoString(timestampMs).slice(11, 16);
}

/** Returns the instant at which UK clocks show hour:00 on date. */
export function getUkTimestampMs(date: string, hour: number): number {
  const utcTimestampMs = Date.parse(`${date}T00:00:00Z`) + hour * HOUR_MS;
  return utcTimestampMs - getUkOffsetMs(utcTimestampMs - HOUR_MS);
}
