import type { CatalogRecord } from '../catalog';
import type { Interpretation } from './interpretQuery';
import type { TermMatches } from './matchTerm';
import { extractTerms } from './terms';

const WEIGHTS = {
  /** How well the food accounts for the query's words. */
  queryCoverage: 5,
  /** How much of the food's name the query accounts for. */
  nameCoverage: 3,
  /** The last word of a name says what the food is: "milk chocolate" is not milk. */
  headNoun: 1.75,
  brandCoverage: 1,
  popularity: 3,
  generic: 1.25,
  alias: -0.2,
  omittedWord: -1.75,
  /** "Richmond sausages" means the regular product, even if the meat-free one is scanned more. */
  unrequestedVariant: -1,
};
const VARIANT_TERMS = new Set(
  extractTerms('decaf diet free light lighter plant protein vegan veggie zero'),
);
const KEYWORD_QUALITY = 0.7;
const FINAL_BRAND_SCORE = 0.5;
const REORDERED_HEAD_NOUN_SCORE = 0.35;

function getBestQuality(word: TermMatches, terms: string[]): number {
  return terms.reduce((best, term) => Math.max(best, word.get(term) ?? 0), 0);
}

/**
 * Highest if the query also ends with `headNoun`. A query that ends with the
 * brand names no noun, so it suits any of the brand's products.
 */
function scoreHeadNoun(
  words: TermMatches[],
  headNoun: string,
  brandTerms: string[],
): number {
  const lastWords = words.slice(-1);
  return Math.max(
    calculateCoverage(lastWords, [headNoun]),
    calculateCoverage(lastWords, brandTerms.slice(-1)) * FINAL_BRAND_SCORE,
    calculateCoverage(words, [headNoun]) * REORDERED_HEAD_NOUN_SCORE,
  );
}

/** The fraction of `terms` matched. One query word accounts for one term at most. */
function calculateCoverage(words: TermMatches[], terms: string[]): number {
  const qualitySum = words.reduce(
    (sum, word) => sum + getBestQuality(word, terms),
    0,
  );
  return Math.min(1, qualitySum / terms.length);
}

function isUnrequestedVariant(
  words: TermMatches[],
  nameTerms: string[],
): boolean {
  // "Free range" is not a variant.
  const variantTerms = nameTerms.filter(
    (term, index) =>
      VARIANT_TERMS.has(term) && nameTerms[index + 1] !== 'range',
  );
  return (
    variantTerms.length > 0 && calculateCoverage(words, variantTerms) === 0
  );
}

/** How relevant `record` is to a query whose every word it matches. */
export function scoreRecord(
  record: CatalogRecord,
  { words, omittedWordCount }: Interpretation,
): number {
  const names = record.nameTerms.split('|').map(name => name.split(' '));
  const brandTerms = record.brandTerms.split(' ');
  const allTerms = record.keywordTerms.split(' ').concat(...names);

  const nameScores = names.map((nameTerms, nameIndex) => {
    const primaryTerms = nameTerms.concat(brandTerms);
    const qualitySum = words.reduce(
      (sum, word) =>
        sum +
        (getBestQuality(word, primaryTerms) ||
          getBestQuality(word, allTerms) * KEYWORD_QUALITY),
      0,
    );
    const headNoun = nameTerms[nameTerms.length - 1] ?? '';
    return (
      (WEIGHTS.queryCoverage * qualitySum) / words.length +
      WEIGHTS.nameCoverage * calculateCoverage(words, nameTerms) +
      WEIGHTS.headNoun * scoreHeadNoun(words, headNoun, brandTerms) +
      (isUnrequestedVariant(words, nameTerms)
        ? WEIGHTS.unrequestedVariant
        : 0) +
      (nameIndex > 0 ? WEIGHTS.alias : 0)
    );
  });

  return (
    Math.max(...nameScores) +
    WEIGHTS.brandCoverage * calculateCoverage(words, brandTerms) +
    WEIGHTS.popularity * record.popularity +
    WEIGHTS.omittedWord * omittedWordCount +
    (record.isGeneric ? WEIGHTS.generic : 0)
  );
}
