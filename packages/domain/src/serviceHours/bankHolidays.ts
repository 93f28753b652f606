import bankHolidayData from '../../../../data/bank-holidays/uk_bank_holidays.json';
import { getYear } from '../calendar';
import { calculateRegularBankHolidays } from './regularBankHolidays';

/**
 * Returns the bank holidays of England and Wales. The published dates include
 * one-off and moved holidays; a year that is not published is calculated.
 */
export function listBankHolidays(year: number): string[] {
  const publishedDates = bankHolidayData['england-and-wales'].events
    .map(event => event.date)
    .filter(date => date.startsWith(`${year}-`));
  return publishedDates.length > 0
    ? publishedDates
    : calculateRegularBankHolidays(year);
}

export function isBankHoliday(date: string): boolean {
  return listBankHolidays(getYear(date)).includes(date);
}
