import { formatQueueCount, formatWaitTime } from './formats';

it.each([
  [-5000, 'Just now'],
  [59_999, 'Just now'],
  [3_599_999, '59 min'],
  [3_600_000, '1 h'],
  [93_600_000, '26 h'],
  [259_200_000, '3 days'],
])('formats a wait of %d ms as "%s"', (durationMs, expected) => {
  expect(formatWaitTime(durationMs)).toBe(expected);
});

it.each([
  [999, '999'],
  [1000, '999+'],
])('formats a queue of %d as "%s"', (count, expected) => {
  expect(formatQueueCount(count)).toBe(expected);
});
