import {
  createAmountInput,
  validateAmountInput,
  type AmountInput,
  type FoodAmount,
  type Meal,
  type MeasuredFood,
} from '@sorrel/domain';
import { useState } from 'react';

/** Matches text that more typing can make valid, such as "" or "0.". */
const INCOMPLETE_QUANTITY_PATTERN = /^0?([.,][0-2]?)?$/;

export interface PortionForm {
  input: AmountInput;
  setInput: (input: AmountInput) => void;
  meal: Meal;
  setMeal: (meal: Meal) => void;
  /** null while input is invalid. */
  amount: FoodAmount | null;
  errorMessage: string | null;
  /** Returns amount, and shows errorMessage for incomplete input too. */
  submitAmount: () => FoodAmount | null;
}

export function usePortionForm(
  { food, amount: initialAmount }: MeasuredFood,
  initialMeal: Meal,
): PortionForm {
  const [input, setInput] = useState(() =>
    createAmountInput(food, initialAmount),
  );
  // Editing a custom food changes its portions, so the input starts again.
  const [inputFood, setInputFood] = useState(food);
  if (food !== inputFood) {
    setInputFood(food);
    setInput(createAmountInput(food, initialAmount));
  }
  const [meal, setMeal] = useState(initialMeal);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const validation = validateAmountInput(input, food.unit);
  const amount = validation.isValid ? validation.amount : null;
  const isErrorVisible =
    wasSubmitted || !INCOMPLETE_QUANTITY_PATTERN.test(input.quantityText);

  function submitAmount(): FoodAmount | null {
    setWasSubmitted(true);
    return amount;
  }

  return {
    input,
    setInput,
    meal,
    setMeal,
    amount,
    errorMessage:
      !validation.isValid && isErrorVisible ? validation.message : null,
    submitAmount,
  };
}
