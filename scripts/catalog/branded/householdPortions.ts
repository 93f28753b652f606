import {
  extractTerms,
  type CatalogEntry,
  type Food,
  type Portion,
} from '@sorrel/domain';

/** Keeps dry rice from taking the portions of boiled rice. */
const MAX_ENERGY_DIFFERENCE_RATIO = 0.25;
const MAX_SINGLE_PACK_RATIO = 1.8;
/** The size of an item varies by brand. These measures do not. */
const MEASURE_LABEL_PATTERN =
  /(spoon|glass|splash|handful|bowl|scoop|serving|(medium|thick|thin) slice)$/;
const SPOON_LABEL_PATTERN = /spoon$/;
const MILLILITRES_BY_LABEL = new Map([
  ['teaspoon', 5],
  ['tablespoon', 15],
  ['splash', 30],
  ['small glass', 150],
  ['glass', 200],
]);

function groupFoodsByName(genericEntries: CatalogEntry[]): Map<string, Food[]> {
  const foodsByName = new Map<string, Food[]>();
  const entries = genericEntries
    .filter(({ food }) => food.portions.length > 0 && food.category !== 'dish')
    .sort((first, second) => second.popularity - first.popularity);
  for (const { food, aliases } of entries) {
    for (const name of [food.name, ...aliases]) {
      const key = extractTerms(name).join(' ');
      foodsByName.set(key, [...(foodsByName.get(key) ?? []), food]);
    }
  }
  return foodsByName;
}

/** A generic food of similar energy whose name ends the product's name. */
function findGenericFood(
  product: Food,
  foodsByName: Map<string, Food[]>,
): Food | null {
  const [mainName = ''] = product.name.split(/ (?:in|with) /i);
  const terms = extractTerms(mainName);
  const candidates = terms.flatMap(
    (_, index) => foodsByName.get(terms.slice(index).join(' ')) ?? [],
  );
  const hasSimilarEnergy = ({ per100g }: Food): boolean =>
    Math.abs(per100g.kcal - product.per100g.kcal) <=
    per100g.kcal * MAX_ENERGY_DIFFERENCE_RATIO;
  return candidates.find(hasSimilarEnergy) ?? null;
}

function convertPortions(genericFood: Food, unit: Food['unit']): Portion[] {
  if (genericFood.unit === unit || unit === 'g') {
    return genericFood.portions;
  }
  return genericFood.portions.flatMap(({ label }) => {
    const millilitres = MILLILITRES_BY_LABEL.get(label);
    return millilitres === undefined ? [] : [{ label, grams: millilitres }];
  });
}

/** Whether the label gives nothing better than a pack of several servings. */
function isServingMissing(product: Food, genericFood: Food): boolean {
  const maxServingGrams =
    (genericFood.portions[0]?.grams ?? 0) * MAX_SINGLE_PACK_RATIO;
  return product.portions.every(
    ({ label, grams }) => label === 'pack' && grams > maxServingGrams,
  );
}

function mergePortions(product: Food, genericFood: Food): Portion[] {
  const genericPortions = convertPortions(genericFood, product.unit).filter(
    ({ label }) => !product.portions.some(portion => portion.label === label),
  );
  if (isServingMissing(product, genericFood)) {
    return [
      ...genericPortions.filter(({ label }) =>
        MEASURE_LABEL_PATTERN.test(label),
      ),
      ...product.portions,
    ];
  }
  return [
    ...product.portions,
    ...genericPortions.filter(({ label }) => SPOON_LABEL_PATTERN.test(label)),
  ];
}

/**
 * Gives each product the spoon measures of the matching generic food, and its
 * other household measures too if the product's label has no serving.
 */
export function addHouseholdPortions(
  productEntries: CatalogEntry[],
  genericEntries: CatalogEntry[],
): CatalogEntry[] {
  const foodsByName = groupFoodsByName(genericEntries);
  return productEntries.map(entry => {
    const { food } = entry;
    const genericFood = findGenericFood(food, foodsByName);
    return genericFood === null
      ? entry
      : {
          ...entry,
          food: { ...food, portions: mergePortions(food, genericFood) },
        };
  });
}
