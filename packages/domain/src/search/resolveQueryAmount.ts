import {
  createGramsAmount,
  createPortionAmount,
  type FoodAmount,
} from '../diary';
import type { Food, Portion } from '../nutrition';
import { roundDecimal } from '../text';
import type { QueryAmount } from './readLeadingAmount';

/** In "10 grapes" the count is of grapes, not of these. */
const BULK_LABEL_PATTERN = /\b(handful|serving)$/;
const PARTIAL_LABEL_PATTERN = /^(half|third of|quarter of) an? /;
const CONTAINER_WORDS = [
  'bag',
  'bar',
  'bottle',
  'can',
  'pack',
  'pot',
  'sachet',
  'tub',
];
const UNNAMED_CONTAINER_PATTERN = /\b(pack|bag|container)$/;

function hasWords({ label }: Portion, words: string[]): boolean {
  const labelWords = label.split(' ');
  return words.every(word => labelWords.includes(word));
}

function findItemPortion(
  portions: Portion[],
  count: number,
): Portion | undefined {
  // A pack that is not the default portion holds several items.
  const items = portions.filter(
    ({ label }, index) =>
      !BULK_LABEL_PATTERN.test(label) &&
      (label !== 'pack' || index === 0 || count < 1),
  );
  // "Half a pizza" is not half of a slice, and "2 rice" is not two spoonfuls.
  const partPattern = count < 1 ? /(slice|spoon|cup)$/ : /(spoon|^cup)$/;
  const wholeItem = items.find(({ label }) => !partPattern.test(label));
  return wholeItem ?? (count === 1 ? portions[0] : undefined);
}

function findNamedPortion(
  portions: Portion[],
  portionWords: string[],
): Portion | undefined {
  const namedPortion = portions.find(portion =>
    hasWords(portion, portionWords),
  );
  if (namedPortion !== undefined) {
    return namedPortion;
  }
  const phrase = portionWords.join(' ');
  if (phrase === 'piece' || phrase === 'medium') {
    return findItemPortion(portions, 1);
  }
  return CONTAINER_WORDS.includes(phrase)
    ? portions.find(({ label }) => UNNAMED_CONTAINER_PATTERN.test(label))
    : undefined;
}

function findPortion(
  food: Food,
  count: number,
  portionWords: string[],
): Portion | undefined {
  if (portionWords.join(' ') === 'serving') {
    return (
      food.portions.find(({ label }) => label === 'serving') ?? food.portions[0]
    );
  }
  const wholePortions = food.portions.filter(
    ({ label }) => !PARTIAL_LABEL_PATTERN.test(label),
  );
  return portionWords.length === 0
    ? findItemPortion(wholePortions, count)
    : findNamedPortion(wholePortions, portionWords);
}

/**
 * Applies a typed `amount` to `food`. Returns null, rather than a guess, if the
 * food has no such portion. The result is not checked against the entry limits.
 */
export function resolveQueryAmount(
  amount: QueryAmount,
  food: Food,
): FoodAmount | null {
  if (amount.kind === 'weight') {
    return createGramsAmount(amount.grams);
  }
  const portion = findPortion(food, amount.count, amount.portionWords);
  if (portion === undefined) {
    return null;
  }
  return createPortionAmount(portion, roundDecimal(amount.count, 2));
}
