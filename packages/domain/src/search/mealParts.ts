import { decodeCatalogFood } from '../catalog';
import type { Food } from '../nutrition';
import type { FoodIndex } from './FoodIndex';
import { interpretQuery } from './interpretQuery';
import { rankRecords, type ScoredRecord } from './rankRecords';

const MAX_PART_COUNT = 4;
const CONJUNCTION_PATTERN = / (?:and|n|with|on|&|\+) /;
const EXCLUSION_PATTERN = / (?:no|without) .*/;
/** "Ham and cheese sandwich" is one food: both parts describe the last word. */
const SHARED_NOUN_PATTERN = / (?:and|n|&) \S+ \S+$/;
/** About the lowest score of a well-known food whose whole name is the query. */
const MIN_WHOLE_NAME_SCORE = 10.5;

/** The foods that `text` names: "beans" and "toast" for "beans on toast no butter". */
export function splitMealParts(text: string): string[] {
  return text
    .replace(EXCLUSION_PATTERN, '')
    .split(CONJUNCTION_PATTERN, MAX_PART_COUNT);
}

function isWholeDish({ record, score }: ScoredRecord): boolean {
  return record.isGeneric || score >= MIN_WHOLE_NAME_SCORE;
}

/**
 * The best generic food for each part of a meal such as "sausage and mash". Empty
 * if `wholeResults` has the dish itself, or if a part is not a generic food.
 */
export function findMealPartFoods(
  index: FoodIndex,
  text: string,
  wholeResults: ScoredRecord[],
): Food[] {
  const parts = splitMealParts(text);
  if (
    parts[0] === text ||
    SHARED_NOUN_PATTERN.test(text) ||
    wholeResults.some(isWholeDish)
  ) {
    return [];
  }
  const partResults = parts
    .flatMap(part => rankRecords(index, interpretQuery(index, part))[0] ?? [])
    .filter(({ record }) => record.isGeneric);
  const records = new Set(partResults.map(({ record }) => record));
  return records.size === parts.length
    ? Array.from(records, decodeCatalogFood)
    : [];
}
