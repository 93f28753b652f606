import type { ComponentType } from 'react';

/** Every date is the phone's calendar date, `YYYY-MM-DD`. */
export interface DatePickerProps {
  date: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

/**
 * Mount it below its field to open it, and unmount it in `onSelect` and
 * `onDismiss`. It is an inline calendar on iOS and a dialog on Android.
 */
export type DatePicker = ComponentType<DatePickerProps>;
