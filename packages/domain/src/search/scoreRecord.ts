import type { CatalogRecord } from '../catalog';
import type { Interpretation } from './interpretQuery';
import type { TermMatches } from './matchTerm';

const WEIGHTS = {
  /** How well the food accounts for the query's words. */
  queryCoverage: 5,
  /** How much of the food's name the query accounts for. */
  nameCoverage: 3,
  /** The last word of a name says what the food is: "milk chocolate" is not milk. */
  headNoun: 0.75,
  brandCoverage: 0.75,
  popularity: 3,
  generic: 1.25,
  alias: -0.2,
  omittedWord: -1.75,
};
const KEYWORD_QUALITY = 0.7;

function getBestQuality(word: TermMatches, terms: string[]): number {
  return terms.reduce((best, term) => Math.max(best, word.get(term) ?? 0), 0);
}

function isMatched(words: TermMatches[], term: string): boolean {
  return words.some(word => word.has(term));
}

/** The fraction of `terms` matched. One query word accounts for one term at most. */
function calculateCoverage(words: TermMatches[], terms: string[]): number {
  const qualitySum = words.reduce(
    (sum, word) => sum + getBestQuality(word, terms),
    0,
  );
  return Math.min(1, qualitySum / terms.length);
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
      (isMatched(words, headNoun) ? WEIGHTS.headNoun : 0) +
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
