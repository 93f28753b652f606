import SearchableMap from 'minisearch/SearchableMap';

import type { CatalogRecord } from '../catalog';
import { TERMS_BY_SYNONYM } from './terms';

/** Keeps "ban" from finding sausages through "bangers". */
const MIN_SYNONYM_PREFIX_LENGTH = 4;
const TERM_PATTERN = /[^ |]+/g;

/**
 * An inverted index over catalog records. MiniSearch's radix tree provides the
 * prefix and fuzzy lookups. Its `search` is not used, because it scores every
 * match of every term, and a short prefix matches thousands of foods.
 */
export class FoodIndex {
  private readonly records: CatalogRecord[] = [];
  /** Ascending indexes into `records`, by term. */
  private readonly postings = new Map<string, number[]>();
  private readonly catalogFrequencies = new Map<string, number>();
  private readonly genericTerms = new Set<string>();
  private readonly termsBySpelling = new SearchableMap<string>();

  constructor() {
    for (const [synonym, [term, ...otherTerms]] of TERMS_BY_SYNONYM) {
      if (term !== undefined && otherTerms.length === 0) {
        this.termsBySpelling.set(synonym, term);
      }
    }
  }

  /** Add records in descending popularity: `findRecords` keeps the earliest. */
  addRecord(record: CatalogRecord): void {
    if (record.nameTerms === '') {
      return;
    }
    const recordIndex = this.records.push(record) - 1;
    const text = `${record.nameTerms} ${record.brandTerms} ${record.keywordTerms}`;
    for (const term of text.match(TERM_PATTERN) ?? []) {
      const recordIndexes = this.postings.get(term);
      if (recordIndexes === undefined) {
        this.postings.set(term, [recordIndex]);
        this.termsBySpelling.set(term, term);
      } else {
        recordIndexes.push(recordIndex);
      }
      if (record.isGeneric) {
        this.genericTerms.add(term);
      }
    }
  }

  hasTerm(term: string): boolean {
    return this.postings.has(term);
  }

  /** How often `term` occurs in the whole catalog. */
  getFrequency(term: string): number {
    return (
      this.catalogFrequencies.get(term) ?? this.postings.get(term)?.length ?? 0
    );
  }

  /** For an index over part of the catalog, so that it corrects spelling as the whole does. */
  setFrequency(term: string, frequency: number): void {
    this.catalogFrequencies.set(term, frequency);
  }

  listTerms(): string[] {
    return Array.from(this.postings.keys());
  }

  isGenericTerm(term: string): boolean {
    return this.genericTerms.has(term);
  }

  findTermsByPrefix(prefix: string): string[] {
    const terms = Array.from(this.termsBySpelling.atPrefix(prefix).values());
    return prefix.length < MIN_SYNONYM_PREFIX_LENGTH
      ? terms.filter(term => term.startsWith(prefix))
      : terms;
  }

  findSimilarTerms(term: string, maxEditDistance: number): string[] {
    const matches = this.termsBySpelling.fuzzyGet(term, maxEditDistance);
    return Array.from(matches.values(), ([similarTerm]) => similarTerm);
  }

  /**
   * Records that contain a term from every group of `termGroups`: at most
   * `limit` generic foods and `limit` products, the most popular of each.
   */
  findRecords(termGroups: string[][], limit: number): CatalogRecord[] {
    const matchCounts = this.countMatchedGroups(termGroups);
    const generic: CatalogRecord[] = [];
    const branded: CatalogRecord[] = [];
    let recordIndex = matchCounts.indexOf(termGroups.length);
    while (recordIndex !== -1) {
      const record = this.records[recordIndex];
      const matches = record?.isGeneric ? generic : branded;
      if (record !== undefined && matches.length < limit) {
        matches.push(record);
      }
      recordIndex = matchCounts.indexOf(termGroups.length, recordIndex + 1);
    }
    return generic.concat(branded);
  }

  /** For each record, how many consecutive groups from the first it matches. */
  private countMatchedGroups(termGroups: string[][]): Uint8Array {
    const matchCounts = new Uint8Array(this.records.length);
    termGroups.forEach((terms, groupIndex) => {
      for (const term of terms) {
        this.postings.get(term)?.forEach(recordIndex => {
          if (matchCounts[recordIndex] === groupIndex) {
            matchCounts[recordIndex] = groupIndex + 1;
          }
        });
      }
    });
    return matchCounts;
  }
}

/** Indexes `records` in one blocking call. */
export function buildFoodIndex(records: readonly CatalogRecord[]): FoodIndex {
  const index = new FoodIndex();
  const sortedRecords = [...records].sort(
    (first, second) => second.popularity - first.popularity,
  );
  sortedRecords.forEach(record => index.addRecord(record));
  return index;
}
