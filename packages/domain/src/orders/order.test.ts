import { HOUR_MS } from '../calendar';
import { hasMissedReviewDeadline, normalizeOrderReference } from './order';

it.each([
  ['SR-20431877', 'SR-20431877'],
  [' sr 2043 1877 ', 'SR-20431877'],
  ['#20431877', 'SR-20431877'],
  ['Sraddha', null],
  ['204', null],
])('normalizes order reference %j to %j', (text, expected) => {
  expect(normalizeOrderReference(text)).toBe(expected);
});

it.each([
  [23 * HOUR_MS, false],
  [25 * HOUR_MS, true],
  [null, true],
])(
  'reports a missed deadline 48 hours after payment for reviewedAt %s as %s',
  (reviewedAt, expected) => {
    expect(
      hasMissedReviewDeadline({ paidAt: 0, reviewedAt }, 48 * HOUR_MS),
    ).toBe(expected);
  },
);
