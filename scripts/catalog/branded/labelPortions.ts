import { roundDecimal, type Food, type Portion } from '@sorrel/domain';

import { parseServingSize } from './servingSize';

/** The sizes on a product's label. Quantities are in g or ml. */
export interface LabelSizes {
  servingQuantity: number | null;
  servingText: string;
  packQuantity: number | null;
  packText: string;
}

const MIN_PORTION_G = 1;
const MAX_PORTION_G = 1000;
/** Contributors enter 100 g when they copy the per-100 g column. */
const PLACEHOLDER_SERVING_G = 100;
const MAX_ITEMS_PER_SERVING = 20;
const MAX_SINGLE_PACK_G = 600;
const MAX_SINGLE_PACK_KCAL = 700;
const MAX_UNNAMED_SERVING_G = 700;
const MAX_UNNAMED_SERVING_KCAL = 850;
const MIN_SNACK_FAT_AND_CARBS_G = 20;
const MIN_SNACK_SERVING_G = 4;
const MAX_GRAMS_BY_LABEL = new Map([
  ['teaspoon', 10],
  ['tablespoon', 25],
]);
const FRACTION_NAMES = new Map([
  [2, 'half'],
  [3, 'third of'],
  [4, 'quarter of'],
]);
const CANNED_NAME_PATTERN =
  /\bbean[sz]\b.*\bsauce\b|baked bean|(chopped|plum) tomatoes|cream of .* soup/i;
const MULTIPACK_PATTERN = /(\d+) ?[x×*] ?(\d+(?:\.\d+)?) ?(?:g|ml)\b/i;

function deriveServingPortions({
  servingQuantity: grams,
  servingText,
}: LabelSizes): Portion[] {
  if (grams === null) {
    return [];
  }
  const { count, noun } = parseServingSize(servingText) ?? {
    count: 1,
    noun: 'serving',
  };
  if (count === 1 || count > MAX_ITEMS_PER_SERVING) {
    return grams === PLACEHOLDER_SERVING_G
      ? []
      : [{ label: count === 1 ? noun : 'serving', grams }];
  }
  const fractionName = FRACTION_NAMES.get(roundDecimal(1 / count, 1));
  const article = /^[aeiou]/.test(noun) ? 'an' : 'a';
  return [
    {
      label:
        fractionName === undefined
          ? 'serving'
          : `${fractionName} ${article} ${noun}`,
      grams,
    },
    { label: noun, grams: grams / count },
  ];
}

function derivePackPortions(
  food: Food,
  { packQuantity: grams, packText }: LabelSizes,
): Portion[] {
  const label = food.unit === 'ml' ? 'container' : 'pack';
  const multipack = MULTIPACK_PATTERN.exec(packText);
  if (multipack !== null) {
    return [{ label: `single ${label}`, grams: Number(multipack[2]) }];
  }
  if (grams === null) {
    return [];
  }
  if (grams >= 380 && grams <= 425 && CANNED_NAME_PATTERN.test(food.name)) {
    return [
      { label: 'half a can', grams: grams / 2 },
      { label: 'can', grams },
    ];
  }
  return [{ label, grams }];
}

function calculateKcal(grams: number, food: Food): number {
  return (grams * food.per100g.kcal) / 100;
}

function isPlausiblePortion({ label, grams }: Portion): boolean {
  return (
    grams >= MIN_PORTION_G &&
    grams <= (MAX_GRAMS_BY_LABEL.get(label) ?? MAX_PORTION_G)
  );
}

/** Contributors often enter the whole pack as the serving, or else a single crisp. */
function isMistakenServing({ label, grams }: Portion, food: Food): boolean {
  const isSnack =
    Math.min(food.per100g.fatG, food.per100g.carbsG) >=
    MIN_SNACK_FAT_AND_CARBS_G;
  return (
    label === 'serving' &&
    ((isSnack && grams < MIN_SNACK_SERVING_G) ||
      grams >= MAX_UNNAMED_SERVING_G ||
      calculateKcal(grams, food) > MAX_UNNAMED_SERVING_KCAL)
  );
}

/** The margin allows for a serving that was weighed after cooking. */
function isLargerPortion(pack: Portion, serving: Portion): boolean {
  return pack.label !== serving.label && pack.grams > serving.grams * 1.1;
}

function isSingleServing({ grams }: Portion, food: Food): boolean {
  return (
    grams <= MAX_SINGLE_PACK_G &&
    calculateKcal(grams, food) <= MAX_SINGLE_PACK_KCAL
  );
}

/**
 * The serving, then the pack. The first portion is logged by one tap, so without
 * a serving the pack is offered only if one person could finish it.
 */
export function deriveLabelPortions(food: Food, sizes: LabelSizes): Portion[] {
  const servingPortions = deriveServingPortions(sizes)
    .filter(isPlausiblePortion)
    .filter(serving => !isMistakenServing(serving, food));
  const packPortions = derivePackPortions(food, sizes)
    .filter(isPlausiblePortion)
    .filter(pack => servingPortions.length > 0 || isSingleServing(pack, food))
    .filter(pack =>
      servingPortions.every(serving => isLargerPortion(pack, serving)),
    );
  return [...servingPortions, ...packPortions].map(({ label, grams }) => ({
    label,
    grams: roundDecimal(grams, 1),
  }));
}
