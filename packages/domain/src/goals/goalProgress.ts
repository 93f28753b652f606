import { sumEntries } from '../diary';
import {
  DEFAULT_MACRO_TARGETS,
  type FoodEntry,
  type HabitTick,
  type MacroTargets,
} from '../records';
import type { Goal, GoalKind } from './goals';
import { groupEntriesByMeal, type LoggedMeal } from './loggedMeals';

export const MIN_MEAL_PROTEIN_G = 20;
/** Breakfast, lunch and dinner on seven days. */
export const WEEKLY_MAIN_MEAL_COUNT = 21;

/** The inputs of every goal. entries, ticks and walkDates cover one week. */
export interface WeekActivity {
  entries: readonly FoodEntry[];
  ticks: readonly HabitTick[];
  /** The dates with a measured after-meal walk. Never synced. */
  walkDates: readonly string[];
  canReadSteps: boolean;
  fibreTargetG: number;
}

export interface GoalProgress {
  goal: Goal;
  /** Differs from goal.kind for the after-meal walk without access to steps. */
  kind: GoalKind;
  /** The dates that satisfy the goal's rule. They cannot be unticked. */
  automaticDates: readonly string[];
  /** automaticDates and the ticked dates, ascending. */
  completedDates: readonly string[];
  /** Null unless the goal is proteinEveryMeal. */
  proteinMealCount: number | null;
}

/** A target of 0 hides the fibre ring, so the goal then uses the default. */
export function getFibreGoalTargetG(targets: MacroTargets): number {
  return targets.fibreG > 0 ? targets.fibreG : DEFAULT_MACRO_TARGETS.fibreG;
}

function listDistinctDates(items: readonly { date: string }[]): string[] {
  return [...new Set(items.map(item => item.date))];
}

function listMainMeals(entries: readonly FoodEntry[]): LoggedMeal[] {
  return groupEntriesByMeal(entries).filter(({ meal }) => meal !== 'snack');
}

function hasEnoughProtein(meal: LoggedMeal): boolean {
  return sumEntries(meal.entries).proteinG >= MIN_MEAL_PROTEIN_G;
}

function listProteinDates(entries: readonly FoodEntry[]): string[] {
  const meals = listMainMeals(entries);
  return listDistinctDates(meals).filter(date =>
    meals.filter(meal => meal.date === date).every(hasEnoughProtein),
  );
}

function listFibreDates({ entries, fibreTargetG }: WeekActivity): string[] {
  return listDistinctDates(entries).filter(date => {
    const dayEntries = entries.filter(entry => entry.date === date);
    return sumEntries(dayEntries).fibreG >= fibreTargetG;
  });
}

function listAutomaticDates(
  goal: Goal,
  activity: WeekActivity,
): readonly string[] {
  if (goal.kind === 'manual') {
    return [];
  }
  switch (goal.id) {
    case 'proteinEveryMeal':
      return listProteinDates(activity.entries);
    case 'reachFibreTarget':
      return listFibreDates(activity);
    case 'logBreakfast':
      return listDistinctDates(
        activity.entries.filter(entry => entry.meal === 'breakfast'),
      );
    case 'afterMealWalk':
      return activity.walkDates;
  }
}

export function calculateGoalProgress(
  goal: Goal,
  activity: WeekActivity,
): GoalProgress {
  const automaticDates = listAutomaticDates(goal, activity);
  const tickedDates = activity.ticks
    .filter(tick => tick.goalId === goal.id)
    .map(tick => tick.date);
  const isManualWalk = goal.id === 'afterMealWalk' && !activity.canReadSteps;
  return {
    goal,
    kind: isManualWalk ? 'manual' : goal.kind,
    automaticDates,
    completedDates: [...new Set([...automaticDates, ...tickedDates])].sort(),
    proteinMealCount:
      goal.id === 'proteinEveryMeal'
        ? listMainMeals(activity.entries).filter(hasEnoughProtein).length
        : null,
  };
}

export function canTickDate(
  progress: GoalProgress,
  date: string,
  today: string,
): boolean {
  return (
    progress.kind === 'manual' &&
    date <= today &&
    !progress.automaticDates.includes(date)
  );
}

/** Returns 0 once the weekly target is reached. */
export function countRemainingDays({
  goal,
  completedDates,
}: GoalProgress): number {
  return Math.max(goal.weeklyTarget - completedDates.length, 0);
}

/** Exceeds 1 when more days than the weekly target are completed. */
export function getGoalFraction({
  goal,
  completedDates,
}: GoalProgress): number {
  return completedDates.length / goal.weeklyTarget;
}
