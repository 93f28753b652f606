import {
  addDaysToDate,
  countDaysBetween,
  getMonthEnd,
  getWeekStart,
  isCalendarDate,
  listDates,
  listMonths,
  listWeekDates,
} from './dates';

it('lists seven distinct dates for the week in which summer time ends', () => {
  expect(listWeekDates('2027-10-25')).toEqual([
    '2027-10-25',
    '2027-10-26',
    '2027-10-27',
    '2027-10-28',
    '2027-10-29',
    '2027-10-30',
    '2027-10-31',
  ]);
});

it('returns the preceding Monday as the week start of a Sunday', () => {
  expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
});

it('adds one calendar day to a 25-hour day', () => {
  expect(addDaysToDate('2027-10-31', 1)).toBe('2027-11-01');
});

it('counts whole days across the start of summer time', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

it('lists no dates when toDate is before fromDate', () => {
  expect(listDates('2027-01-08', '2027-01-07')).toEqual([]);
});

it('lists months across a year boundary', () => {
  expect(listMonths('2026-11', '2027-01')).toEqual([
    '2026-11',
    '2026-12',
    '2027-01',
  ]);
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthEnd('2028-02')).toBe('2028-02-29');
});

it.each([
  ['2027-01-08', true],
  ['2027-02-30', false],
  ['2027-1-8', false],
  ['2027-01-08T00:00', false],
])('isCalendarDate(%j) returns %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});
