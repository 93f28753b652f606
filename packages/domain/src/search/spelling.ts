import type { FoodIndex } from './FoodIndex';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;
/**
 * Product names are crowd-sourced and contain misspellings, so an indexed term
 * is still corrected to a similar term that is this many times more frequent.
 */
const MIN_FREQUENCY_RATIO = 8;
/** A term with more occurrences is taken as correctly spelled. */
const MAX_MISSPELLING_OCCURRENCES = 80;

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

/** The indexed terms that `term` is probably a misspelling of. */
export function findCorrections(index: FoodIndex, term: string): string[] {
  const occurrenceCount = index.countOccurrences(term);
  if (
    term.length < MIN_LENGTH_FOR_ONE_EDIT ||
    /^\d/.test(term) ||
    occurrenceCount > MAX_MISSPELLING_OCCURRENCES ||
    index.isGenericTerm(term)
  ) {
    return [];
  }
  const isMoreFrequent = (candidate: string): boolean =>
    index.countOccurrences(candidate) > occurrenceCount * MIN_FREQUENCY_RATIO;

  const corrections = [
    ...index.findSimilarTerms(term, 1),
    ...listTranspositions(term),
  ].filter(isMoreFrequent);
  if (
    term.length < MIN_LENGTH_FOR_TWO_EDITS ||
    corrections.some(correction => index.isGenericTerm(correction))
  ) {
    return corrections;
  }
  return index.findSimilarTerms(term, 2).filter(isMoreFrequent);
}
