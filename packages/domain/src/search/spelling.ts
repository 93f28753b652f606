import type { FoodIndex } from './FoodIndex';

const MIN_CORRECTED_LENGTH = 3;
const LONG_TERM_LENGTH = 6;
/** A term with at most this many occurrences in the whole catalog counts as unknown. */
export const MAX_UNKNOWN_TERM_FREQUENCY = 3;
/** A term with more occurrences is taken as correctly spelled. */
const MAX_MISSPELLING_FREQUENCY = 80;
const MIN_FREQUENCY_RATIO = { longTerm: 12, shortTerm: 150 };
const PHONETIC_MATCH_QUALITY = 0.85;
const TYPO_QUALITY = 0.7;

/** Levenshtein distance counts a swap of adjacent letters as two edits. */
function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) =>
      term.slice(0, index) +
      term.charAt(index + 1) +
      term.charAt(index) +
      term.slice(index + 2),
  );
}

/** Equal for spellings that differ only in vowels or doubled letters. */
function getPhoneticKey(term: string): string {
  return term.replace(/[aeiouy]+/g, 'a').replace(/(.)\1/g, '$1');
}

function isPhoneticMatch(first: string, second: string): boolean {
  return getPhoneticKey(first) === getPhoneticKey(second);
}

function findOneEditTerms(index: FoodIndex, term: string): string[] {
  const transpositions = listTranspositions(term).filter(candidate =>
    index.hasTerm(candidate),
  );
  return [...index.findSimilarTerms(term, 1), ...transpositions];
}

function correctUnknownTerm(index: FoodIndex, term: string): string[] {
  const isKnown = (candidate: string): boolean =>
    index.getFrequency(candidate) > MAX_UNKNOWN_TERM_FREQUENCY ||
    index.isGenericTerm(candidate);
  const corrections = findOneEditTerms(index, term).filter(isKnown);
  if (
    term.length < LONG_TERM_LENGTH ||
    corrections.some(correction => index.isGenericTerm(correction))
  ) {
    return corrections;
  }
  // Two edits that change the first letter make another word: "carling", "warming".
  const twoEditTerms = index
    .findSimilarTerms(term, 2)
    .filter(candidate => candidate[0] === term[0] && isKnown(candidate));
  return [...corrections, ...twoEditTerms];
}

/** Whether `term` is `candidate` with a letter omitted, two swapped, or the same phonetic key. */
function isTypicalMisspelling(term: string, candidate: string): boolean {
  return (
    term[0] === candidate[0] &&
    (candidate.length === term.length + 1 ||
      listTranspositions(term).includes(candidate) ||
      isPhoneticMatch(term, candidate))
  );
}

/**
 * Product names are crowd-sourced, so a common misspelling is in the catalog
 * too. It shows as being far less frequent than a similar term.
 */
function correctKnownTerm(index: FoodIndex, term: string): string[] {
  const ratio =
    term.length < LONG_TERM_LENGTH
      ? MIN_FREQUENCY_RATIO.shortTerm
      : MIN_FREQUENCY_RATIO.longTerm;
  const minFrequency = index.getFrequency(term) * ratio;
  const twoEditTerms =
    term.length > LONG_TERM_LENGTH ? index.findSimilarTerms(term, 2) : [];
  return [
    ...findOneEditTerms(index, term).filter(candidate =>
      isTypicalMisspelling(term, candidate),
    ),
    ...twoEditTerms.filter(candidate => isPhoneticMatch(term, candidate)),
  ].filter(candidate => index.getFrequency(candidate) >= minFrequency);
}

export function isEstablishedTerm(index: FoodIndex, term: string): boolean {
  return (
    index.isGenericTerm(term) ||
    index.getFrequency(term) > MAX_MISSPELLING_FREQUENCY
  );
}

/** The indexed terms that `term` may be a misspelling of, each with a quality in 0..1. */
export function findCorrections(
  index: FoodIndex,
  term: string,
): [string, number][] {
  const frequency = index.getFrequency(term);
  if (
    term.length < MIN_CORRECTED_LENGTH ||
    /^\d/.test(term) ||
    isEstablishedTerm(index, term)
  ) {
    return [];
  }
  const corrections =
    frequency > MAX_UNKNOWN_TERM_FREQUENCY
      ? correctKnownTerm(index, term)
      : correctUnknownTerm(index, term);
  return corrections.map(correction => [
    correction,
    isPhoneticMatch(term, correction) ? PHONETIC_MATCH_QUALITY : TYPO_QUALITY,
  ]);
}
