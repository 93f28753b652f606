import type { CatalogRecord } from '../catalog';
import type { Food } from '../nutrition';
import { createCatalogRecord } from './createCatalogRecord';
import { buildFoodIndex, type FoodIndex } from './FoodIndex';
import { interpretQuery, type Interpretation } from './interpretQuery';
import { rankRecords } from './rankRecords';

/** A patient's custom, favourite and recent foods, prepared for searching. */
export interface OwnFoodIndex {
  index: FoodIndex;
  foodsById: ReadonlyMap<string, Food>;
  foodsByRecord: ReadonlyMap<CatalogRecord, Food>;
}

/** Earlier elements of `foods` win ties, and a repeated id is ignored. */
export function buildOwnFoodIndex(foods: readonly Food[]): OwnFoodIndex {
  const foodsById = new Map<string, Food>();
  const foodsByRecord = new Map<CatalogRecord, Food>();
  for (const food of foods) {
    if (!foodsById.has(food.id)) {
      foodsById.set(food.id, food);
      foodsByRecord.set(
        createCatalogRecord({ food, popularity: 0, aliases: [], keywords: '' }),
        food,
      );
    }
  }
  return {
    index: buildFoodIndex([...foodsByRecord.keys()]),
    foodsById,
    foodsByRecord,
  };
}

/** Own foods rank above all others, which "Tea, with milk" should not for "milk". */
function matchesNameOrBrand(
  record: CatalogRecord,
  interpretations: Interpretation[],
): boolean {
  const terms = `${record.nameTerms} ${record.brandTerms}`.split(' ');
  const words = interpretations.flatMap(interpretation => interpretation.words);
  return terms.some(term => words.some(word => word.has(term)));
}

/**
 * Spelling corrections come only from `catalogInterpretations`: against a
 * patient's few foods, "beer" would look like a misspelling of "beef".
 */
export function searchOwnFoods(
  { index, foodsByRecord }: OwnFoodIndex,
  text: string,
  catalogInterpretations: Interpretation[],
): Food[] {
  const interpretations = [
    ...interpretQuery(index, text, { correctsSpelling: false }),
    ...catalogInterpretations,
  ].filter(({ omittedWordCount }) => omittedWordCount === 0);
  return rankRecords(index, interpretations)
    .filter(({ record }) => matchesNameOrBrand(record, interpretations))
    .flatMap(({ record }) => foodsByRecord.get(record) ?? []);
}
