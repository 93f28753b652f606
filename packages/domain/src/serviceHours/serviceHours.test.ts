import { formatServiceStatus, getNextServiceTimeMs } from './serviceHours';

describe('getNextServiceTimeMs', () => {
  it.each([
    '2027-01-08T09:00Z',
    '2027-01-08T16:59:59.999Z',
    '2027-07-01T08:00Z',
  ])('returns nowMs at %s, during service hours', now => {
    expect(getNextServiceTimeMs(Date.parse(now))).toBe(Date.parse(now));
  });

  it.each([
    ['before opening', '2027-01-08T08:59Z', '2027-01-08T09:00Z'],
    ['at closing time', '2027-01-07T17:00Z', '2027-01-08T09:00Z'],
    ['on Saturday', '2027-01-09T12:00Z', '2027-01-11T09:00Z'],
    ['at closing time in summer', '2027-07-01T16:00Z', '2027-07-02T08:00Z'],
    ['after UK midnight in summer', '2027-06-30T23:30Z', '2027-07-01T08:00Z'],
    [
      'before Easter and a clock change',
      '2027-03-25T17:00Z',
      '2027-03-30T08:00Z',
    ],
    ['before substitute days', '2027-12-24T17:00Z', '2027-12-29T09:00Z'],
    [
      'after the last published holiday',
      '2028-12-29T17:00Z',
      '2029-01-02T09:00Z',
    ],
  ])('returns the next opening time %s', (_description, now, expected) => {
    expect(getNextServiceTimeMs(Date.parse(now))).toBe(Date.parse(expected));
  });
});

describe('formatServiceStatus', () => {
  it.each([
    ['2027-01-08T10:00Z', 'Here until 5pm today'],
    ['2027-01-08T06:00Z', 'Back today at 9am'],
    ['2027-01-07T18:00Z', 'Back tomorrow at 9am'],
    ['2027-01-09T12:00Z', 'Back on Monday at 9am'],
    ['2027-03-25T17:00Z', 'Back on Tuesday at 9am'],
  ])('formats %s as %j', (now, expected) => {
    expect(formatServiceStatus(Date.parse(now))).toBe(expected);
  });
});
