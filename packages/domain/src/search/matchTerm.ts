import type { FoodIndex } from './FoodIndex';
import { findCorrections, isEstablishedTerm } from './spelling';

/** The indexed terms that satisfy one query word, each with a quality in 0..1. */
export type TermMatches = ReadonlyMap<string, number>;

interface MatchOptions {
  /** The word as typed if it may be incomplete, otherwise null. */
  prefix: string | null;
  correctsSpelling: boolean;
}

const PREFIX_QUALITY = 0.9;
/** For a prefix that is also a complete food word: "pea" of "peanut". */
const AMBIGUOUS_PREFIX_QUALITY = 0.6;
const MIN_COMPLETE_WORD_LENGTH = 3;

export function matchTerm(
  index: FoodIndex,
  term: string,
  { prefix, correctsSpelling }: MatchOptions,
): TermMatches {
  const matches = new Map<string, number>();
  const completions = prefix === null ? [] : index.findTermsByPrefix(prefix);
  if (
    correctsSpelling &&
    !completions.some(completion => index.isGenericTerm(completion))
  ) {
    findCorrections(index, term).forEach(([correction, quality]) =>
      matches.set(correction, quality),
    );
  }
  const isCompleteWord =
    term.length >= MIN_COMPLETE_WORD_LENGTH && isEstablishedTerm(index, term);
  const prefixQuality = isCompleteWord
    ? AMBIGUOUS_PREFIX_QUALITY
    : PREFIX_QUALITY;
  completions.forEach(completion => matches.set(completion, prefixQuality));
  return matches.set(term, 1);
}
