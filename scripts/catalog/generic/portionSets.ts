import { roundDecimal, type Food, type Portion } from '@sorrel/domain';

import { parseNumberCell, readCsvRows } from '../csv';
import { getUsdaKey, type UsdaWeights } from './usdaWeights';

const COLUMNS = [
  'portion_set',
  'label',
  'source',
  'reference',
  'measure',
  'factor',
  'description',
] as const;
type PortionRow = Record<(typeof COLUMNS)[number], string>;

export interface PortionSources {
  srLegacyWeights: UsdaWeights;
  fnddsWeights: UsdaWeights;
  /** UK products, with only the portions printed on their labels. */
  products: Food[];
}

const MIN_LABEL_COUNT = 5;
const FACTOR_PATTERN = /^(\d+(?:\.\d+)?)(?:\/([1-9]\d*(?:\.\d+)?))?$/;

/** The median weight of the portion `measure` on products whose name matches `reference`. */
function findMedianLabelWeight(
  { reference, measure }: PortionRow,
  products: Food[],
): number | null {
  const namePattern = new RegExp(reference, 'i');
  const weights = products
    .filter(product => namePattern.test(product.name))
    .flatMap(product =>
      product.portions.filter(portion => portion.label === measure),
    )
    .map(portion => portion.grams)
    .sort((first, second) => first - second);
  return weights.length < MIN_LABEL_COUNT
    ? null
    : (weights[Math.floor(weights.length / 2)] ?? null);
}

function findSourceWeight(
  row: PortionRow,
  sources: PortionSources,
): number | null {
  const usdaKey = getUsdaKey(row.reference, row.description, row.measure);
  switch (row.source) {
    case 'usda_sr':
      return sources.srLegacyWeights.get(usdaKey) ?? null;
    case 'usda_fndds':
      return sources.fnddsWeights.get(usdaKey) ?? null;
    case 'uk_labels':
      return findMedianLabelWeight(row, sources.products);
    case 'uk_measure':
      return parseNumberCell(
        row.measure,
        `measure of portion set ${row.portion_set}`,
      );
    default:
      throw new Error(
        `portion set ${row.portion_set} has unknown source "${row.source}"`,
      );
  }
}

function parseFactor(row: PortionRow): number {
  const match = FACTOR_PATTERN.exec(row.factor);
  if (match === null) {
    throw new Error(
      `factor of portion set ${row.portion_set} must be like 2 or 1/16, got "${row.factor}"`,
    );
  }
  return Number(match[1]) / Number(match[2] ?? 1);
}

/** Reads the portion table, looking each weight up in the source that its row names. */
export function readPortionSets(
  filePath: string,
  sources: PortionSources,
): Map<string, Portion[]> {
  const portionSets = new Map<string, Portion[]>();
  for (const row of readCsvRows(filePath, COLUMNS)) {
    const sourceWeight = findSourceWeight(row, sources);
    if (sourceWeight === null) {
      throw new Error(
        `portion set ${row.portion_set}: ${row.source} has no "${row.measure}" for ${row.reference}`,
      );
    }
    const grams = sourceWeight * parseFactor(row);
    const portion = {
      label: row.label,
      grams: roundDecimal(grams, grams < 10 ? 1 : 0),
    };
    portionSets.set(row.portion_set, [
      ...(portionSets.get(row.portion_set) ?? []),
      portion,
    ]);
  }
  return portionSets;
}
