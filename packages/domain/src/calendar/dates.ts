// Calendar dates are "YYYY-MM-DD" strings and months are "YYYY-MM" strings, so
// they compare with < and never shift with the time zone.
// date-fns is imported per function because Metro does not tree-shake.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { isValid } from 'date-fns/isValid';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MONTHS_PER_YEAR = 12;

function serializeDate(date: Date | number): string {
  return formatISO(date, { representation: 'date' });
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

/** Returns the date of timestampMs in the device's time zone. */
export function getLocalDate(timestampMs: number): string {
  return serializeDate(timestampMs);
}

/** Returns the hour (0..23) of timestampMs in the device's time zone. */
export function getLocalHour(timestampMs: number): number {
  return new Date(timestampMs).getHours();
}

/** Returns the first instant of date in the device's time zone. */
export function getLocalDayStartMs(date: string): number {
  return parseISO(date).getTime();
}

/** Returns 12:00 on date in the device's time zone. */
export function getLocalNoonMs(date: string): number {
  return parseISO(`${date}T12:00`).getTime();
}

/** Returns the number of days from 1970-01-01 to date. */
export function getDayIndex(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return serializeDate(addDays(parseISO(date), dayCount));
}

/** Returns a negative count when toDate is before fromDate. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

/** Returns every date from fromDate to toDate, both included. */
export function listDates(fromDate: string, toDate: string): string[] {
  if (toDate < fromDate) {
    return [];
  }
  const interval = { start: parseISO(fromDate), end: parseISO(toDate) };
  return eachDayOfInterval(interval).map(serializeDate);
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return getISODay(parseISO(date));
}

/** Returns the Monday of the week that contains date. */
export function getWeekStart(date: string): string {
  return serializeDate(startOfISOWeek(parseISO(date)));
}

/** Returns Monday to Sunday of the week that contains date. */
export function listWeekDates(date: string): string[] {
  const weekStart = getWeekStart(date);
  return listDates(weekStart, addDaysToDate(weekStart, 6));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getYear(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4));
}

/** Returns the number of months from January of year 0 to month. */
export function getMonthIndex(month: string): number {
  return getYear(month) * MONTHS_PER_YEAR + Number(month.slice(5)) - 1;
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

export function getMonthStart(month: string): string {
  return `${month}-01`;
}

export function getMonthEnd(month: string): string {
  return serializeDate(lastDayOfMonth(parseISO(month)));
}

export function addMonthsToMonth(month: string, monthCount: number): string {
  return getMonth(serializeDate(addMonths(parseISO(month), monthCount)));
}

export function listMonthDates(month: string): string[] {
  return listDates(getMonthStart(month), getMonthEnd(month));
}

/** Returns every month from fromMonth to toMonth, both included. */
export function listMonths(fromMonth: string, toMonth: string): string[] {
  const months: string[] = [];
  let month = fromMonth;
  while (month <= toMonth) {
    months.push(month);
    month = addMonthsToMonth(month, 1);
  }
  return months;
}
