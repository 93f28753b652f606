import type { Food } from '../nutrition';
import { roundDecimal } from '../text';
import {
  parseNumberWord,
  parsePortionWord,
  parseUnitWord,
} from './amountWords';

export type QueryAmount =
  /** As in Food, `grams` holds millilitres when `unit` is "ml". */
  | { kind: 'weight'; grams: number; unit: Food['unit'] }
  /** `portionWords` is ["large", "slice"] in "2 large slices", and empty in "2 eggs". */
  | { kind: 'count'; count: number; portionWords: string[] };

interface LeadingAmount {
  amount: QueryAmount;
  remainingWords: string[];
}

const FILLER_WORDS = new Set(['a', 'an', 'of', 'x']);
/** Portion words that start no food's name, so they need no number or "of". */
const MEASURE_WORDS = new Set([
  'handful',
  'pint',
  'slice',
  'splash',
  'tablespoon',
  'teaspoon',
]);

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
  const secondValue = parseNumberWord(second) ?? 1;
  if (secondValue < 1 && second.includes('/')) {
    return { value: value + secondValue, wordCount: 2 };
  }
  return first === 'a' && (secondValue < 1 || second === 'couple')
    ? { value: secondValue, wordCount: 2 }
    : { value, wordCount: 1 };
}

/** Reads an amount such as "150 g" or "2 large slices of" from the start of `words`. */
export function readLeadingAmount(words: string[]): LeadingAmount | null {
  const number = readNumber(words);
  const unitWords = skipFillerWords(words.slice(number?.wordCount ?? 0));
  const typedUnit = parseUnitWord(unitWords[0] ?? '');
  if (number !== null && typedUnit !== null) {
    return {
      amount: {
        kind: 'weight',
        grams: roundDecimal(number.value * typedUnit.size, 1),
        unit: typedUnit.unit,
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
  // "Pot of yogurt" and "tbsp oil" have an amount, but "pot noodle" has none.
  const impliesOne =
    portionWords.some(word => MEASURE_WORDS.has(word)) ||
    (portionWords.length > 0 && followingWords[0] === 'of');
  if (number === null && !impliesOne) {
    return null;
  }
  return {
    amount: { kind: 'count', count: number?.value ?? 1, portionWords },
    remainingWords: skipFillerWords(followingWords),
  };
}
