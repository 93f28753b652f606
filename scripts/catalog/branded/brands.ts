import { splitWords, type CatalogEntry } from '@sorrel/domain';

import { readCsvRows } from '../csv';

export interface BrandRule {
  name: string;
  /** Matches the brand's lower-case words, joined by spaces. */
  brandPattern: RegExp;
  /** Matches the names of the brand's products, which often carry its owner as their brand. */
  namePattern: RegExp | null;
  /** Matches the barcodes of a retailer's own labels, which carry other brand names. */
  barcodePattern: RegExp | null;
  keywords: string;
}

const COMPANY_SUFFIX_PATTERN = /(,? \(?(uk|ltd|limited|plc|inc|gmbh)\)?\.?)+$/i;

export function readBrandRules(filePath: string): BrandRule[] {
  return readCsvRows(filePath, [
    'name',
    'brand_pattern',
    'name_pattern',
    'barcode_pattern',
    'keywords',
  ]).map(row => {
    if (row.brand_pattern === '') {
      throw new Error(`${filePath}: brand_pattern of "${row.name}" is empty`);
    }
    return {
      name: row.name,
      brandPattern: new RegExp(row.brand_pattern),
      namePattern:
        row.name_pattern === '' ? null : new RegExp(row.name_pattern, 'i'),
      barcodePattern:
        row.barcode_pattern === '' ? null : new RegExp(row.barcode_pattern),
      keywords: row.keywords,
    };
  });
}

/** Maps each spelling to its rule's name, or else to the brand's most frequent spelling. */
function chooseBrandNames(
  spellings: string[],
  rules: BrandRule[],
): Map<string, string> {
  const countsBySpelling = new Map<string, number>();
  spellings.forEach(spelling =>
    countsBySpelling.set(spelling, (countsBySpelling.get(spelling) ?? 0) + 1),
  );

  const namesByKey = new Map<string, string>();
  const namesBySpelling = new Map<string, string>();
  for (const [spelling] of [...countsBySpelling].sort(
    ([, first], [, second]) => second - first,
  )) {
    const shortSpelling = spelling.replace(COMPANY_SUFFIX_PATTERN, '');
    const words = splitWords(shortSpelling);
    const key =
      words
        .filter(word => word !== 'and')
        .join('')
        .replace(/s$/, '') || spelling;
    const rule = rules.find(({ brandPattern }) =>
      brandPattern.test(words.join(' ')),
    );
    const name = rule?.name ?? namesByKey.get(key) ?? shortSpelling;
    namesByKey.set(key, name);
    namesBySpelling.set(spelling, name);
  }
  return namesBySpelling;
}

/** Gives every brand one spelling. The source's spelling and the retailer become keywords. */
export function unifyBrands(
  entries: CatalogEntry[],
  rules: BrandRule[],
): CatalogEntry[] {
  const namesBySpelling = chooseBrandNames(
    entries.flatMap(({ food }) => food.brand ?? []),
    rules,
  );
  return entries.map(entry => {
    const { food } = entry;
    const brand =
      rules.find(rule => rule.namePattern?.test(food.name))?.name ??
      namesBySpelling.get(food.brand ?? '') ??
      null;
    const ruleKeywords = rules
      .filter(
        rule =>
          rule.name === brand || rule.barcodePattern?.test(food.barcode ?? ''),
      )
      .flatMap(rule => [rule.name, rule.keywords]);
    const keywords = [entry.keywords, food.brand ?? '', ...ruleKeywords].join(
      ' ',
    );
    return { ...entry, food: { ...food, brand }, keywords };
  });
}
