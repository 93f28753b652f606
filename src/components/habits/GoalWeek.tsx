import { canTickDate, listWeekDates, type GoalProgress } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useToggleTick } from '../../hooks/habits/useToggleTick';
import { useToday } from '../../hooks/useToday';
import { GoalDay, type GoalDayVariant } from './GoalDay';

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
  return (
    <View style={styles.week}>
      {listWeekDates(weekStart).map(date => (
        <GoalDay
          key={date}
          date={date}
          today={today}
          variant={variant}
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
});
