import {
  calculateGoalProgress,
  countRemainingDays,
  formatDayProgress,
  formatMealProgress,
  formatWeekRange,
  type FocusWeek,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useWeekActivity } from '../../hooks/habits/useWeekActivity';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { CardSkeleton } from '../CardSkeleton';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { GoalWeek } from './GoalWeek';

/** Reads its own week, so that a list loads only the months that it shows. */
export function EarlierWeekCard({
  weekStart,
  goal,
  today,
}: FocusWeek & { today: string }): ReactNode {
  const { activity, isLoading } = useWeekActivity(weekStart, [goal]);
  const weekRange = formatWeekRange(weekStart, today);
  if (isLoading) {
    return (
      <CardSkeleton
        accessibilityLabel={`Loading ${weekRange}`}
        contentHeight={97}
      />
    );
  }
  const progress = calculateGoalProgress(goal, activity);
  const isTargetReached = countRemainingDays(progress) === 0;
  const detail =
    goal.id === 'afterMealWalk'
      ? 'Walks counted on this phone'
      : formatMealProgress(progress);
  return (
    <Card>
      <CardHeader title={goal.title} caption={weekRange} />
      <GoalWeek weekStart={weekStart} progress={progress} variant="surface" />
      <Row canWrap justify="space-between">
        <Pill
          label={formatDayProgress(progress)}
          tone={isTargetReached ? 'primary' : 'neutral'}
          icon={isTargetReached ? 'star' : undefined}
        />
        {detail !== null && (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        )}
      </Row>
    </Card>
  );
}
