import { roundDecimal, type CatalogEntry } from '@sorrel/domain';
import path from 'node:path';

import type { BuildReport } from '../BuildReport';
import { parseNumberCell, readCsvRows } from '../csv';
import { readBrandRules, unifyBrands } from './brands';
import { cleanText } from './cleanText';
import { addDrinkSizes } from './drinks';
import { normalizeProductName } from './productName';
import { readProducts, type Product } from './readProducts';

/** UK rank 1 gives 1.0, rank 1,000 about 0.67 and rank 26,500 about 0.35. */
function calculateRankedPopularity(ukRank: number): number {
  return 1 - 0.1 * Math.log1p(ukRank / 40);
}

/** Below every ranked product. A complete record is more likely to be right. */
function calculateUnrankedPopularity({
  food,
  worldwideScanCount,
}: Product): number {
  const scanScore = Math.min(0.12, 0.05 * Math.log1p(worldwideScanCount));
  return (
    scanScore +
    (food.brand === null ? 0 : 0.1) +
    (food.portions.length === 0 ? 0 : 0.04)
  );
}

/**
 * The export appends a description, often in another language, to short names.
 * `rankedName` is the name without it.
 */
function removeAppendedDescription(name: string, rankedName: string): string {
  const shortName = cleanText(rankedName);
  return shortName.length > 2 &&
    name.toLowerCase().startsWith(`${shortName.toLowerCase()} `)
    ? shortName
    : name;
}

export function createProductEntries(
  dataDirectory: string,
  report: BuildReport,
): CatalogEntry[] {
  const apiRows = readCsvRows(
    path.join(dataDirectory, 'sources/off_uk_api_2026_07.csv.gz'),
    ['code', 'fibre_100g'],
  );
  const codesWithoutLabelFibre = new Set(
    apiRows.filter(row => row.fibre_100g === '').map(row => row.code),
  );
  const rankRows = readCsvRows(
    path.join(dataDirectory, 'sources/off_uk_top_scanned.csv.gz'),
    ['uk_rank', 'code', 'name', 'brands'],
  );
  const rankRowsByCode = new Map(rankRows.map(row => [row.code, row]));
  const products = readProducts(
    path.join(dataDirectory, 'sources/off_uk_products.csv.gz'),
    codesWithoutLabelFibre,
    report,
  );

  const entries = products.map((product): CatalogEntry => {
    const { food, code } = product;
    const rankRow = rankRowsByCode.get(code);
    const ukRank = parseNumberCell(
      rankRow?.uk_rank ?? '',
      `uk_rank of product ${code}`,
    );
    const popularity =
      ukRank === null
        ? calculateUnrankedPopularity(product)
        : calculateRankedPopularity(ukRank);
    return {
      food: {
        ...food,
        name: removeAppendedDescription(food.name, rankRow?.name ?? ''),
      },
      popularity: roundDecimal(popularity, 4),
      aliases: [],
      keywords: rankRow === undefined ? '' : `${food.name} ${rankRow.brands}`,
    };
  });
  const brandRules = readBrandRules(path.join(dataDirectory, 'brands.csv'));
  return unifyBrands(entries, brandRules).map(entry => {
    const name = normalizeProductName(entry.food.name, entry.food.brand);
    return { ...entry, food: addDrinkSizes({ ...entry.food, name }) };
  });
}
