import { extractTerms, type CatalogEntry, type Food } from '@sorrel/domain';

const MAX_ENERGY_DIFFERENCE_RATIO = 0.1;
const MIN_SERVINGS_PER_SHARED_PACK = 2.5;
const PACK_LABEL_PATTERN = /^(pack|container)$/;

interface LabelledServing {
  food: Food;
  nameTerms: string[];
  grams: number;
}

function extractNameTerms({ name, brand }: Food): string[] {
  const brandTerms = extractTerms(brand ?? '');
  return extractTerms(name).filter(term => !brandTerms.includes(term));
}

function groupServingsByBrand(foods: Food[]): Map<string, LabelledServing[]> {
  const servingsByBrand = new Map<string, LabelledServing[]>();
  for (const food of foods) {
    const serving = food.portions.find(({ label }) => label === 'serving');
    if (food.brand !== null && serving !== undefined) {
      const servings = servingsByBrand.get(food.brand) ?? [];
      servings.push({
        food,
        nameTerms: extractNameTerms(food),
        grams: serving.grams,
      });
      servingsByBrand.set(food.brand, servings);
    }
  }
  return servingsByBrand;
}

/** The median serving of the products that have every word of `food`'s name and a similar energy. */
function findMedianServingGrams(
  food: Food,
  brandServings: LabelledServing[],
): number | null {
  const { kcal } = food.per100g;
  const nameTerms = extractNameTerms(food);
  const weights = brandServings
    .filter(
      serving =>
        serving.food.unit === food.unit &&
        Math.abs(serving.food.per100g.kcal - kcal) <=
          kcal * MAX_ENERGY_DIFFERENCE_RATIO &&
        nameTerms.every(term => serving.nameTerms.includes(term)),
    )
    .map(serving => serving.grams)
    .sort((first, second) => first - second);
  return weights[Math.floor((weights.length - 1) / 2)] ?? null;
}

function imputeServing(food: Food, brandServings: LabelledServing[]): Food {
  if (!food.portions.every(({ label }) => PACK_LABEL_PATTERN.test(label))) {
    return food;
  }
  const grams = findMedianServingGrams(food, brandServings);
  if (
    grams === null ||
    food.portions.some(
      pack => pack.grams < grams * MIN_SERVINGS_PER_SHARED_PACK,
    )
  ) {
    return food;
  }
  return { ...food, portions: [{ label: 'serving', grams }, ...food.portions] };
}

/**
 * Gives a product without a serving the one printed on its other packs, so that
 * one tap does not log a whole tub.
 */
export function addImputedServings(entries: CatalogEntry[]): CatalogEntry[] {
  const servingsByBrand = groupServingsByBrand(entries.map(({ food }) => food));
  return entries.map(entry => ({
    ...entry,
    food: imputeServing(
      entry.food,
      servingsByBrand.get(entry.food.brand ?? '') ?? [],
    ),
  }));
}
