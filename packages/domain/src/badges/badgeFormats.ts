import { formatShortDate, getLocalDate } from '../calendar';
import { formatNumber } from '../text';
import type { BadgeDefinition, BadgeProgress } from './badges';

/** "950", "231k" or "1M". Rounds down, so a total never shows as a threshold that it has not reached. */
export function formatCompactCount(count: number): string {
  if (count >= 1_000_000) {
    return `${Math.floor(count / 1_000_000)}M`;
  }
  return count >= 1000 ? `${Math.floor(count / 1000)}k` : formatNumber(count);
}

/** "First meal", "10 meals" or "10,000 steps" */
export function formatBadgeTitle({
  id,
  type,
  threshold,
}: BadgeDefinition): string {
  return id === 'meals-1' ? 'First meal' : `${formatNumber(threshold)} ${type}`;
}

/** "2 Dec", "72 of 100", "231k so far" or "To come" */
export function formatBadgeStatus(badge: BadgeProgress, today: string): string {
  if (badge.earnedAt !== null) {
    return formatShortDate(getLocalDate(badge.earnedAt), today);
  }
  if (!badge.isNext) {
    return 'To come';
  }
  return badge.type === 'meals'
    ? `${badge.total} of ${badge.threshold}`
    : `${formatCompactCount(badge.total)} so\u00a0far`;
}
