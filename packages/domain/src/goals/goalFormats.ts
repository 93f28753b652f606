import { formatCount, formatNumber } from '../text';
import { MIN_WALK_STEP_COUNT } from './afterMealWalk';
import {
  countRemainingDays,
  MIN_MEAL_PROTEIN_G,
  WEEKLY_MAIN_MEAL_COUNT,
  type GoalProgress,
} from './goalProgress';

/** The sentence that says when a day counts. */
export function formatGoalRule(
  { goal, kind }: GoalProgress,
  fibreTargetG: number,
): string {
  switch (goal.id) {
    case 'proteinEveryMeal':
      return `A day counts when each main meal reaches ${MIN_MEAL_PROTEIN_G}\u00a0g.`;
    case 'reachFibreTarget':
      return `A day counts when your fibre adds up to ${formatNumber(fibreTargetG, 1)}\u00a0g.`;
    case 'logBreakfast':
      return 'A day counts when you log your breakfast.';
    case 'afterMealWalk':
      return kind === 'auto'
        ? `A day counts when you take ${MIN_WALK_STEP_COUNT} steps in the hour after logging a meal.`
        : 'Tick each day you take a walk after eating.';
    case 'drinkWater':
      return 'Tick each day you have 6 to 8 glasses.';
    case 'eatFiveADay':
      return 'Tick each day you have five portions of fruit and veg.';
    case 'eatSlowly':
      return 'Tick each day you take your time over a meal.';
    case 'cookAtHome':
      return 'Tick each day you make a meal from scratch.';
    case 'buildStrength':
      return 'Tick each day you do some strength exercise that suits you.';
    case 'windDownForBed':
      return 'Tick each night you put screens away half an hour before bed.';
  }
}

/** "4 of 5 days", or "6 days done" beyond the weekly target. */
export function formatDayProgress({
  goal,
  completedDates,
}: GoalProgress): string {
  const dayCount = completedDates.length;
  return dayCount > goal.weeklyTarget
    ? `${dayCount} days done`
    : `${dayCount} of ${goal.weeklyTarget} days`;
}

/** "9/21 meals with protein", or null for any other goal. */
export function formatMealProgress({
  proteinMealCount,
}: GoalProgress): string | null {
  return proteinMealCount === null
    ? null
    : `${proteinMealCount}/${WEEKLY_MAIN_MEAL_COUNT} meals with protein`;
}

/** "2 days to go" or "Target reached" */
export function formatRemainingDays(progress: GoalProgress): string {
  const dayCount = countRemainingDays(progress);
  return dayCount === 0
    ? 'Target reached'
    : `${formatCount(dayCount, 'day')} to go`;
}
