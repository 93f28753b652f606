import { createTestWeighIn } from '../../../../tests/support/testRecords';
import { buildMonthlyRecaps, type RecapSources } from './monthlyRecaps';

const MARCH_SUMMARY = {
  month: '2027-03',
  loggedDates: ['2027-03-01', '2027-03-09'],
  entryCount: 9,
  mealCount: 5,
  totalProteinG: 163.2,
};

function buildRecaps(sources: Partial<RecapSources>) {
  return buildMonthlyRecaps({
    summaries: [],
    weighIns: [],
    badges: [],
    stepDays: [],
    ...sources,
  });
}

function findLatestWeightChange(dates: string[]) {
  return buildRecaps({
    weighIns: dates.map(date => createTestWeighIn({ date })),
  })[0]?.weightChange;
}

it('returns no recap without data', () => {
  expect(buildRecaps({})).toEqual([]);
});

it('lists each month with any kind of data, newest first', () => {
  const recaps = buildRecaps({
    summaries: [MARCH_SUMMARY],
    weighIns: [createTestWeighIn({ date: '2026-12-31' })],
    stepDays: [{ date: '2027-04-01', steps: 10 }],
  });

  expect(recaps.map(recap => recap.month)).toEqual([
    '2027-04',
    '2027-03',
    '2026-12',
  ]);
});

it('averages protein over the logged days', () => {
  expect(buildRecaps({ summaries: [MARCH_SUMMARY] })[0]?.avgProteinG).toBe(82);
});

it('has no protein average in a month without entries', () => {
  expect(
    buildRecaps({ weighIns: [createTestWeighIn()] })[0]?.avgProteinG,
  ).toBeNull();
});

it('assigns a badge to the local month in which it was earned', () => {
  const badge = {
    id: 'meals-10',
    earnedAt: Date.parse('2027-06-30T23:30Z'),
  } as const;

  expect(buildRecaps({ badges: [badge] })).toMatchObject([
    { month: '2027-07', badges: [badge] },
  ]);
});

describe('weightChange', () => {
  it("starts from the previous month's last weigh-in", () => {
    expect(
      findLatestWeightChange([
        '2026-12-01',
        '2026-12-28',
        '2027-01-04',
        '2027-01-25',
      ]),
    ).toMatchObject({
      earlier: { date: '2026-12-28' },
      later: { date: '2027-01-25' },
    });
  });

  it("starts from the month's first weigh-in after a month without any", () => {
    expect(
      findLatestWeightChange(['2026-11-30', '2027-01-04', '2027-01-25'])
        ?.earlier.date,
    ).toBe('2027-01-04');
  });

  it('is null for a single weigh-in', () => {
    expect(findLatestWeightChange(['2027-01-04'])).toBeNull();
  });
});
