import * as v from 'valibot';

import { FOOD_CATEGORIES, type Food } from '../nutrition';

/**
 * One food as the catalog stores it: a line of tab-separated fields. Terms are
 * computed by the catalog build and `foodJson` is parsed only for a result, so
 * indexing a line costs little more than splitting it.
 */
export interface CatalogRecord {
  /** Empty for a food that cannot be scanned. */
  barcode: string;
  isGeneric: boolean;
  /** 0..1. */
  popularity: number;
  /**
   * Space-separated terms of the name and of each alias, joined by "|". Empty
   * for a product that is found by barcode only.
   */
  nameTerms: string;
  brandTerms: string;
  /** Terms that match with less weight, such as the preparation or the store. */
  keywordTerms: string;
  foodJson: string;
}

const FIELD_SEPARATOR = '\t';

const foodTupleSchema = v.tuple([
  v.string(),
  v.string(),
  v.nullable(v.string()),
  v.nullable(v.string()),
  v.picklist(FOOD_CATEGORIES),
  v.picklist(['g', 'ml']),
  v.tuple([
    v.number(),
    v.number(),
    v.number(),
    v.number(),
    v.nullable(v.number()),
  ]),
  v.array(v.tuple([v.string(), v.number()])),
]);

/** A tuple is less than half the size of the same food as a JSON object. */
export function encodeCatalogFood(food: Food): string {
  const { kcal, proteinG, carbsG, fatG, fibreG } = food.per100g;
  const tuple: v.InferOutput<typeof foodTupleSchema> = [
    food.id,
    food.name,
    food.detail,
    food.brand,
    food.category,
    food.unit,
    [kcal, proteinG, carbsG, fatG, fibreG],
    food.portions.map(({ label, grams }) => [label, grams]),
  ];
  return JSON.stringify(tuple);
}

export function decodeCatalogFood(record: CatalogRecord): Food {
  const [id, name, detail, brand, category, unit, nutrients, portions] =
    v.parse(foodTupleSchema, JSON.parse(record.foodJson));
  const [kcal, proteinG, carbsG, fatG, fibreG] = nutrients;
  return {
    id,
    source: 'local',
    name,
    detail,
    brand,
    barcode: record.barcode === '' ? null : record.barcode,
    category,
    unit,
    per100g: { kcal, proteinG, carbsG, fatG, fibreG },
    portions: portions.map(([label, grams]) => ({ label, grams })),
  };
}

export function encodeCatalogLine(record: CatalogRecord): string {
  return [
    record.barcode,
    record.isGeneric ? '1' : '0',
    record.popularity,
    record.nameTerms,
    record.brandTerms,
    record.keywordTerms,
    record.foodJson,
  ].join(FIELD_SEPARATOR);
}

export function decodeCatalogLine(line: string): CatalogRecord {
  const fields = line.split(FIELD_SEPARATOR);
  return {
    barcode: fields[0] ?? '',
    isGeneric: fields[1] === '1',
    popularity: Number(fields[2]),
    nameTerms: fields[3] ?? '',
    brandTerms: fields[4] ?? '',
    keywordTerms: fields[5] ?? '',
    foodJson: fields[6] ?? '',
  };
}

/** Finds a normalized `barcode` in catalog `lines` without an index. */
export function findCatalogFoodByBarcode(
  lines: readonly string[],
  barcode: string,
): Food | null {
  const prefix = `${barcode}${FIELD_SEPARATOR}`;
  const line = lines.find(candidate => candidate.startsWith(prefix));
  return line === undefined ? null : decodeCatalogFood(decodeCatalogLine(line));
}
