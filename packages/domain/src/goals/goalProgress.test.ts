import { createTestFoodEntry } from '../../../../tests/support/testRecords';
import type { Meal, Nutrients } from '../nutrition';
import {
  createHabitTick,
  createWeeklyFocus,
  DEFAULT_MACRO_TARGETS,
} from '../records';
import { formatDayProgress, formatRemainingDays } from './goalFormats';
import {
  calculateGoalProgress,
  canTickDate,
  getFibreGoalTargetG,
  type WeekActivity,
} from './goalProgress';
import { listFocusWeeks, type GoalId } from './goals';

const MONDAY = '2027-03-15';
const TUESDAY = '2027-03-16';
const WEDNESDAY = '2027-03-17';

function createEntry(meal: Meal, macros: Partial<Nutrients>, date = MONDAY) {
  return createTestFoodEntry({
    meal,
    date,
    macros: { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0, fibreG: 0, ...macros },
  });
}

function getProgress(goalId: GoalId, activity: Partial<WeekActivity>) {
  const [week] = listFocusWeeks([createWeeklyFocus(goalId, MONDAY)]);
  if (!week) {
    throw new Error(`goalId ${goalId} is not defined`);
  }
  return calculateGoalProgress(week.goal, {
    entries: [],
    ticks: [],
    walkDates: [],
    canReadSteps: false,
    fibreTargetG: 30,
    ...activity,
  });
}

describe('proteinEveryMeal', () => {
  it.each<[string, [Meal, number][], string[]]>([
    [
      'counts three meals of exactly 20 g',
      [
        ['breakfast', 20],
        ['lunch', 20],
        ['dinner', 20],
      ],
      [MONDAY],
    ],
    ['counts a day with one logged meal', [['lunch', 25]], [MONDAY]],
    [
      'rejects a day with a meal of 19.9 g',
      [
        ['lunch', 60],
        ['dinner', 19.9],
      ],
      [],
    ],
    [
      'sums a meal without rounding error',
      [
        ['lunch', 0.2],
        ['lunch', 16.4],
        ['lunch', 3.4],
      ],
      [MONDAY],
    ],
    [
      'ignores a low-protein snack',
      [
        ['lunch', 20],
        ['snack', 1],
      ],
      [MONDAY],
    ],
    ['rejects a day with only snacks', [['snack', 30]], []],
  ])('%s', (_name, items, expectedDates) => {
    const entries = items.map(([meal, proteinG]) =>
      createEntry(meal, { proteinG }),
    );

    expect(getProgress('proteinEveryMeal', { entries }).completedDates).toEqual(
      expectedDates,
    );
  });

  it('counts the qualifying main meals of days that do not count', () => {
    const entries = [
      createEntry('breakfast', { proteinG: 5 }),
      createEntry('lunch', { proteinG: 30 }),
      createEntry('snack', { proteinG: 30 }),
      createEntry('lunch', { proteinG: 30 }, TUESDAY),
    ];

    expect(getProgress('proteinEveryMeal', { entries }).proteinMealCount).toBe(
      2,
    );
  });
});

describe('reachFibreTarget', () => {
  it('counts the days whose known fibre reaches the target', () => {
    const entries = [
      createEntry('lunch', { fibreG: 25 }),
      createEntry('snack', { fibreG: 5 }),
      createEntry('dinner', { fibreG: null }),
      createEntry('lunch', { fibreG: 29.9 }, TUESDAY),
    ];

    expect(getProgress('reachFibreTarget', { entries }).completedDates).toEqual(
      [MONDAY],
    );
  });

  it.each([
    [25, 25],
    [0, 30],
  ])('uses a profile target of %d g as %d g', (fibreG, expectedG) => {
    expect(getFibreGoalTargetG({ ...DEFAULT_MACRO_TARGETS, fibreG })).toBe(
      expectedG,
    );
  });
});

it('counts only the days with a breakfast for logBreakfast', () => {
  const entries = [
    createEntry('lunch', {}),
    createEntry('breakfast', {}, TUESDAY),
  ];

  expect(getProgress('logBreakfast', { entries }).completedDates).toEqual([
    TUESDAY,
  ]);
});

describe('afterMealWalk', () => {
  it.each([
    [true, 'auto'],
    [false, 'manual'],
  ])('with canReadSteps %s is %s', (canReadSteps, expectedKind) => {
    expect(getProgress('afterMealWalk', { canReadSteps }).kind).toBe(
      expectedKind,
    );
  });

  it('counts each day with a measured walk or a tick once', () => {
    const progress = getProgress('afterMealWalk', {
      canReadSteps: true,
      walkDates: [TUESDAY],
      ticks: [MONDAY, TUESDAY].map(date =>
        createHabitTick('afterMealWalk', date),
      ),
    });

    expect(progress.completedDates).toEqual([MONDAY, TUESDAY]);
  });

  it('offers no tick for a measured walk after access is revoked', () => {
    const progress = getProgress('afterMealWalk', { walkDates: [MONDAY] });

    expect(canTickDate(progress, MONDAY, TUESDAY)).toBe(false);
  });
});

describe('manual goals', () => {
  it("ignores another goal's ticks", () => {
    const ticks = [
      createHabitTick('drinkWater', MONDAY),
      createHabitTick('eatSlowly', TUESDAY),
    ];

    expect(getProgress('drinkWater', { ticks }).completedDates).toEqual([
      MONDAY,
    ]);
  });

  it.each([
    [MONDAY, true],
    [TUESDAY, true],
    [WEDNESDAY, false],
  ])('on Tuesday, canTickDate(%s) is %s', (date, expected) => {
    expect(canTickDate(getProgress('drinkWater', {}), date, TUESDAY)).toBe(
      expected,
    );
  });

  it.each([
    [[MONDAY], '1 of 2 days', '1 day to go'],
    [[MONDAY, TUESDAY], '2 of 2 days', 'Target reached'],
    [[MONDAY, TUESDAY, WEDNESDAY], '3 days done', 'Target reached'],
  ])(
    'formats ticks on %j as "%s" and "%s"',
    (dates, expectedDays, expectedRemainder) => {
      const ticks = dates.map(date => createHabitTick('buildStrength', date));

      const progress = getProgress('buildStrength', { ticks });

      expect(formatDayProgress(progress)).toBe(expectedDays);
      expect(formatRemainingDays(progress)).toBe(expectedRemainder);
    },
  );
});

it('omits a focus whose goalId is unknown', () => {
  expect(listFocusWeeks([createWeeklyFocus('futureGoal', MONDAY)])).toEqual([]);
});
