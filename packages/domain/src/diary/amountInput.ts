import type { Food, Portion } from '../nutrition';
import { formatNumber, parseDecimal, roundDecimal } from '../text';
import {
  createGramsAmount,
  createPortionAmount,
  isAmountInRange,
  MAX_GRAMS,
  MAX_PORTION_COUNT,
  MIN_GRAMS,
  MIN_PORTION_COUNT,
  type FoodAmount,
} from './amounts';

const GRAMS_STEP = 10;

export interface AmountInput {
  quantityText: string;
  /** null when quantityText is in grams or millilitres. */
  portion: Portion | null;
}

export type AmountValidation =
  { isValid: true; amount: FoodAmount } | { isValid: false; message: string };

export function createAmountInput(food: Food, amount: FoodAmount): AmountInput {
  const portion = food.portions.find(
    ({ label }) => label === amount.portionLabel,
  );
  return portion
    ? { portion, quantityText: String(amount.quantity) }
    : { portion: null, quantityText: String(amount.grams) };
}

function parseQuantity({ quantityText, portion }: AmountInput): number | null {
  return parseDecimal(
    portion ? quantityText : quantityText.replace(/(g|ml)\s*$/i, ''),
  );
}

export function validateAmountInput(
  input: AmountInput,
  unit: Food['unit'],
): AmountValidation {
  const { portion } = input;
  const quantity = roundDecimal(parseQuantity(input) ?? 0, 2);
  if (
    portion &&
    (quantity < MIN_PORTION_COUNT || quantity > MAX_PORTION_COUNT)
  ) {
    return {
      isValid: false,
      message: `Enter between ${MIN_PORTION_COUNT} and ${MAX_PORTION_COUNT} portions`,
    };
  }
  const amount = portion
    ? createPortionAmount(portion, quantity)
    : createGramsAmount(quantity);
  if (isAmountInRange(amount)) {
    return { isValid: true, amount };
  }
  const rangeMessage = `Enter an amount between ${MIN_GRAMS} ${unit} and ${formatNumber(MAX_GRAMS)} ${unit}`;
  const total = `${formatNumber(amount.grams, 2)} ${unit}`;
  return {
    isValid: false,
    message: portion ? `That comes to ${total}. ${rangeMessage}` : rangeMessage,
  };
}

/** Portion counts step through 0.25, 0.5, 1, 2, 3…; grams through multiples of 10. */
export function incrementAmountInput(input: AmountInput): AmountInput {
  const quantity = parseQuantity(input) ?? 0;
  if (!input.portion) {
    const grams = (Math.floor(quantity / GRAMS_STEP) + 1) * GRAMS_STEP;
    return { ...input, quantityText: String(Math.min(grams, MAX_GRAMS)) };
  }
  const count = quantity < 0.5 ? 0.5 : Math.floor(quantity) + 1;
  return { ...input, quantityText: String(Math.min(count, MAX_PORTION_COUNT)) };
}

export function decrementAmountInput(input: AmountInput): AmountInput {
  const quantity = parseQuantity(input) ?? 0;
  if (!input.portion) {
    const grams = (Math.ceil(quantity / GRAMS_STEP) - 1) * GRAMS_STEP;
    return { ...input, quantityText: String(Math.max(grams, MIN_GRAMS)) };
  }
  if (quantity > 1) {
    return { ...input, quantityText: String(Math.ceil(quantity) - 1) };
  }
  return {
    ...input,
    quantityText: String(quantity > 0.5 ? 0.5 : MIN_PORTION_COUNT),
  };
}
