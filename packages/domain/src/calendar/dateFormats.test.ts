import {
  formatRelativeDate,
  formatUkDateTime,
  formatWeekRange,
} from './dateFormats';

it.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-01', 'Friday 1 January'],
  ['2026-12-31', 'Thursday 31 December 2026'],
])('formats %s relative to 2027-01-08 as %j', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-08')).toBe(expected);
});

it.each([
  ['2027-01-04', '4–10 Jan'],
  ['2026-12-28', '28 Dec – 3 Jan'],
])('formats the week of %s as %j', (weekStart, expected) => {
  expect(formatWeekRange(weekStart)).toBe(expected);
});

it('adds the year to a week that ends in another year', () => {
  expect(formatWeekRange('2026-12-07', '2027-01-08')).toBe('7–13 Dec 2026');
});

it('formats an instant in British Summer Time', () => {
  expect(formatUkDateTime(Date.parse('2027-06-30T23:30Z'))).toBe(
    'Thu 1 Jul, 00:30',
  );
});
