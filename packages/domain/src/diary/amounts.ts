import type { Food, Portion } from '../nutrition';
import type { FoodEntry } from '../records';
import { roundDecimal } from '../text';

export const MIN_GRAMS = 1;
export const MAX_GRAMS = 5000;
export const MIN_PORTION_COUNT = 0.25;
export const MAX_PORTION_COUNT = 50;

/** The portion that gives the density of a drink whose nutrients are per 100 g. */
export const VOLUME_PORTION_ML = 100;
export const VOLUME_PORTION_LABEL = `${VOLUME_PORTION_ML} ml`;

const DEFAULT_GRAMS = 100;

/** The fields of a FoodEntry that say how much was eaten. */
export type FoodAmount = Pick<
  FoodEntry,
  'quantityType' | 'quantity' | 'portionLabel' | 'grams'
>;

export interface MeasuredFood {
  food: Food;
  amount: FoodAmount;
}

export function createGramsAmount(grams: number): FoodAmount {
  return { quantityType: 'grams', quantity: grams, portionLabel: null, grams };
}

export function createPortionAmount(
  portion: Portion,
  count: number,
): FoodAmount {
  return {
    quantityType: 'portion',
    quantity: count,
    portionLabel: portion.label,
    grams: roundDecimal(count * portion.grams, 2),
  };
}

export function isAmountInRange({
  quantityType,
  quantity,
  grams,
}: FoodAmount): boolean {
  const isCountInRange =
    quantityType === 'grams' ||
    (quantity >= MIN_PORTION_COUNT && quantity <= MAX_PORTION_COUNT);
  return isCountInRange && grams >= MIN_GRAMS && grams <= MAX_GRAMS;
}

/** One of the first portion that is within the limits, or else 100 g. */
export function getDefaultAmount(food: Food): FoodAmount {
  const portionAmounts = food.portions.map(portion =>
    createPortionAmount(portion, 1),
  );
  return (
    portionAmounts.find(isAmountInRange) ?? createGramsAmount(DEFAULT_GRAMS)
  );
}
