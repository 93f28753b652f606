import type { FoodIndex } from './FoodIndex';
import { matchTerm, type TermMatches } from './matchTerm';
import { extractTerms, getWordTerms, splitWords } from './terms';

/** One reading of a query. A food must satisfy every element of `words`. */
export interface Interpretation {
  words: TermMatches[];
  /** Terms that must be adjacent in the food, or an empty string. */
  requiredPhrase: string;
  omittedWordCount: number;
}

const MAX_WORD_COUNT = 10;
const MAX_WORD_LENGTH = 30;
const MIN_COMPOUND_PART_LENGTH = 2;

/** Words that people add to a food's name and that the catalog often lacks. */
const OPTIONAL_TERMS = new Set(
  extractTerms(
    `baked big boiled chopped cold cooked diced double fillet free fresh frozen
     grated grilled homemade large leaves little medium mixed normal organic plain
     range raw regular ripe roast single skinless sliced small steamed takeaway whole`,
  ),
);

function matchExactly(terms: string[]): TermMatches[] {
  return terms.map(term => new Map([[term, 1]]));
}

function areIndexed(index: FoodIndex, terms: string[]): boolean {
  return terms.length > 0 && terms.every(term => index.hasTerm(term));
}

/** Each way to write `word` as two indexed terms: "chickpeas" as "chick pea". */
function splitCompound(index: FoodIndex, word: string): string[][] {
  const splits: string[][] = [];
  const lastOffset = word.length - MIN_COMPOUND_PART_LENGTH;
  for (
    let offset = MIN_COMPOUND_PART_LENGTH;
    offset <= lastOffset;
    offset += 1
  ) {
    const terms = [word.slice(0, offset), word.slice(offset)].flatMap(
      getWordTerms,
    );
    if (terms.length === 2 && areIndexed(index, terms)) {
      splits.push(terms);
    }
  }
  return splits;
}

function isOptionalWord(word: string): boolean {
  return getWordTerms(word).some(term => OPTIONAL_TERMS.has(term));
}

/**
 * The readings of `text`: as typed, with two words joined, with one word split,
 * with a final stop word as a prefix, and without optional words.
 */
export function interpretQuery(
  index: FoodIndex,
  text: string,
  { correctsSpelling }: { correctsSpelling: boolean } = {
    correctsSpelling: true,
  },
): Interpretation[] {
  const words = splitWords(text)
    .slice(0, MAX_WORD_COUNT)
    .map(word => word.slice(0, MAX_WORD_LENGTH));
  const lastIndex = words.length - 1;
  const matchesByWord = words.map((word, wordIndex) => {
    const terms = getWordTerms(word);
    // The last word may be incomplete.
    const prefix = wordIndex === lastIndex && terms.length === 1 ? word : null;
    return terms.map(term =>
      matchTerm(index, term, { prefix, correctsSpelling }),
    );
  });

  const replaceWords = (
    start: number,
    count: number,
    replacement: TermMatches[],
    requiredPhrase = '',
  ): Interpretation => ({
    words: [
      ...matchesByWord.slice(0, start),
      replacement,
      ...matchesByWord.slice(start + count),
    ].flat(),
    requiredPhrase,
    omittedWordCount: 0,
  });

  const interpretations: Interpretation[] = [
    { words: matchesByWord.flat(), requiredPhrase: '', omittedWordCount: 0 },
  ];
  words.forEach((word, wordIndex) => {
    const joinedTerms = getWordTerms(
      words.slice(wordIndex, wordIndex + 2).join(''),
    );
    if (wordIndex < lastIndex && areIndexed(index, joinedTerms)) {
      interpretations.push(
        replaceWords(wordIndex, 2, matchExactly(joinedTerms)),
      );
    }
    for (const terms of splitCompound(index, word)) {
      interpretations.push(
        replaceWords(wordIndex, 1, matchExactly(terms), terms.join(' ')),
      );
    }
    if (wordIndex === lastIndex && getWordTerms(word).length === 0) {
      interpretations.push(
        replaceWords(wordIndex, 1, [
          matchTerm(index, word, { prefix: word, correctsSpelling: false }),
        ]),
      );
    }
  });

  const omittedWordCount = words.filter(isOptionalWord).length;
  if (omittedWordCount > 0) {
    const requiredWords = words.flatMap((word, wordIndex) =>
      isOptionalWord(word) ? [] : (matchesByWord[wordIndex] ?? []),
    );
    interpretations.push({
      words: requiredWords,
      requiredPhrase: '',
      omittedWordCount,
    });
  }
  return interpretations.filter(
    interpretation => interpretation.words.length > 0,
  );
}
