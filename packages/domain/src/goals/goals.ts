import type { WeeklyFocus } from '../records';

export type GoalKind = 'auto' | 'manual';

/** Ids are stored in synced records and must never change. */
export const GOALS = [
  {
    id: 'proteinEveryMeal',
    title: 'Protein every meal',
    kind: 'auto',
    weeklyTarget: 5,
  },
  {
    id: 'reachFibreTarget',
    title: 'Reach your fibre target',
    kind: 'auto',
    weeklyTarget: 4,
  },
  { id: 'logBreakfast', title: 'Log breakfast', kind: 'auto', weeklyTarget: 5 },
  {
    id: 'afterMealWalk',
    title: 'Walk after a meal',
    kind: 'auto',
    weeklyTarget: 4,
  },
  {
    id: 'drinkWater',
    title: 'Drink more water',
    kind: 'manual',
    weeklyTarget: 5,
  },
  {
    id: 'eatFiveADay',
    title: 'Eat your five a day',
    kind: 'manual',
    weeklyTarget: 5,
  },
  { id: 'eatSlowly', title: 'Eat slowly', kind: 'manual', weeklyTarget: 5 },
  { id: 'cookAtHome', title: 'Cook at home', kind: 'manual', weeklyTarget: 3 },
  {
    id: 'buildStrength',
    title: 'Build strength',
    kind: 'manual',
    weeklyTarget: 2,
  },
  {
    id: 'windDownForBed',
    title: 'Wind down for bed',
    kind: 'manual',
    weeklyTarget: 4,
  },
] as const;

/** weeklyTarget is a number of days. An automatic goal's id names its rule. */
export type Goal = (typeof GOALS)[number];
export type GoalId = Goal['id'];

export interface FocusWeek {
  weekStart: string;
  goal: Goal;
}

/** Omits a record whose goalId this version of the app does not define. */
export function listFocusWeeks(records: readonly WeeklyFocus[]): FocusWeek[] {
  return records.flatMap(({ weekStart, goalId }) => {
    const goal = GOALS.find(candidate => candidate.id === goalId);
    return goal ? [{ weekStart, goal }] : [];
  });
}
