import { formatRelativeDate } from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { RADII, SPACING } from '../constants/layout';
import { useIsContentHidden } from '../context/LockContext';
import { useServices } from '../context/ServicesContext';
import { createThemedStyles } from '../helpers/createThemedStyles';
import { useToday } from '../hooks/useToday';
import { AppText } from './AppText';
import { Column } from './Column';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const EARLIEST_DATE = '2000-01-01';

interface DateFieldProps {
  date: string;
  onChange: (date: string) => void;
  errorMessage?: string;
}

/** Chooses today or an earlier date with the system's date picker. */
export function DateField({
  date,
  onChange,
  errorMessage,
}: DateFieldProps): ReactNode {
  const styles = useStyles();
  const { DatePicker } = useServices();
  const today = useToday();
  const isContentHidden = useIsContentHidden();
  const [isOpen, setIsOpen] = useState(false);
  const dateText = formatRelativeDate(date, today);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function selectDate(selectedDate: string): void {
    setIsOpen(false);
    onChange(selectedDate);
  }

  return (
    <Column gap="xs">
      <AppText variant="label">Date</AppText>
      <Touchable
        feedback="fade"
        aria-label={`Date, ${dateText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={styles.box}
      >
        <Icon name="calendar-blank-outline" />
        <AppText isFlexible>{dateText}</AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textMuted" />
      </Touchable>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {/* Android's picker is a native dialog, which the lock overlay cannot cover. */}
      {isOpen && !isContentHidden && (
        <DatePicker
          date={date}
          minimumDate={EARLIEST_DATE}
          maximumDate={today}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 13,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
}));
