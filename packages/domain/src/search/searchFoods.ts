import { decodeCatalogFood } from '../catalog';
import type { Food } from '../nutrition';
import { listFallbackQueries } from './fallbackQueries';
import type { FoodIndex } from './FoodIndex';
import { interpretQuery } from './interpretQuery';
import { findMealPartFoods } from './mealParts';
import { searchOwnFoods, type OwnFoodIndex } from './ownFoods';
import { rankRecords, type ScoredRecord } from './rankRecords';

export interface FoodGroup {
  /** "more" holds the server's results that no earlier group has. */
  kind: 'own' | 'generic' | 'branded' | 'more';
  foods: Food[];
}

const GROUP_LIMITS = { own: 6, generic: 6, branded: 12 };
const SERVER_RESULT_LIMIT = 50;
/** A food this far below its group's best would only push the next group down. */
const MAX_SCORE_GAPS = { generic: 4, branded: 5 };
const RESULTS_PER_FALLBACK = 3;

function decodeFoods(results: ScoredRecord[], limit: number): Food[] {
  return results.slice(0, limit).map(({ record }) => decodeCatalogFood(record));
}

function selectBestFoods(
  results: ScoredRecord[],
  kind: 'generic' | 'branded',
): Food[] {
  const minScore = (results[0]?.score ?? 0) - MAX_SCORE_GAPS[kind];
  return decodeFoods(
    results.filter(({ score }) => score >= minScore),
    GROUP_LIMITS[kind],
  );
}

function removeEmptyGroups(groups: FoodGroup[]): FoodGroup[] {
  return groups.filter(group => group.foods.length > 0);
}

function excludeFoods(foods: readonly Food[], excludedFoods: Food[]): Food[] {
  const excludedIds = new Set(excludedFoods.map(food => food.id));
  return foods.filter(food => !excludedIds.has(food.id));
}

/**
 * The phone's results: the patient's own foods, then generic and branded foods,
 * led by the group with the most relevant food. Empty groups are omitted.
 */
export function searchLocalFoods(
  catalogIndex: FoodIndex,
  ownIndex: OwnFoodIndex,
  text: string,
): FoodGroup[] {
  const interpretations = interpretQuery(catalogIndex, text);
  const results = rankRecords(catalogIndex, interpretations);
  const partFoods = findMealPartFoods(catalogIndex, text, results);
  const isMeal = partFoods.length > 0;
  const genericFoods = isMeal
    ? partFoods
    : selectBestFoods(
        results.filter(({ record }) => record.isGeneric),
        'generic',
      );
  const brandedFoods = selectBestFoods(
    results.filter(({ record }) => !record.isGeneric),
    'branded',
  );

  // Only the catalog has aliases, so it finds some own foods that ownIndex misses.
  const ownCatalogFoods = [...genericFoods, ...brandedFoods].flatMap(
    food => ownIndex.foodsById.get(food.id) ?? [],
  );
  const ownFoods = [
    ...new Set([
      ...searchOwnFoods(ownIndex, text, interpretations),
      ...ownCatalogFoods,
    ]),
  ].slice(0, GROUP_LIMITS.own);

  const own: FoodGroup = { kind: 'own', foods: ownFoods };
  const generic: FoodGroup = {
    kind: 'generic',
    foods: excludeFoods(genericFoods, ownFoods),
  };
  const branded: FoodGroup = {
    kind: 'branded',
    foods: excludeFoods(brandedFoods, ownFoods),
  };
  return removeEmptyGroups(
    isMeal || results[0]?.record.isGeneric
      ? [own, generic, branded]
      : [own, branded, generic],
  );
}

function findFoods(index: FoodIndex, text: string, limit: number): Food[] {
  return decodeFoods(rankRecords(index, interpretQuery(index, text)), limit);
}

/**
 * The server's results, most relevant first. Only the server can tell that the
 * whole catalog has little for `text`, so only it adds fallback results.
 */
export function searchCatalog(index: FoodIndex, text: string): Food[] {
  const foods = findFoods(index, text, SERVER_RESULT_LIMIT);
  for (const fallbackText of listFallbackQueries(text, foods.length)) {
    foods.push(
      ...excludeFoods(
        findFoods(index, fallbackText, RESULTS_PER_FALLBACK),
        foods,
      ),
    );
  }
  return foods;
}

/** Adds `serverFoods` as a last group, so that no row on screen moves. */
export function appendServerFoods(
  localGroups: FoodGroup[],
  serverFoods: readonly Food[],
): FoodGroup[] {
  const localFoods = localGroups.flatMap(group => group.foods);
  return removeEmptyGroups([
    ...localGroups,
    { kind: 'more', foods: excludeFoods(serverFoods, localFoods) },
  ]);
}
