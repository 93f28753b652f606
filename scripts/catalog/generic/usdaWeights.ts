import { parseNumberCell, readCsvRows } from '../csv';

/** Grams by the key from `getUsdaKey`. */
export type UsdaWeights = Map<string, number>;

/** The key includes `description`, so a mistyped `foodId` cannot select another food. */
export function getUsdaKey(
  foodId: string,
  description: string,
  measure: string,
): string {
  return [foodId, description, measure].join('|');
}

/** The weight of one unit of each measure: the row for 0.5 cup gives a whole cup. */
export function readSrLegacyWeights(filePath: string): UsdaWeights {
  const weights: UsdaWeights = new Map();
  for (const row of readCsvRows(filePath, [
    'fdc_id',
    'description',
    'amount',
    'modifier',
    'gram_weight',
  ])) {
    const unitCount = parseNumberCell(
      row.amount,
      `amount of USDA food ${row.fdc_id}`,
    );
    const grams = parseNumberCell(
      row.gram_weight,
      `gram_weight of USDA food ${row.fdc_id}`,
    );
    if (grams !== null && unitCount !== null && unitCount > 0) {
      weights.set(
        getUsdaKey(row.fdc_id, row.description, row.modifier),
        grams / unitCount,
      );
    }
  }
  return weights;
}

export function readFnddsWeights(filePath: string): UsdaWeights {
  const weights: UsdaWeights = new Map();
  for (const row of readCsvRows(filePath, [
    'Food code',
    'Main food description',
    'Portion description',
    'Portion weight (g)',
  ])) {
    const grams = parseNumberCell(
      row['Portion weight (g)'],
      `weight of FNDDS food ${row['Food code']}`,
    );
    if (grams !== null) {
      weights.set(
        getUsdaKey(
          row['Food code'],
          row['Main food description'],
          row['Portion description'],
        ),
        grams,
      );
    }
  }
  return weights;
}
