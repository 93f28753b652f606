import { roundDecimal } from '../text';
import {
  parseNumberWord,
  parsePortionWord,
  parseUnitGrams,
} from './amountWords';

export type QueryAmount =
  | { kind: 'weight'; grams: number }
  /** `portionWords` is ["large", "slice"] in "2 large slices", and empty in "2 eggs". */
  | { kind: 'count'; count: number; portionWords: string[] };

interface LeadingAmount {
  amount: QueryAmount;
  remainingWords: string[];
}

const FILLER_WORDS = new Set(['a', 'an', 'of', 'x']);

function skipFillerWords(words: string[]): string[] {
  const index = words.findIndex(word => !FILLER_WORDS.has(word));
  return index === -1 ? [] : words.slice(index);
}

/** Reads "2", "1 1/2", "one and a half" or "a quarter" from the start of `words`. */
function readNumber(
  words: string[],
): { value: number; wordCount: number } | null {
  const [first = '', second = ''] = words;
  const value = parseNumberWord(first);
  if (value === null) {
    return null;
  }
  if (words.slice(1, 4).join(' ') === 'and a half') {
    return { value: value + 0.5, wordCount: 4 };
  }
  const fraction = parseNumberWord(second) ?? 1;
  if (fraction < 1 && second.includes('/')) {
    return { value: value + fraction, wordCount: 2 };
  }
  return fraction < 1 && first === 'a'
    ? { value: fraction, wordCount: 2 }
    : { value, wordCount: 1 };
}

/** Reads an amount such as "150 g" or "2 large slices of" from the start of `words`. */
export function readLeadingAmount(words: string[]): LeadingAmount | null {
  const number = readNumber(words);
  const unitWords = skipFillerWords(words.slice(number?.wordCount ?? 0));
  const unitGrams = parseUnitGrams(unitWords[0] ?? '');
  if (number !== null && unitGrams !== null) {
    return {
      amount: {
        kind: 'weight',
        grams: roundDecimal(number.value * unitGrams, 1),
      },
      remainingWords: skipFillerWords(unitWords.slice(1)),
    };
  }

  const portionWords: string[] = [];
  for (const portionWord of unitWords.map(parsePortionWord)) {
    if (portionWord === null) {
      break;
    }
    portionWords.push(portionWord);
  }
  const followingWords = unitWords.slice(portionWords.length);
  // Without a number, only "of" marks an amount: "pot of yogurt", but not "pot noodle".
  if (
    number === null &&
    (portionWords.length === 0 || followingWords[0] !== 'of')
  ) {
    return null;
  }
  return {
    amount: { kind: 'count', count: number?.value ?? 1, portionWords },
    remainingWords: skipFillerWords(followingWords),
  };
}
