import DateTimePicker, {
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { getLocalDate, getLocalDayStartMs } from '@sorrel/domain';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../datePicker';
import { useNativeColors } from './useNativeColors';

function toLocalMidnight(date: string): Date {
  return new Date(getLocalDayStartMs(date));
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const { date, minimumDate, maximumDate } = props;
  const colors = useNativeColors();

  // On Android, a new handler identity resets the open dialog's selection.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleValueChange = useCallback(
    (_event: DateTimePickerChangeEvent, value: Date) =>
      latestProps.current.onSelect(getLocalDate(value.getTime())),
    [],
  );
  const handleDismiss = useCallback(() => latestProps.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={toLocalMidnight(date)}
      minimumDate={minimumDate ? toLocalMidnight(minimumDate) : undefined}
      maximumDate={maximumDate ? toLocalMidnight(maximumDate) : undefined}
      accentColor={colors.primary}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
