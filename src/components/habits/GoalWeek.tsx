import { canTickDate, listWeekDates, type GoalProgress } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useToggleTick } from '../../hooks/habits/useToggleTick';
import { useToday } from '../../hooks/useToday';
import { GoalDay, type GoalDayVariant } from './GoalDay';

// In a narrower window, seven columns are each less than MIN_TOUCH_SIZE wide.
const MIN_SINGLE_ROW_WINDOW_WIDTH = 360;

interface GoalWeekProps {
  weekStart: string;
  progress: GoalProgress;
  variant: GoalDayVariant;
}

/** Monday to Sunday of a goal. The days of a manual goal are checkboxes up to today. */
export function GoalWeek({
  weekStart,
  progress,
  variant,
}: GoalWeekProps): ReactNode {
  const today = useToday();
  const toggleTick = useToggleTick(progress);
  const { width } = useWindowDimensions();
  const hasTwoRows =
    progress.kind === 'manual' && width < MIN_SINGLE_ROW_WINDOW_WIDTH;
  return (
    <View style={[styles.week, hasTwoRows && styles.twoRows]}>
      {listWeekDates(weekStart).map(date => (
        <GoalDay
          key={date}
          date={date}
          today={today}
          variant={variant}
          isWide={hasTwoRows}
          isCompleted={progress.completedDates.includes(date)}
          onToggle={
            canTickDate(progress, date, today) ? () => toggleTick(date) : null
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin widens the seven touch targets.
  week: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  twoRows: { flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.sm },
});
