import { formatLongDate } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../constants/layout';
import { DayDisc } from './DayDisc';
import { Touchable } from './Touchable';

export interface DaySelection {
  today: string;
  loggedDates: ReadonlySet<string>;
  selectedDate?: string;
  /** Without it the days are not controls. */
  onSelectDate?: (date: string) => void;
}

interface DayCellProps extends DaySelection {
  date: string;
  /** Content above the day number. */
  children?: ReactNode;
}

/** One day of a seven-column row. A future day cannot be selected. */
export function DayCell({
  date,
  today,
  loggedDates,
  selectedDate,
  onSelectDate,
  children,
}: DayCellProps): ReactNode {
  const isLogged = loggedDates.has(date);
  const isSelected = date === selectedDate;
  const label = `${formatLongDate(date, today)}${isLogged ? ', food logged' : ''}`;
  const disc = (
    <DayDisc
      date={date}
      isLogged={isLogged}
      isSelected={isSelected}
      isToday={date === today}
    />
  );
  if (!onSelectDate) {
    return (
      <View accessible role="img" aria-label={label} style={styles.cell}>
        {disc}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={date > today}
      onPress={() => onSelectDate(date)}
      style={[styles.cell, date > today && styles.future]}
    >
      {children}
      {disc}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  future: { opacity: 0.6 },
});
