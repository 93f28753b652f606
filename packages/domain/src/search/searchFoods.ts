import { decodeCatalogFood } from '../catalog';
import type { Food } from '../nutrition';
import type { FoodIndex } from './FoodIndex';
import { interpretQuery } from './interpretQuery';
import { searchOwnFoods, type OwnFoodIndex } from './ownFoods';
import { rankRecords } from './rankRecords';

export interface FoodGroup {
  /** "more" holds the server's results that no earlier group has. */
  kind: 'own' | 'generic' | 'branded' | 'more';
  foods: Food[];
}

const GROUP_LIMITS = { own: 6, generic: 8, branded: 12 };
const SERVER_RESULT_LIMIT = 50;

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
  const records = rankRecords(catalogIndex, interpretations);
  const genericFoods = records
    .filter(record => record.isGeneric)
    .slice(0, GROUP_LIMITS.generic)
    .map(decodeCatalogFood);
  const brandedFoods = records
    .filter(record => !record.isGeneric)
    .slice(0, GROUP_LIMITS.branded)
    .map(decodeCatalogFood);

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
    records[0]?.isGeneric ? [own, generic, branded] : [own, branded, generic],
  );
}

/** The server's results from the whole catalog, most relevant first. */
export function searchCatalog(index: FoodIndex, text: string): Food[] {
  return rankRecords(index, interpretQuery(index, text))
    .slice(0, SERVER_RESULT_LIMIT)
    .map(decodeCatalogFood);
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
