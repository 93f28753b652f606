import {
  createCatalogRecord,
  type CatalogEntry,
  type CatalogRecord,
  type Food,
} from '@sorrel/domain';

import type { BuildReport } from './BuildReport';

const NON_LATIN_LETTER_PATTERN = /(?!\p{Script=Latin})\p{L}{2}/u;

/** Ignores case, word order, plurals, a pack size, and a brand repeated in the name. */
function getDuplicateKey(food: Food, record: CatalogRecord): string {
  if (record.isGeneric) {
    return [food.name, food.detail].join('\t');
  }
  const terms = record.nameTerms.split(' ');
  return [record.brandTerms, terms.sort().join('')].join('|');
}

function findExclusionReason(food: Food, isDuplicate: boolean): string | null {
  if (NON_LATIN_LETTER_PATTERN.test(food.name)) {
    return 'name is not in Latin script';
  }
  return isDuplicate ? 'duplicate of a more popular food' : null;
}

/**
 * Converts `entries` to records in descending popularity. Of foods that would
 * look the same in a list, only the first can be found by searching. The others
 * keep their barcodes.
 */
export function collapseDuplicates(
  entries: CatalogEntry[],
  report: BuildReport,
): CatalogRecord[] {
  const seenKeys = new Set<string>();
  return entries
    .toSorted((first, second) => second.popularity - first.popularity)
    .map(entry => {
      const record = createCatalogRecord(entry);
      const key = getDuplicateKey(entry.food, record);
      const exclusionReason = findExclusionReason(
        entry.food,
        seenKeys.has(key),
      );
      if (exclusionReason === null) {
        seenKeys.add(key);
        return record;
      }
      report.countRow(
        `${record.isGeneric ? 'generic' : 'product'} hidden from search: ${exclusionReason}`,
      );
      return { ...record, nameTerms: '', brandTerms: '', keywordTerms: '' };
    });
}
