import { HOUR_MS } from '../calendar';
import { isSavedCheckInStale } from './checkoutDraft';

const checkIn = { savedAt: 0, lastPaidTreatmentId: 'first' };
const firstOrder = { id: 'first', kind: 'treatment', paidAt: 1 } as const;

it.each([
  [24, false],
  [25, true],
  [-1, false],
  [-25, true],
])('at an age of %i hours returns %s', (ageHours, expected) => {
  expect(isSavedCheckInStale(checkIn, [firstOrder], ageHours * HOUR_MS)).toBe(
    expected,
  );
});

it.each([
  [{ kind: 'treatment', paidAt: 2 }, true],
  [{ kind: 'treatment', paidAt: null }, false],
  [{ kind: 'supplements', paidAt: 2 }, false],
] as const)('after the newer order %j returns %s', (fields, expected) => {
  const orders = [{ id: 'second', ...fields }, firstOrder];

  expect(isSavedCheckInStale(checkIn, orders, 0)).toBe(expected);
});

it('returns false before the orders have loaded', () => {
  expect(isSavedCheckInStale(checkIn, [], 0)).toBe(false);
});
