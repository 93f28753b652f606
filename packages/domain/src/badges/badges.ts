import { getLocalDate } from '../calendar';
import type { Badge, BadgeId, MonthSummary } from '../records';
import { sumSteps, type StepDay } from '../steps';

export type BadgeType = 'meals' | 'steps';

export interface BadgeDefinition {
  id: BadgeId;
  type: BadgeType;
  threshold: number;
}

/** Ascending by threshold within each type. */
export const BADGE_DEFINITIONS: readonly BadgeDefinition[] = [
  { id: 'meals-1', type: 'meals', threshold: 1 },
  { id: 'meals-10', type: 'meals', threshold: 10 },
  { id: 'meals-50', type: 'meals', threshold: 50 },
  { id: 'meals-100', type: 'meals', threshold: 100 },
  { id: 'meals-250', type: 'meals', threshold: 250 },
  { id: 'meals-500', type: 'meals', threshold: 500 },
  { id: 'steps-10000', type: 'steps', threshold: 10_000 },
  { id: 'steps-100000', type: 'steps', threshold: 100_000 },
  { id: 'steps-500000', type: 'steps', threshold: 500_000 },
  { id: 'steps-1000000', type: 'steps', threshold: 1_000_000 },
];

/** The results of countLoggedMeals and countCumulativeSteps. */
export type BadgeTotals = Record<BadgeType, number>;

export interface BadgeProgress extends BadgeDefinition {
  earnedAt: number | null;
  /** The current total of the badge's type. It can fall below an earned threshold. */
  total: number;
  /** True for the lowest unearned badge of its type. */
  isNext: boolean;
}

export function countLoggedMeals(summaries: readonly MonthSummary[]): number {
  return summaries.reduce((total, summary) => total + summary.mealCount, 0);
}

/**
 * A new phone lacks the old phone's stepDays, but an earned badge shows that the
 * total had reached its threshold on that date. Returns the highest lower bound.
 */
export function countCumulativeSteps(
  stepDays: readonly StepDay[],
  earnedBadges: readonly Badge[],
): number {
  let stepCount = sumSteps(stepDays);
  for (const { id, earnedAt } of earnedBadges) {
    const definition = BADGE_DEFINITIONS.find(badge => badge.id === id);
    if (definition?.type === 'steps') {
      const earnedDate = getLocalDate(earnedAt);
      const laterDays = stepDays.filter(day => day.date > earnedDate);
      stepCount = Math.max(
        stepCount,
        definition.threshold + sumSteps(laterDays),
      );
    }
  }
  return stepCount;
}

/** Returns the badges that `totals` reach and earnedBadges lacks. */
export function listAwardableBadges(
  totals: BadgeTotals,
  earnedBadges: readonly Badge[],
): BadgeDefinition[] {
  return BADGE_DEFINITIONS.filter(
    ({ id, type, threshold }) =>
      totals[type] >= threshold && !earnedBadges.some(badge => badge.id === id),
  );
}

export function listBadgeProgress(
  type: BadgeType,
  totals: BadgeTotals,
  earnedBadges: readonly Badge[],
): BadgeProgress[] {
  const earnedAtById = new Map(
    earnedBadges.map(badge => [badge.id, badge.earnedAt]),
  );
  const definitions = BADGE_DEFINITIONS.filter(badge => badge.type === type);
  const nextDefinition = definitions.find(({ id }) => !earnedAtById.has(id));
  return definitions.map(definition => ({
    ...definition,
    earnedAt: earnedAtById.get(definition.id) ?? null,
    total: totals[type],
    isNext: definition === nextDefinition,
  }));
}
