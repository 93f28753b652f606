import { getLocalNoonMs } from '../calendar';
import { BADGE_IDS, type Badge } from '../records';
import { formatBadgeStatus, formatCompactCount } from './badgeFormats';
import {
  BADGE_DEFINITIONS,
  countCumulativeSteps,
  listAwardableBadges,
  listBadgeProgress,
} from './badges';

const EARNED_BADGES: Badge[] = [
  { id: 'meals-1', earnedAt: getLocalNoonMs('2026-12-30') },
  { id: 'meals-10', earnedAt: getLocalNoonMs('2027-01-02') },
];

it('defines every badge id with its type and threshold', () => {
  expect(
    BADGE_DEFINITIONS.map(({ type, threshold }) => `${type}-${threshold}`),
  ).toEqual(BADGE_IDS);
});

it.each([
  [0, 9_999, []],
  [9, 0, ['meals-1']],
  [10, 10_000, ['meals-1', 'meals-10', 'steps-10000']],
  [500, 1_000_000, BADGE_IDS],
])('awards %d meals and %d steps %j', (meals, steps, expectedIds) => {
  const badges = listAwardableBadges({ meals, steps }, []);

  expect(badges.map(badge => badge.id)).toEqual(expectedIds);
});

it('does not award an earned badge again', () => {
  expect(listAwardableBadges({ meals: 49, steps: 0 }, EARNED_BADGES)).toEqual(
    [],
  );
});

it('shows earned dates and the next badge when the total has fallen', () => {
  const badges = listBadgeProgress(
    'meals',
    { meals: 5, steps: 0 },
    EARNED_BADGES,
  );

  expect(
    badges.slice(0, 4).map(badge => formatBadgeStatus(badge, '2027-01-08')),
  ).toEqual(['30 Dec 2026', '2 Jan', '5 of 50', 'To come']);
});

it.each([
  [999, '999'],
  [9_999, '9k'],
  [999_999, '999k'],
  [1_000_000, '1M'],
])('formats %d as %s', (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});

describe('countCumulativeSteps', () => {
  const stepDays = [
    { date: '2027-01-01', steps: 7000 },
    { date: '2027-01-02', steps: 6000 },
    { date: '2027-01-03', steps: 500 },
  ];
  const earnedAt = getLocalNoonMs('2027-01-02');

  it('counts no step twice on the phone that earned the badge', () => {
    expect(
      countCumulativeSteps(stepDays, [{ id: 'steps-10000', earnedAt }]),
    ).toBe(13_500);
  });

  it('adds later steps to a badge earned on another phone', () => {
    expect(
      countCumulativeSteps(stepDays, [{ id: 'steps-100000', earnedAt }]),
    ).toBe(100_500);
  });

  it('ignores meal badges', () => {
    expect(countCumulativeSteps([], EARNED_BADGES)).toBe(0);
  });
});
