import { createTestFoodEntry } from '../../../../tests/support/testRecords';
import { DAY_MS, getLocalNoonMs, MINUTE_MS } from '../calendar';
import { listWalkWindows } from './afterMealWalk';

const NOON_MS = getLocalNoonMs('2027-03-15');

it("opens one 60-minute window at a meal's first entry", () => {
  const entries = [
    createTestFoodEntry({ createdAt: NOON_MS + 5 * MINUTE_MS }),
    createTestFoodEntry({ createdAt: NOON_MS }),
  ];

  expect(listWalkWindows(entries)).toEqual([
    { date: '2027-03-15', startMs: NOON_MS, endMs: NOON_MS + 3_600_000 },
  ]);
});

it('opens no window for a meal logged on a later day', () => {
  const entry = createTestFoodEntry({ createdAt: NOON_MS + DAY_MS });

  expect(listWalkWindows([entry])).toEqual([]);
});
