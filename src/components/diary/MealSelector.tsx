import { MEAL_LABELS, MEALS, type Meal } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { SegmentedControl } from '../SegmentedControl';

const MEAL_OPTIONS = MEALS.map(meal => ({
  value: meal,
  label: MEAL_LABELS[meal],
}));

export interface MealSelectorProps {
  meal: Meal;
  onChange: (meal: Meal) => void;
}

export function MealSelector({ meal, onChange }: MealSelectorProps): ReactNode {
  return (
    <SegmentedControl
      accessibilityLabel="Meal"
      options={MEAL_OPTIONS}
      value={meal}
      onChange={onChange}
    />
  );
}
