import type { Food, Nutrients } from '@sorrel/domain';

import type { BuildReport } from '../BuildReport';
import { parseNumberCell, readCsvRows } from '../csv';
import { collapseWhitespace } from '../text';
import { getCategory } from './categories';
import { deriveDisplayName } from './displayName';

const COLUMNS = [
  'Food Code',
  'Food Name',
  'Group',
  'KCALS',
  'PROT',
  'CHO',
  'FAT',
  'AOACFIB',
  'ENGFIB',
] as const;
type CofidRow = Record<(typeof COLUMNS)[number], string>;

export interface CofidFood {
  food: Food;
  sourceName: string;
}

/** CoFID writes "Tr" for a trace and "N" for an unknown amount. */
function parseNutrient(row: CofidRow, column: keyof CofidRow): number | null {
  switch (row[column].toLowerCase()) {
    case 'tr':
      return 0;
    case 'n':
      return null;
    default:
      return parseNumberCell(
        row[column],
        `${column} of CoFID food ${row['Food Code']}`,
      );
  }
}

function parseNutrients(row: CofidRow): Nutrients | null {
  const kcal = parseNutrient(row, 'KCALS');
  const proteinG = parseNutrient(row, 'PROT');
  const carbsG = parseNutrient(row, 'CHO');
  const fatG = parseNutrient(row, 'FAT');
  if (kcal === null || proteinG === null || carbsG === null || fatG === null) {
    return null;
  }
  // AOAC is the method on UK labels. ENGFIB is the older NSP measurement.
  const fibreG = parseNutrient(row, 'AOACFIB') ?? parseNutrient(row, 'ENGFIB');
  return { kcal, proteinG, carbsG, fatG, fibreG };
}

/** A later row that repeats a food code gets the id suffix "-2", "-3" and so on. */
export function readCofidFoods(
  filePath: string,
  report: BuildReport,
): CofidFood[] {
  const rowCountsByCode = new Map<string, number>();
  return readCsvRows(filePath, COLUMNS).flatMap(row => {
    const code = row['Food Code'];
    const occurrence = (rowCountsByCode.get(code) ?? 0) + 1;
    rowCountsByCode.set(code, occurrence);

    const per100g = parseNutrients(row);
    if (per100g === null || code === '' || row['Food Name'] === '') {
      report.countRow(
        'generic dropped: missing code, name, energy or macronutrient',
      );
      return [];
    }
    if (occurrence > 1) {
      report.countRow('generic changed: repeated code given a suffix');
    }
    const sourceName = collapseWhitespace(row['Food Name']);
    const category = getCategory(row.Group);
    const food: Food = {
      id: occurrence > 1 ? `cofid-${code}-${occurrence}` : `cofid-${code}`,
      source: 'local',
      ...deriveDisplayName(sourceName),
      brand: null,
      barcode: null,
      category,
      // CoFID gives only alcoholic drinks per 100 ml.
      unit: category === 'alcohol' ? 'ml' : 'g',
      per100g,
      portions: [],
    };
    return [{ food, sourceName }];
  });
}
