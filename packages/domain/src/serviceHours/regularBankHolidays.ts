import {
  addDaysToDate,
  getIsoWeekday,
  getWeekStart,
  listDates,
} from '../calendar';

const FRIDAY = 5;

export function isWeekday(date: string): boolean {
  return getIsoWeekday(date) <= FRIDAY;
}

/** Easter is the Sunday after the paschal full moon (Gregorian computus). */
function calculateEasterSunday(year: number): string {
  const lunarCycleIndex = year % 19;
  const century = Math.floor(year / 100);
  const solarCorrection = century - Math.floor(century / 4);
  const lunarCorrection = Math.floor((8 * century + 13) / 25);
  const offsetDays =
    (19 * lunarCycleIndex + 15 + solarCorrection - lunarCorrection) % 30;
  const isMovedBack =
    offsetDays === 29 || (offsetDays === 28 && lunarCycleIndex > 10);
  const fullMoonDate = addDaysToDate(
    `${year}-03-21`,
    isMovedBack ? offsetDays - 1 : offsetDays,
  );
  return addDaysToDate(fullMoonDate, 7 - (getIsoWeekday(fullMoonDate) % 7));
}

/** A holiday on a weekend is substituted by the next free weekday. */
function listWeekdaysFrom(firstDate: string, dayCount: number): string[] {
  return listDates(firstDate, addDaysToDate(firstDate, 6))
    .filter(isWeekday)
    .slice(0, dayCount);
}

/** Returns the eight regular bank holidays of England and Wales, in order. */
export function calculateRegularBankHolidays(year: number): string[] {
  const easterSunday = calculateEasterSunday(year);
  return [
    ...listWeekdaysFrom(`${year}-01-01`, 1), // New Year's Day
    addDaysToDate(easterSunday, -2), // Good Friday
    addDaysToDate(easterSunday, 1), // Easter Monday
    getWeekStart(`${year}-05-07`), // First Monday of May
    getWeekStart(`${year}-05-31`), // Last Monday of May
    getWeekStart(`${year}-08-31`), // Last Monday of August
    ...listWeekdaysFrom(`${year}-12-25`, 2), // Christmas Day and Boxing Day
  ];
}
