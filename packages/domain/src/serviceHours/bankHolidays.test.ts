import { isBankHoliday, listBankHolidays } from './bankHolidays';
import { calculateRegularBankHolidays } from './regularBankHolidays';

describe('calculateRegularBankHolidays', () => {
  // 2012, 2020, 2022 and 2023 had one-off or moved holidays.
  it.each([
    2013, 2014, 2015, 2016, 2017, 2018, 2019, 2021, 2024, 2025, 2026, 2027,
    2028,
  ])('equals the published dates of %i', year => {
    expect(calculateRegularBankHolidays(year)).toEqual(listBankHolidays(year));
  });
});

describe('isBankHoliday', () => {
  it('includes a published one-off holiday', () => {
    expect(isBankHoliday('2023-05-08')).toBe(true);
  });

  it('excludes the regular date of a moved holiday', () => {
    expect(isBankHoliday('2020-05-04')).toBe(false);
  });

  it.each([
    '2029-04-02',
    '2035-03-26',
    '2038-04-26',
    '2049-04-19',
    '2076-04-20',
  ])('includes Easter Monday %s, after the last published year', date => {
    expect(isBankHoliday(date)).toBe(true);
  });
});
