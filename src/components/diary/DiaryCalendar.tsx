import {
  addMonthsToMonth,
  formatMonthWithYear,
  getMonth,
  getMonthEnd,
  getMonthStart,
} from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLoggedDates } from '../../hooks/diary/useLoggedDates';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { IconButton } from '../IconButton';
import { MonthCalendar } from '../MonthCalendar';
import { Row } from '../Row';

export interface DiaryCalendarProps {
  today: string;
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

/** A calendar that pages by month and marks the days with entries. */
export function DiaryCalendar(props: DiaryCalendarProps): ReactNode {
  const [month, setMonth] = useState(getMonth(props.selectedDate));
  const loggedDates = useLoggedDates(getMonthStart(month), getMonthEnd(month));
  return (
    <Column gap="sm" style={styles.calendar}>
      <Row>
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Previous month"
          onPress={() => setMonth(addMonthsToMonth(month, -1))}
        />
        <AppText isFlexible variant="label" align="center">
          {formatMonthWithYear(month)}
        </AppText>
        <IconButton
          icon="chevron-right"
          accessibilityLabel="Next month"
          isDisabled={month >= getMonth(props.today)}
          onPress={() => setMonth(addMonthsToMonth(month, 1))}
        />
      </Row>
      <MonthCalendar {...props} month={month} loggedDates={loggedDates} />
    </Column>
  );
}

// The height of a six-week month, so that paging does not move the arrows.
const styles = StyleSheet.create({ calendar: { minHeight: 336 } });
