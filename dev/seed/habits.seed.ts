import {
  addDaysToDate,
  BADGE_DEFINITIONS,
  createHabitTick,
  createWeeklyFocus,
  DAY_MS,
  getDayIndex,
  getLocalDate,
  getWeekStart,
  groupEntriesByMeal,
  listFocusWeeks,
  listWeekDates,
  type Badge,
  type FoodEntry,
  type GoalId,
  type HabitTick,
  type WeeklyFocus,
} from '@sorrel/domain';
import { PATIENT_LOGINS } from '../testLogins';
import { DIARY_DAY_COUNT } from './diary.seed';
import { generateDiary } from './diary/generateDiary';
import type { SeedContext } from './seedContext';
import { writeSeedBadges } from './writeSeedBadges';
import { writeSeedRecords } from './writeSeedRecords';

/** The index is the number of weeks before the current one. */
const WEEKLY_GOAL_IDS: GoalId[] = [
  'proteinEveryMeal',
  'drinkWater',
  'proteinEveryMeal',
  'cookAtHome',
  'eatSlowly',
  'eatFiveADay',
  'proteinEveryMeal',
  'windDownForBed',
  'drinkWater',
  'drinkWater',
  'logBreakfast',
  'logBreakfast',
];

/** One day in this many has no tick. */
const UNTICKED_DAY_INTERVAL = 3;

function generateTicks(focusRecords: WeeklyFocus[]): HabitTick[] {
  return listFocusWeeks(focusRecords)
    .filter(({ goal }) => goal.kind === 'manual')
    .flatMap(({ goal, weekStart }) =>
      listWeekDates(weekStart)
        .filter(date => getDayIndex(date) % UNTICKED_DAY_INTERVAL !== 0)
        .map(date => createHabitTick(goal.id, date)),
    );
}

/** Each badge is earned when the meal that reaches its threshold was logged. */
function generateMealBadges(entries: FoodEntry[]): Badge[] {
  const meals = groupEntriesByMeal(entries);
  return BADGE_DEFINITIONS.filter(({ type }) => type === 'meals').flatMap(
    ({ id, threshold }) => {
      const entry = meals[threshold - 1]?.entries[0];
      return entry ? [{ id, earnedAt: entry.createdAt }] : [];
    },
  );
}

export async function seedHabits({
  firestore,
  nowMs,
}: SeedContext): Promise<void> {
  const { uid } = PATIENT_LOGINS.established;
  const weekStart = getWeekStart(getLocalDate(nowMs));
  const focusRecords = WEEKLY_GOAL_IDS.map((goalId, weeksAgo) =>
    createWeeklyFocus(goalId, addDaysToDate(weekStart, -7 * weeksAgo)),
  );
  await writeSeedRecords(firestore, uid, 'weeklyFocus', focusRecords);
  await writeSeedRecords(
    firestore,
    uid,
    'habitTicks',
    generateTicks(focusRecords),
  );
  await writeSeedBadges(firestore, uid, [
    ...generateMealBadges(generateDiary(nowMs, DIARY_DAY_COUNT)),
    // The fake health store's 30 days of about 6,200 steps reach these two.
    { id: 'steps-10000', earnedAt: nowMs - 28 * DAY_MS },
    { id: 'steps-100000', earnedAt: nowMs - 13 * DAY_MS },
  ]);
}
