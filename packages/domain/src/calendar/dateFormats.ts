import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToDate, getDayOfMonth, getLocalDate, getMonth } from './dates';
import { formatUkTime, getUkDate } from './ukTime';

function formatDate(dateOrMonth: string, pattern: string): string {
  return format(parseISO(dateOrMonth), pattern);
}

function isSameYear(date: string, otherDate: string): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** "Friday 8 January", with the year when it differs from that of today. */
export function formatLongDate(date: string, today: string = date): string {
  const pattern = isSameYear(date, today) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy';
  return formatDate(date, pattern);
}

/** "8 Jan 2027" */
export function formatDateWithYear(date: string): string {
  return formatDate(date, 'd MMM yyyy');
}

/** "8 Jan", with the year when it differs from that of today. */
export function formatShortDate(date: string, today: string = date): string {
  return isSameYear(date, today)
    ? formatDate(date, 'd MMM')
    : formatDateWithYear(date);
}

/** "Today", "Yesterday", "Tomorrow" or "Friday 8 January" */
export function formatRelativeDate(date: string, today: string): string {
  if (date === today) {
    return 'Today';
  }
  if (date === addDaysToDate(today, -1)) {
    return 'Yesterday';
  }
  if (date === addDaysToDate(today, 1)) {
    return 'Tomorrow';
  }
  return formatLongDate(date, today);
}

/** "Friday" */
export function formatWeekday(date: string): string {
  return formatDate(date, 'EEEE');
}

/** "Fri" */
export function formatShortWeekday(date: string): string {
  return formatDate(date, 'EEE');
}

/** "4–10 Jan" or "28 Dec – 3 Jan", with the year when it differs from that of today. */
export function formatWeekRange(weekStart: string, today?: string): string {
  const weekEnd = addDaysToDate(weekStart, 6);
  return getMonth(weekStart) === getMonth(weekEnd)
    ? `${getDayOfMonth(weekStart)}–${formatShortDate(weekEnd, today)}`
    : `${formatShortDate(weekStart)} – ${formatShortDate(weekEnd, today)}`;
}

/** "January" */
export function formatMonthName(month: string): string {
  return formatDate(month, 'MMMM');
}

/** "Jan" */
export function formatShortMonthName(month: string): string {
  return formatDate(month, 'MMM');
}

/** "January 2027" */
export function formatMonthWithYear(month: string): string {
  return formatDate(month, 'MMMM yyyy');
}

/** "19:12" in the device's time zone. */
export function formatLocalTime(timestampMs: number): string {
  return format(timestampMs, 'HH:mm');
}

function joinDateAndTime(date: string, time: string): string {
  return `${formatDate(date, 'EEE d MMM')}, ${time}`;
}

/** "Wed 6 Jan, 19:12" in the device's time zone. */
export function formatLocalDateTime(timestampMs: number): string {
  return joinDateAndTime(
    getLocalDate(timestampMs),
    formatLocalTime(timestampMs),
  );
}

/** "Wed 6 Jan, 19:12" in UK time. */
export function formatUkDateTime(timestampMs: number): string {
  return joinDateAndTime(getUkDate(timestampMs), formatUkTime(timestampMs));
}
