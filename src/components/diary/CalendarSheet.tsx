import type { ReactNode } from 'react';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { DiaryCalendar, type DiaryCalendarProps } from './DiaryCalendar';

interface CalendarSheetProps extends DiaryCalendarProps {
  isOpen: boolean;
  onClose: () => void;
}

export function CalendarSheet({
  isOpen,
  onClose,
  today,
  selectedDate,
  onSelectDate,
}: CalendarSheetProps): ReactNode {
  function selectDate(date: string): void {
    onSelectDate(date);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title="Choose a day" onClose={onClose}>
      <DiaryCalendar
        today={today}
        selectedDate={selectedDate}
        onSelectDate={selectDate}
      />
      <Button
        variant="secondary"
        label="Go to today"
        onPress={() => selectDate(today)}
      />
    </Sheet>
  );
}
