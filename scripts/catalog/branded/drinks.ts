import type { Food, Portion } from '@sorrel/domain';

interface DrinkKind {
  /** Matches the brand and name together. */
  pattern: RegExp;
  /** The usual UK sizes, in ml. The first is the default. */
  portions: Portion[];
}

const DRINK_KINDS: DrinkKind[] = [
  {
    pattern:
      /\b(cola|coke|pepsi|lemonade|orangeade|fanta|sprite|7 ?up|dr\.? pepper|irn.?bru|tango|ginger (beer|ale)|root beer|cream soda)\b/i,
    portions: [
      { label: 'can', grams: 330 },
      { label: 'glass', grams: 250 },
      { label: 'bottle', grams: 500 },
    ],
  },
  {
    pattern:
      /\b(lager|beer|ale|ipa|stout|pilsner|cider|guinness|stella artois|peroni|heineken|budweiser|carling|moretti|strongbow)\b/i,
    portions: [
      { label: 'pint', grams: 568 },
      { label: 'half a pint', grams: 284 },
      { label: 'can', grams: 440 },
      { label: 'bottle', grams: 330 },
    ],
  },
];
const NOT_A_DRINK_PATTERN =
  /vinegar|syrup|concentrate|cordial|squash|jelly|loll|\bice\b|\bpops?\b|drops/i;
const MAX_KCAL = 75;
const MAX_PROTEIN_AND_FAT_G = 1.5;
const UNNAMED_LABEL_PATTERN = /(serving|container)$/;

function findDrinkKind({ name, brand, per100g }: Food): DrinkKind | null {
  const text = `${brand ?? ''} ${name}`;
  if (
    per100g.kcal > MAX_KCAL ||
    per100g.proteinG + per100g.fatG > MAX_PROTEIN_AND_FAT_G ||
    NOT_A_DRINK_PATTERN.test(text)
  ) {
    return null;
  }
  return DRINK_KINDS.find(({ pattern }) => pattern.test(text)) ?? null;
}

/** Calls an unnamed 330 ml serving a can. */
function namePortion(portion: Portion, usualPortions: Portion[]): Portion {
  const usualPortion = usualPortions.find(
    ({ grams }) => grams === portion.grams,
  );
  return usualPortion && UNNAMED_LABEL_PATTERN.test(portion.label)
    ? usualPortion
    : portion;
}

/**
 * Measures a fizzy drink or beer in ml, and lists the usual sizes after those on
 * its label. Search shows one size of each product, so that one needs them all.
 */
export function addDrinkSizes(food: Food): Food {
  const kind = findDrinkKind(food);
  if (kind === null) {
    return food;
  }
  const portions = [
    ...food.portions.map(portion => namePortion(portion, kind.portions)),
    ...kind.portions,
  ];
  return {
    ...food,
    unit: 'ml',
    portions: portions.filter(
      ({ label }, index) =>
        portions.findIndex(portion => portion.label === label) === index,
    ),
  };
}
