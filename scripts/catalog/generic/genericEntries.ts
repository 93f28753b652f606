import { roundDecimal, type CatalogEntry, type Portion } from '@sorrel/domain';

import { readCsvRows } from '../csv';
import type { CofidFood } from './readCofidFoods';

const COLUMNS = [
  'code',
  'frequency',
  'name',
  'detail',
  'aliases',
  'portion_set',
] as const;
type LabelRow = Record<(typeof COLUMNS)[number], string> & { rowIndex: number };

const POPULARITY_BY_FREQUENCY = new Map([
  ['3', 1],
  ['2', 0.85],
  ['1', 0.65],
]);
/** Breaks ties between equally frequent foods in favour of the earlier row. */
const POPULARITY_PER_ROW = 0.00001;
const UNLABELLED_POPULARITY = 0.35;
const POPULARITY_PER_QUALIFIER = 0.02;
const COOKED_PATTERN =
  /baked|barbecued|boiled|braised|casseroled|fried|grilled|microwaved|poached|roasted|steamed|stewed/;
/** Parts and weighing methods that people rarely log. */
const RARELY_LOGGED_PATTERN =
  /weighed|, (fat|skin|rind)( only)?(,|$)|, human|undiluted/;

function createUnlabelledEntry({ food, sourceName }: CofidFood): CatalogEntry {
  const qualifierCount = sourceName.split(',').length - 1;
  const popularity = RARELY_LOGGED_PATTERN.test(sourceName)
    ? 0
    : UNLABELLED_POPULARITY - qualifierCount * POPULARITY_PER_QUALIFIER;
  return {
    food,
    popularity: roundDecimal(popularity, 2),
    aliases: [],
    keywords: getKeywords(sourceName),
  };
}

/** A food "boiled in unsalted water" is not a result for "water". */
function getKeywords(sourceName: string): string {
  const keywords = sourceName.replace(
    / in unsalted water|^Eggs, chicken|flesh only|average/g,
    '',
  );
  return COOKED_PATTERN.test(sourceName) ? `${keywords} cooked` : keywords;
}

function createLabelledEntry(
  { food, sourceName }: CofidFood,
  row: LabelRow,
  portionSets: Map<string, Portion[]>,
): CatalogEntry {
  const popularity = POPULARITY_BY_FREQUENCY.get(row.frequency);
  if (popularity === undefined) {
    throw new Error(
      `frequency of food ${row.code} must be 1, 2 or 3, got "${row.frequency}"`,
    );
  }
  const portions =
    row.portion_set === '' ? [] : portionSets.get(row.portion_set);
  if (portions === undefined) {
    throw new Error(
      `food ${row.code} has unknown portion_set "${row.portion_set}"`,
    );
  }
  const namedFood =
    row.name === ''
      ? food
      : { ...food, name: row.name, detail: row.detail || null };
  return {
    food: { ...namedFood, portions },
    popularity: roundDecimal(popularity - row.rowIndex * POPULARITY_PER_ROW, 5),
    aliases: row.aliases === '' ? [] : row.aliases.split(';'),
    keywords: getKeywords(sourceName),
  };
}

/** Applies the names, aliases, frequencies and portions in `labelsPath` to `cofidFoods`. */
export function createGenericEntries(
  cofidFoods: CofidFood[],
  labelsPath: string,
  portionSets: Map<string, Portion[]>,
): CatalogEntry[] {
  const foodIds = new Set(cofidFoods.map(({ food }) => food.id));
  const rowsByFoodId = new Map<string, LabelRow>();
  readCsvRows(labelsPath, COLUMNS).forEach((row, rowIndex) => {
    const foodId = `cofid-${row.code}`;
    if (!foodIds.has(foodId) || rowsByFoodId.has(foodId)) {
      throw new Error(
        `${labelsPath}: code "${row.code}" is repeated or is not a usable CoFID food`,
      );
    }
    rowsByFoodId.set(foodId, { ...row, rowIndex });
  });
  return cofidFoods.map(cofidFood => {
    const row = rowsByFoodId.get(cofidFood.food.id);
    return row === undefined
      ? createUnlabelledEntry(cofidFood)
      : createLabelledEntry(cofidFood, row, portionSets);
  });
}
