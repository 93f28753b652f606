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

export interface FoodQuery {
  searchText: string;
  amount: QueryAmount | null;
}

interface LeadingAmount {
  amount: QueryAmount;
  remainingWords: string[];
}

export const MAX_SEARCH_TEXT_LENGTH = 100;
/** A larger number without a unit is part of a name: "1000 island dressing". */
const MAX_BARE_COUNT = 49;
const MAX_TRAILING_AMOUNT_WORDS = 3;
const MAX_PROTEIN_CLAIM_G = 25;
const FILLER_WORDS = new Set(['a', 'an', 'of', 'x']);
/** What follows a number that is part of a name: "half fat cheddar", "7 up". */
const NUMBERED_NAME_PATTERN =
  /^(fat|pounders?|up|in|cal|day)\b|^(bean|cheese|grain|seed|spice)( .*[^s])?$/;
/** What follows a weight that is part of a name: "20g protein yogurt". */
const WEIGHT_CLAIM_PATTERN = /^protein\b(?! powder)/;

function splitQuery(query: string): string[] {
  return query
    .replace(/([¼½¾⅓⅔])/g, ' $1 ')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/⁄/g, '/')
    .replace(/×/g, ' x ')
    .replace(/[()]|[,.](?!\d)/g, ' ')
    .replace(/\bx(?=\d)/g, 'x ')
    .replace(
      /(\d)([a-z]+)\b/g,
      (text: string, digit: string, suffix: string) =>
        suffix === 'x' ||
        parseUnitGrams(suffix) !== null ||
        parsePortionWord(suffix) !== null
          ? `${digit} ${suffix}`
          : text,
    )
    .slice(0, MAX_SEARCH_TEXT_LENGTH)
    .split(/\s+/)
    .filter(word => word !== '');
}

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

function readLeadingAmount(words: string[]): LeadingAmount | null {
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

function isPartOfName(amount: QueryAmount, followingText: string): boolean {
  if (amount.kind === 'weight') {
    return (
      amount.grams <= MAX_PROTEIN_CLAIM_G &&
      WEIGHT_CLAIM_PATTERN.test(followingText)
    );
  }
  return (
    amount.portionWords.length === 0 &&
    (amount.count > MAX_BARE_COUNT || NUMBERED_NAME_PATTERN.test(followingText))
  );
}

function parseAmountBeforeFood(words: string[]): FoodQuery | null {
  const leading = readLeadingAmount(words);
  // "150g" alone is an amount that awaits its food, but "ten" may become "tenderloin".
  if (
    leading === null ||
    (leading.remainingWords.length === 0 && !/^\d/.test(words.join('')))
  ) {
    return null;
  }
  const searchText = leading.remainingWords.join(' ');
  return isPartOfName(leading.amount, searchText)
    ? null
    : { searchText, amount: leading.amount };
}

/** A final number needs a unit or an "x", because "omega 3" is a name. */
function parseAmountAfterFood(words: string[]): FoodQuery | null {
  for (
    let start = Math.max(1, words.length - MAX_TRAILING_AMOUNT_WORDS);
    start < words.length - 1;
    start += 1
  ) {
    const amountWords = words.slice(start);
    const trailing = readLeadingAmount(
      amountWords.filter(word => word !== 'x'),
    );
    if (trailing?.remainingWords.length === 0 && amountWords[0] !== 'a') {
      const { amount } = trailing;
      if (
        amount.kind === 'weight' ||
        amount.portionWords.length > 0 ||
        amountWords.includes('x')
      ) {
        return { searchText: words.slice(0, start).join(' '), amount };
      }
    }
  }
  return null;
}

/** Separates the food from an amount typed before or after it. */
export function parseFoodQuery(query: string): FoodQuery {
  const words = splitQuery(query);
  return (
    parseAmountBeforeFood(words) ??
    parseAmountAfterFood(words) ?? {
      searchText: words.join(' '),
      amount: null,
    }
  );
}
