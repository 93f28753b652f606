import { normalizeBarcode, type Food, type Nutrients } from '@sorrel/domain';

import type { BuildReport } from '../BuildReport';
import { parseNumberCell, readCsvRows } from '../csv';
import { cleanText } from './cleanText';
import { deriveLabelPortions } from './labelPortions';
import { findImplausibility } from './plausibility';

const COLUMNS = [
  'code',
  'name',
  'brand',
  'kcal_100g',
  'protein_100g',
  'carbohydrate_100g',
  'fat_100g',
  'fibre_100g',
  'alcohol_100g',
  'serving_quantity',
  'serving_size',
  'pack_quantity',
  'pack_size',
  'is_liquid',
  'scan_count',
] as const;
type ProductRow = Record<(typeof COLUMNS)[number], string>;

export interface Product {
  /** The barcode as Open Food Facts writes it. */
  code: string;
  food: Food;
  worldwideScanCount: number;
}

/** Each shop assigns these itself, so one code can be different products. */
const IN_STORE_BARCODE_PATTERN = /^0?2/;
/** Sold by volume, but UK labels give their nutrients per 100 g. */
const WEIGHED_NAME_PATTERN =
  /ice.?cream|gelato|sorbet|loll(y|ies)|mayo|ketchup/i;
const DRINK_NAME_PATTERN =
  /^(?!.* (in|with) ).*\b(juice|smoothie|milk|drink|cola|lemonade|water|lager|beer|cider|wine)$/i;
const MAX_DRINK_KCAL = 90;
/** The export cuts names at this length, often in the middle of a word. */
const TRUNCATED_NAME_LENGTH = 90;

function parseColumn(row: ProductRow, column: keyof ProductRow): number | null {
  return parseNumberCell(row[column], `${column} of product ${row.code}`);
}

function parseNutrients(
  row: ProductRow,
  isFibreEstimated: boolean,
): Nutrients | null {
  const kcal = parseColumn(row, 'kcal_100g');
  const proteinG = parseColumn(row, 'protein_100g');
  const carbsG = parseColumn(row, 'carbohydrate_100g');
  const fatG = parseColumn(row, 'fat_100g');
  if (kcal === null || proteinG === null || carbsG === null || fatG === null) {
    return null;
  }
  return {
    kcal,
    proteinG,
    carbsG,
    fatG,
    fibreG: isFibreEstimated ? null : parseColumn(row, 'fibre_100g'),
  };
}

function isSoldByVolume(row: ProductRow): boolean {
  return parseColumn(row, 'is_liquid') === 1;
}

/** is_liquid is 0 whenever the pack size is missing, so the serving and name count too. */
function inferUnit(row: ProductRow, kcal: number): Food['unit'] {
  if (WEIGHED_NAME_PATTERN.test(row.name)) {
    return 'g';
  }
  const isDrink = kcal <= MAX_DRINK_KCAL && DRINK_NAME_PATTERN.test(row.name);
  return isSoldByVolume(row) || /\d ?ml\b/i.test(row.serving_size) || isDrink
    ? 'ml'
    : 'g';
}

function convertRow(
  row: ProductRow,
  isFibreEstimated: boolean,
): Product | { dropReason: string } {
  const barcode = normalizeBarcode(row.code);
  if (barcode === null) {
    return { dropReason: 'invalid barcode' };
  }
  const per100g = parseNutrients(row, isFibreEstimated);
  if (per100g === null) {
    return { dropReason: 'missing energy or macronutrient' };
  }
  const name = cleanText(
    row.name.length < TRUNCATED_NAME_LENGTH
      ? row.name
      : row.name.replace(/,? \S*$/, '…'),
  );
  if (!/\p{L}.*\p{L}/u.test(name)) {
    return { dropReason: 'name has fewer than two letters' };
  }
  const food: Food = {
    id: `off-${row.code}`,
    source: 'local',
    name,
    detail: null,
    brand: cleanText(row.brand) || null,
    barcode: IN_STORE_BARCODE_PATTERN.test(barcode) ? null : barcode,
    category: 'packaged',
    unit: inferUnit(row, per100g.kcal),
    per100g,
    portions: [],
  };
  const dropReason = findImplausibility(
    food,
    parseColumn(row, 'alcohol_100g') ?? 0,
  );
  if (dropReason !== null) {
    return { dropReason };
  }
  const isPackInOtherUnit = isSoldByVolume(row) && food.unit === 'g';
  const portions = deriveLabelPortions(food, {
    servingQuantity: parseColumn(row, 'serving_quantity'),
    servingText: row.serving_size,
    packQuantity: isPackInOtherUnit ? null : parseColumn(row, 'pack_quantity'),
    packText: isPackInOtherUnit ? '' : row.pack_size,
  });
  return {
    code: row.code,
    food: { ...food, portions },
    worldwideScanCount: parseColumn(row, 'scan_count') ?? 0,
  };
}

/**
 * Reads the Open Food Facts export. For `codesWithoutLabelFibre` the API had no
 * fibre, so a value in the export is taken to be an estimate from ingredients.
 */
export function readProducts(
  filePath: string,
  codesWithoutLabelFibre: ReadonlySet<string>,
  report: BuildReport,
): Product[] {
  const productsByKey = new Map<string, Product>();
  for (const row of readCsvRows(filePath, COLUMNS)) {
    const isFibreEstimated =
      row.fibre_100g !== '' && codesWithoutLabelFibre.has(row.code);
    const result = convertRow(row, isFibreEstimated);
    if ('dropReason' in result) {
      report.countRow(`product dropped: ${result.dropReason}`);
      continue;
    }
    const key = result.food.barcode ?? result.code;
    if (productsByKey.has(key)) {
      report.countRow('product dropped: repeated barcode');
      continue;
    }
    if (isFibreEstimated) {
      report.countRow(
        'product changed: suspected fibre estimate set to unknown',
      );
    }
    if (result.food.name !== row.name) {
      report.countRow('product changed: name cleaned');
    }
    productsByKey.set(key, result);
  }
  return [...productsByKey.values()];
}
