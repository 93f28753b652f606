import {
  createGramsAmount,
  createPortionAmount,
  isAmountInRange,
  VOLUME_PORTION_LABEL,
  VOLUME_PORTION_ML,
  type FoodAmount,
} from '../diary';
import type { Food, Portion } from '../nutrition';
import { roundDecimal } from '../text';
import type { QueryAmount } from './readLeadingAmount';

/** In "10 grapes" the count is of grapes, not of these. */
const BULK_LABEL_PATTERN = /\b(handful|serving|ml)$/;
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
const SIZE_WORDS = ['small', 'medium', 'large', 'single', 'double'];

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
  if (portionWords.includes('cup')) {
    return findNamedPortion(
      portions,
      portionWords.map(word => (word === 'cup' ? 'mug' : word)),
    );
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

/** Without a known density, a millilitre counts as a gram. */
function resolveVolume(millilitres: number, food: Food): FoodAmount {
  const portion = food.portions.find(
    ({ label }) => label === VOLUME_PORTION_LABEL,
  );
  if (portion === undefined) {
    return createGramsAmount(millilitres);
  }
  const amount = createPortionAmount(
    portion,
    roundDecimal(millilitres / VOLUME_PORTION_ML, 2),
  );
  return isAmountInRange(amount)
    ? amount
    : createGramsAmount(roundDecimal(amount.grams, 1));
}

/** One portion of the size that `searchText` starts with, as in "large banana". */
export function resolveSizeWord(
  searchText: string,
  food: Food,
): FoodAmount | null {
  const [firstWord = ''] = searchText.split(' ');
  const portion = SIZE_WORDS.includes(firstWord)
    ? food.portions.find(({ label }) => label.startsWith(`${firstWord} `))
    : undefined;
  return portion === undefined ? null : createPortionAmount(portion, 1);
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
    return amount.unit === 'ml'
      ? resolveVolume(amount.grams, food)
      : createGramsAmount(amount.grams);
  }
  const portion = findPortion(food, amount.count, amount.portionWords);
  if (portion === undefined) {
    return null;
  }
  return createPortionAmount(portion, roundDecimal(amount.count, 2));
}
