import {
  addMonthsToMonth,
  formatDateWithYear,
  formatMonthWithYear,
  getDayOfMonth,
  getIsoWeekday,
  getMonth,
  getMonthStart,
  listMonthDates,
} from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { Appearance } from '../../src/platform/appearance';
import type {
  DatePicker,
  DatePickerProps,
} from '../../src/platform/datePicker';

const WEEKDAYS = ['MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT', 'SUN'];
const COLUMN_WIDTH_PERCENT = 14.28;
const PALETTES = {
  light: { text: '#0f172a', accent: '#047857', onAccent: '#ffffff' },
  dark: { text: '#f1f5f9', accent: '#4ade80', onAccent: '#052e16' },
};

/**
 * Imitates the iOS inline calendar. Its buttons are named "Previous month",
 * "Next month" and by date, e.g. "8 Jan 2027".
 */
export function createFakeDatePicker(appearance: Appearance): DatePicker {
  return function FakeDatePicker({
    date: selectedDate,
    minimumDate,
    maximumDate,
    onSelect,
  }: DatePickerProps): ReactElement {
    const [month, setMonth] = useState(getMonth(selectedDate));
    const palette = PALETTES[appearance.getColorScheme()];
    const blankCellCount = getIsoWeekday(getMonthStart(month)) - 1;

    function renderMonthButton(monthOffset: -1 | 1): ReactElement {
      return (
        <Pressable
          role="button"
          aria-label={monthOffset < 0 ? 'Previous month' : 'Next month'}
          style={styles.cell}
          onPress={() => setMonth(addMonthsToMonth(month, monthOffset))}
        >
          <Text style={[styles.arrow, { color: palette.accent }]}>
            {monthOffset < 0 ? '‹' : '›'}
          </Text>
        </Pressable>
      );
    }

    function renderDay(date: string): ReactElement {
      const isDisabled =
        date < (minimumDate ?? date) || date > (maximumDate ?? date);
      const colorStyle =
        date === selectedDate
          ? { color: palette.onAccent, backgroundColor: palette.accent }
          : { color: palette.text };
      return (
        <Pressable
          key={date}
          role="button"
          aria-label={formatDateWithYear(date)}
          disabled={isDisabled}
          style={[styles.cell, isDisabled && styles.disabled]}
          onPress={() => onSelect(date)}
        >
          <Text style={[styles.day, colorStyle]}>{getDayOfMonth(date)}</Text>
        </Pressable>
      );
    }

    return (
      <View>
        <View style={styles.row}>
          <Text style={[styles.month, { color: palette.text }]}>
            {formatMonthWithYear(month)}
          </Text>
          {renderMonthButton(-1)}
          {renderMonthButton(1)}
        </View>
        <View style={styles.row}>
          {WEEKDAYS.map(name => (
            <Text key={name} style={[styles.weekday, { color: palette.text }]}>
              {name}
            </Text>
          ))}
        </View>
        <View style={styles.row}>
          <View
            style={{ width: `${blankCellCount * COLUMN_WIDTH_PERCENT}%` }}
          />
          {listMonthDates(month).map(renderDay)}
        </View>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  month: { flex: 1, paddingLeft: 8, fontSize: 17, fontWeight: '600' },
  arrow: { fontSize: 28 },
  weekday: {
    width: `${COLUMN_WIDTH_PERCENT}%`,
    fontSize: 12,
    fontWeight: '600',
    textAlign: 'center',
    opacity: 0.65,
  },
  cell: {
    width: `${COLUMN_WIDTH_PERCENT}%`,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: 36,
    borderRadius: 18,
    fontSize: 18,
    lineHeight: 36,
    textAlign: 'center',
  },
  disabled: { opacity: 0.3 },
});
