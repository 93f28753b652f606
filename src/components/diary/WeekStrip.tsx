import {
  addDaysToDate,
  formatShortWeekday,
  getWeekStart,
  listWeekDates,
} from '@sorrel/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FIXED_SHAPE_FONT_SCALE } from '../../constants/typography';
import { useLoggedDates } from '../../hooks/diary/useLoggedDates';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DayCell } from '../DayCell';
import type { DiaryCalendarProps } from './DiaryCalendar';

/** The week of selectedDate, with a way back when today is not in it. */
export function WeekStrip(props: DiaryCalendarProps): ReactNode {
  const { today, selectedDate, onSelectDate } = props;
  const weekStart = getWeekStart(selectedDate);
  const weekEnd = addDaysToDate(weekStart, 6);
  const loggedDates = useLoggedDates(weekStart, weekEnd);
  return (
    <>
      <WeekDays {...props} loggedDates={loggedDates} />
      {weekEnd < today && (
        <Button
          variant="secondary"
          size="small"
          label="Back to today"
          onPress={() => onSelectDate(today)}
        />
      )}
    </>
  );
}

const WeekDays = memo(function WeekDays(
  props: DiaryCalendarProps & { loggedDates: ReadonlySet<string> },
): ReactNode {
  return (
    <View style={styles.week}>
      {listWeekDates(props.selectedDate).map(date => (
        <DayCell key={date} date={date} {...props}>
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_FIXED_SHAPE_FONT_SCALE}
          >
            {formatShortWeekday(date)}
          </AppText>
        </DayCell>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ week: { flexDirection: 'row' } });
