import {
  formatMealName,
  formatShortDate,
  getMeasuredFood,
  type FoodEntry,
  type Meal,
} from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { useDiaryWriter } from '../../hooks/diary/useDiaryWriter';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { DiaryCalendar } from './DiaryCalendar';
import { MealSelector } from './MealSelector';

interface CopyMealSheetProps {
  sourceMeal: Meal;
  entries: readonly FoodEntry[];
  today: string;
  onClose: () => void;
}

export function CopyMealSheet({
  sourceMeal,
  entries,
  today,
  onClose,
}: CopyMealSheetProps): ReactNode {
  const { addFoodsWithUndo } = useDiaryWriter();
  const runSingleFlight = useSingleFlight();
  const [date, setDate] = useState(today);
  const [meal, setMeal] = useState(sourceMeal);
  const dayText =
    date === today ? 'today' : `on ${formatShortDate(date, today)}`;
  const destination = `${formatMealName(meal)} ${dayText}`;

  async function copyMeal(): Promise<void> {
    if (
      await addFoodsWithUndo(
        entries.map(getMeasuredFood),
        { date, meal },
        `Copied to ${destination}`,
      )
    ) {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      title={`Copy ${formatMealName(sourceMeal)}`}
      onClose={onClose}
    >
      <DiaryCalendar today={today} selectedDate={date} onSelectDate={setDate} />
      <MealSelector meal={meal} onChange={setMeal} />
      <Button
        label={`Copy to ${destination}`}
        onPress={() => runSingleFlight(copyMeal)}
      />
    </Sheet>
  );
}
