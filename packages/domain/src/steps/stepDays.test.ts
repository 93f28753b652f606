import {
  calculateAverageSteps,
  listRecentStepDays,
  mergeStepDays,
} from './stepDays';

const TODAY = '2027-03-15';

describe('mergeStepDays', () => {
  it('replaces a cached day instead of adding to it', () => {
    expect(
      mergeStepDays(
        [{ date: TODAY, steps: 4000 }],
        [{ date: TODAY, steps: 6000 }],
      ),
    ).toEqual([{ date: TODAY, steps: 6000 }]);
  });

  it('keeps the other cached days in ascending order', () => {
    const days = mergeStepDays(
      [{ date: TODAY, steps: 1 }],
      [{ date: '2027-03-01', steps: 2 }],
    );

    expect(days.map(day => day.date)).toEqual(['2027-03-01', TODAY]);
  });
});

it('lists 30 recent days with 0 steps for a missing day', () => {
  const days = listRecentStepDays(
    [
      { date: '2027-02-13', steps: 900 },
      { date: TODAY, steps: 500 },
    ],
    TODAY,
  );

  expect(days).toHaveLength(30);
  expect(days[0]).toEqual({ date: '2027-02-14', steps: 0 });
  expect(days[29]).toEqual({ date: TODAY, steps: 500 });
});

describe('calculateAverageSteps', () => {
  it('excludes today and days without steps', () => {
    const days = [
      { date: '2027-03-12', steps: 0 },
      { date: '2027-03-13', steps: 5000 },
      { date: '2027-03-14', steps: 7000 },
      { date: TODAY, steps: 100 },
    ];

    expect(calculateAverageSteps(days, TODAY)).toBe(6000);
  });

  it('uses today when no other day has steps', () => {
    expect(calculateAverageSteps([{ date: TODAY, steps: 100 }], TODAY)).toBe(
      100,
    );
  });

  it('returns null without steps', () => {
    expect(calculateAverageSteps([], TODAY)).toBeNull();
  });
});
