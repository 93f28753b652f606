import { createTestWeighIn } from '../../../../tests/support/testRecords';
import {
  formatSignedWeightChange,
  getDefaultWeightRange,
  getWeightTrend,
} from './weightTrend';

const TODAY = '2027-03-15';

function createWeighIns(dates: readonly string[]) {
  return dates.map(date => createTestWeighIn({ date }));
}

describe('getWeightTrend', () => {
  it.each([
    ['month', '2027-02-13', 1],
    ['quarter', '2026-12-14', 2],
    ['year', '2026-03-15', 3],
    ['all', '2025-01-01', 4],
  ] as const)(
    'starts the %s range on %s',
    (range, expectedStartDate, expectedCount) => {
      const weighIns = createWeighIns([
        '2025-01-01',
        '2026-06-01',
        '2027-02-12',
        '2027-02-13',
      ]);

      const trend = getWeightTrend(weighIns, range, TODAY);

      expect(trend.startDate).toBe(expectedStartDate);
      expect(trend.weighIns).toHaveLength(expectedCount);
    },
  );

  it('covers a week when the only weigh-in is from today', () => {
    expect(
      getWeightTrend(createWeighIns([TODAY]), 'all', TODAY).startDate,
    ).toBe('2027-03-09');
  });

  it('extends to a weigh-in dated after today', () => {
    expect(
      getWeightTrend(createWeighIns(['2027-03-16']), 'month', TODAY).endDate,
    ).toBe('2027-03-16');
  });
});

it.each([
  [[TODAY], 'quarter'],
  [['2026-01-01', TODAY], 'all'],
  [['2026-01-01', '2027-03-01', TODAY], 'quarter'],
])('defaults the range of %j to %s', (dates, expectedRange) => {
  expect(getDefaultWeightRange(createWeighIns(dates), TODAY)).toBe(
    expectedRange,
  );
});

it.each([
  [98.4, 92.1, 'kg', '−6.3 kg'],
  [92.1, 93.5, 'stone', '+3 lb'],
  [98.4, 91.2, 'stone', '−1 st 2 lb'],
  [92.14, 92.06, 'kg', '0.0 kg'],
] as const)(
  'formats %d kg to %d kg in %s as %s',
  (earlierKg, laterKg, unit, expectedText) => {
    const earlier = createTestWeighIn({ weightKg: earlierKg });
    const later = createTestWeighIn({ weightKg: laterKg });

    expect(formatSignedWeightChange(earlier, later, unit)).toBe(expectedText);
  },
);
