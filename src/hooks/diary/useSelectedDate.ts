import { useCallback, useState } from 'react';

/** The diary's date. It returns to today when today changes. */
export function useSelectedDate(
  today: string,
): [string, (date: string) => void] {
  const [selection, setSelection] = useState({
    date: today,
    selectedOn: today,
  });
  const selectDate = useCallback(
    (date: string) => setSelection({ date, selectedOn: today }),
    [today],
  );
  return [selection.selectedOn === today ? selection.date : today, selectDate];
}
