import {
  addDaysToDate,
  formatWeekday,
  getUkDate,
  getUkTimestampMs,
} from '../calendar';
import { isBankHoliday } from './bankHolidays';
import { isWeekday } from './regularBankHolidays';

const OPENING_HOUR = 9;
const CLOSING_HOUR = 17;

/** Returns the next opening time, or nowMs itself during service hours. */
export function getNextServiceTimeMs(nowMs: number): number {
  const today = getUkDate(nowMs);
  const hasClosed = nowMs >= getUkTimestampMs(today, CLOSING_HOUR);
  let date = hasClosed ? addDaysToDate(today, 1) : today;
  while (!isWeekday(date) || isBankHoliday(date)) {
    date = addDaysToDate(date, 1);
  }
  return Math.max(nowMs, getUkTimestampMs(date, OPENING_HOUR));
}

export function isWithinServiceHours(nowMs: number): boolean {
  return getNextServiceTimeMs(nowMs) === nowMs;
}

/** "Here until 5pm today" or "Back on Monday at 9am", in UK time. */
export function formatServiceStatus(nowMs: number): string {
  if (isWithinServiceHours(nowMs)) {
    return 'Here until 5pm today';
  }
  const today = getUkDate(nowMs);
  const openingDate = getUkDate(getNextServiceTimeMs(nowMs));
  if (openingDate === today) {
    return 'Back today at 9am';
  }
  if (openingDate === addDaysToDate(today, 1)) {
    return 'Back tomorrow at 9am';
  }
  return `Back on ${formatWeekday(openingDate)} at 9am`;
}
