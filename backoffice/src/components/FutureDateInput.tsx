import { DatePickerInput, type DatePickerInputProps } from '@mantine/dates';
import { mdiCalendarBlankOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useUkToday } from '../hooks/useUkToday';
import { Icon } from './Icon';

const CALENDAR_LABELS = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  previousYear: 'Previous year',
  nextYear: 'Next year',
};

/** Picks today in the UK or a later date. */
export function FutureDateInput(props: DatePickerInputProps): ReactElement {
  return (
    <DatePickerInput
      valueFormat="D MMM YYYY"
      minDate={useUkToday()}
      maxLevel="year"
      weekendDays={[]}
      hideOutsideDates
      popoverProps={{ shadow: 'md' }}
      ariaLabels={CALENDAR_LABELS}
      rightSection={<Icon path={mdiCalendarBlankOutline} />}
      rightSectionPointerEvents="none"
      {...props}
    />
  );
}
