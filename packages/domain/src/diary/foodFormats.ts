import { getFoodOrigin, type FoodOrigin } from '../catalog';
import type { Food } from '../nutrition';
import {
  capitalizeFirstLetter,
  formatNumber,
  preventLineBreaks,
} from '../text';
import {
  VOLUME_PORTION_LABEL,
  VOLUME_PORTION_ML,
  type FoodAmount,
} from './amounts';

const SOURCE_TEXTS: Record<FoodOrigin, string> = {
  cofid: "Source: McCance and Widdowson's, Public Health England",
  openFoodFacts: 'Source: Open Food Facts',
  custom: 'Added by you, and private to you',
};

/** Matches a label with its own quantity, such as "half a can" or "2 biscuits". */
const QUANTIFIED_LABEL_PATTERN = /^(\d|half |third |quarter )/;
/** Matches a label whose last word is not its noun, such as "third of a pack". */
const PHRASE_LABEL_PATTERN = /[^a-z -]| (of|with|in) /;

function pluralizeNoun(noun: string): string {
  if (/(ch|sh|ss|x|potato|tomato)$/.test(noun)) {
    return `${noun}es`;
  }
  if (/[^aeiou]y$/.test(noun)) {
    return `${noun.slice(0, -1)}ies`;
  }
  if (/(half|leaf|loaf)$/.test(noun)) {
    return `${noun.slice(0, -1)}ves`;
  }
  return noun.endsWith('s') ? noun : `${noun}s`;
}

function formatPortionCount(count: number, label: string): string {
  if (label === VOLUME_PORTION_LABEL) {
    return formatGrams(count * VOLUME_PORTION_ML, 'ml');
  }
  const countText = formatNumber(count, 2);
  if (QUANTIFIED_LABEL_PATTERN.test(label)) {
    return count === 1
      ? capitalizeFirstLetter(label)
      : `${countText} × ${label}`;
  }
  if (count <= 1) {
    return `${countText} ${label}`;
  }
  return PHRASE_LABEL_PATTERN.test(label)
    ? `${countText} × ${label}`
    : `${countText} ${pluralizeNoun(label)}`;
}

/** "53 g" or "250 ml" */
export function formatGrams(grams: number, unit: Food['unit'] = 'g'): string {
  return `${formatNumber(grams, 1)} ${unit}`;
}

/** "1,184 kcal" */
export function formatKcal(kcal: number): string {
  return `${formatNumber(kcal)} kcal`;
}

/** "53 g" or "2 slices" */
export function formatShortAmount(
  amount: FoodAmount,
  unit: Food['unit'],
): string {
  return amount.portionLabel === null
    ? formatGrams(amount.grams, unit)
    : formatPortionCount(amount.quantity, amount.portionLabel);
}

/** For a narrow column: "3 tbsp", and the weight of a serving, whose name says nothing of its size. */
export function formatCompactAmount(
  amount: FoodAmount,
  unit: Food['unit'],
): string {
  if (amount.portionLabel === 'serving') {
    return formatGrams(amount.grams, unit);
  }
  return formatShortAmount(amount, unit)
    .replace(/tablespoons?/, 'tbsp')
    .replace(/teaspoons?/, 'tsp');
}

/** "53 g" or "2 slices (72 g)" */
export function formatAmount(amount: FoodAmount, unit: Food['unit']): string {
  const shortAmount = formatShortAmount(amount, unit);
  return amount.portionLabel === null
    ? shortAmount
    : `${shortAmount} (${formatGrams(amount.grams, unit)})`;
}

/** "Heinz · 81 kcal per 100 g". A brand that is also the name is left out. */
export function formatFoodSummary(food: Food): string {
  const energy = `${formatKcal(food.per100g.kcal)} per 100 ${food.unit}`;
  const brand =
    food.brand?.toLowerCase() === food.name.toLowerCase() ? null : food.brand;
  return [brand, food.detail, preventLineBreaks(energy)]
    .filter(Boolean)
    .join(' · ');
}

export function formatFoodSource(food: Food): string {
  return SOURCE_TEXTS[getFoodOrigin(food.id)];
}
