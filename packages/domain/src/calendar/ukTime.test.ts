import { HOUR_MS } from './dates';
import { formatUkTime, getUkDate, getUkTimestampMs } from './ukTime';

it('matches Intl for every hour from 2025 to 2035', () => {
  const intlFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/London',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const mismatches = [];

  for (
    let timestampMs = Date.UTC(2025, 0, 1);
    timestampMs < Date.UTC(2036, 0, 1);
    timestampMs += HOUR_MS
  ) {
    const actual = `${getUkDate(timestampMs)} ${formatUkTime(timestampMs)}`;
    if (actual !== intlFormat.format(timestampMs)) {
      mismatches.push(actual);
    }
  }

  expect(mismatches).toEqual([]);
});

it.each([
  ['2027-01-08', 8, '2027-01-08T08:00Z'],
  ['2027-07-01', 0, '2027-06-30T23:00Z'],
  ['2027-03-28', 0, '2027-03-28T00:00Z'],
  ['2027-03-28', 8, '2027-03-28T07:00Z'],
  ['2027-10-31', 0, '2027-10-30T23:00Z'],
  ['2027-10-31', 8, '2027-10-31T08:00Z'],
])('converts %s at hour %i UK time to %s', (date, hour, expected) => {
  expect(getUkTimestampMs(date, hour)).toBe(Date.parse(expected));
});
