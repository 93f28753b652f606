import {
  formatShortWeekday,
  getMonth,
  getWeekStart,
  listMonthDates,
  listWeekDates,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FIXED_SHAPE_FONT_SCALE } from '../constants/typography';
import { AppText } from './AppText';
import { Column } from './Column';
import { DayCell, type DaySelection } from './DayCell';

interface MonthCalendarProps extends DaySelection {
  month: string;
}

/** The days of month in weeks that start on Monday. */
export function MonthCalendar({
  month,
  ...selection
}: MonthCalendarProps): ReactNode {
  const weekStarts = [...new Set(listMonthDates(month).map(getWeekStart))];
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {listWeekDates(selection.today).map(date => (
          <AppText
            key={date}
            isFlexible
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_SHAPE_FONT_SCALE}
          >
            {formatShortWeekday(date)}
          </AppText>
        ))}
      </View>
      {weekStarts.map(weekStart => (
        <View key={weekStart} style={styles.week}>
          {listWeekDates(weekStart).map(date =>
            getMonth(date) === month ? (
              <DayCell key={date} date={date} {...selection} />
            ) : (
              <Column key={date} isFlexible />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: 'row' } });
