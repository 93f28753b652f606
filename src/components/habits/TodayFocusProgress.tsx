import {
  calculateGoalProgress,
  canTickDate,
  formatDayProgress,
  getGoalFraction,
  type FocusWeek,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { useToggleTick } from '../../hooks/habits/useToggleTick';
import { useWeekActivity } from '../../hooks/habits/useWeekActivity';
import { useToday } from '../../hooks/useToday';
import { Icon } from '../Icon';
import { ListCard } from '../ListCard';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { TodayFocusSummary } from './TodayFocusSummary';

/** This week's progress on Today. A manual goal can be ticked in place. */
export function TodayFocusProgress({ weekStart, goal }: FocusWeek): ReactNode {
  const today = useToday();
  const { activity, isLoading } = useWeekActivity(weekStart, [goal]);
  const progress = calculateGoalProgress(goal, activity);
  const toggleTick = useToggleTick(progress);
  const dayProgress = isLoading ? '' : formatDayProgress(progress);
  const isTicked = progress.completedDates.includes(today);
  return (
    <ListCard>
      <Row gap="xs">
        <TodayFocusSummary
          goal={goal}
          dayProgress={dayProgress}
          fraction={getGoalFraction(progress)}
        />
        {!isLoading && canTickDate(progress, today, today) && (
          <Touchable
            role="checkbox"
            aria-label="Done today"
            aria-checked={isTicked}
            onPress={() => toggleTick(today)}
            style={styles.checkbox}
          >
            <Icon
              name={isTicked ? 'check-circle' : 'check-circle-outline'}
              size={30}
              color={isTicked ? 'primary' : 'inputBorder'}
            />
          </Touchable>
        )}
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: -SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
