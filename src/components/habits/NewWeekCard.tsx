import {
  calculateGoalProgress,
  formatCount,
  type FocusWeek,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useWeekActivity } from '../../hooks/habits/useWeekActivity';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Column';
import { IconDisc } from '../IconDisc';
import { Row } from '../Row';
import { ChooseFocusButton } from './ChooseFocusButton';
import { FocusCardSkeleton } from './FocusCardSkeleton';
import { GOAL_ICONS } from './goalIcons';

interface NewWeekCardProps {
  lastWeek: FocusWeek;
  onKeep: () => void;
}

/** Offers to keep last week's focus. */
export function NewWeekCard({ lastWeek, onKeep }: NewWeekCardProps): ReactNode {
  const { goal, weekStart } = lastWeek;
  const { activity, isLoading } = useWeekActivity(weekStart, [goal]);
  if (isLoading) {
    return <FocusCardSkeleton />;
  }
  const dayCount = calculateGoalProgress(goal, activity).completedDates.length;
  return (
    <Card variant="brand">
      <Column gap="xs">
        <AppText variant="caption" color="onBrandMuted">
          It's a new week
        </AppText>
        <AppText role="heading" variant="heading" color="onBrand">
          Keep the same focus?
        </AppText>
      </Column>
      <Row>
        <IconDisc icon={GOAL_ICONS[goal.id]} />
        <Column isFlexible>
          <AppText variant="label" color="onBrand">
            {goal.title}
          </AppText>
          <AppText variant="caption" color="onBrandMuted">
            {dayCount === 0
              ? 'Every week is a fresh start.'
              : `You did it on ${formatCount(dayCount, 'day')} last week.`}
          </AppText>
        </Column>
      </Row>
      <Button
        variant="inverse"
        size="small"
        label="Keep this focus"
        onPress={onKeep}
      />
      <ChooseFocusButton />
    </Card>
  );
}
