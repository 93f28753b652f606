import { listSlotEntries, MEALS, type FoodEntry } from '@sorrel/domain';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { MealCard } from './MealCard';

interface MealListProps {
  date: string;
  today: string;
  entries: readonly FoodEntry[];
}

export function MealList({ date, today, entries }: MealListProps): ReactNode {
  // Deferred, so that the rings start to move before the cards re-render.
  const day = useDeferredValue(
    useMemo(() => ({ date, entries }), [date, entries]),
  );
  return MEALS.map(meal => (
    <MealCard
      key={meal}
      date={day.date}
      meal={meal}
      today={today}
      entries={listSlotEntries(day.entries, { date: day.date, meal })}
    />
  ));
}
