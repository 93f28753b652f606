import { roundDecimal } from '../text';
import { parsePortionWord, parseUnitWord } from './amountWords';
import { readLeadingAmount, type QueryAmount } from './readLeadingAmount';

export interface FoodQuery {
  searchText: string;
  amount: QueryAmount | null;
}

export const MAX_SEARCH_TEXT_LENGTH = 100;
/** A larger number without a unit is part of a name: "1000 island dressing". */
const MAX_BARE_COUNT = 49;
const MAX_TRAILING_AMOUNT_WORDS = 3;
const MAX_PROTEIN_CLAIM_G = 25;
/** What follows a number that is part of a name: "half fat cheddar", "7 up". */
const NUMBERED_NAME_PATTERN =
  /^%|^(fat|percent|pounders?|up|in|cal|day)\b|^(bean|cheese|grain|seed|spice)( .*[^s])?$/;
/** What follows a weight that is part of a name: "20g protein yogurt". */
const WEIGHT_CLAIM_PATTERN = /^protein\b(?! powder)/;
/** What follows the number in "3 egg omelette", which counts eggs and not omelettes. */
const EGG_COUNT_PATTERN = /^eggs? (?=.*omelet)/;

function normalizeQuery(query: string): string {
  return query
    .replace(/([¼½¾⅓⅔])/g, ' $1 ')
    .replace(/´/g, "'")
    .normalize('NFKC')
    .toLowerCase()
    .replace(/⁄/g, '/')
    .replace(/×/g, ' x ')
    .replace(/[()]|[,.](?!\d)/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

function isAmountSuffix(suffix: string): boolean {
  return (
    suffix === 'x' ||
    parseUnitWord(suffix) !== null ||
    parsePortionWord(suffix) !== null
  );
}

/** Splits at spaces and within "150g" or "x2", but not within "7up". */
function splitQuery(text: string): string[] {
  return text
    .replace(/(\b|\d)x(?=\d)/g, '$1 x ')
    .replace(
      /(\d)([a-z]+)\b/g,
      (match: string, digit: string, suffix: string) =>
        isAmountSuffix(suffix) ? `${digit} ${suffix}` : match,
    )
    .split(' ')
    .filter(word => word !== '');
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
  if (leading.amount.kind === 'count' && EGG_COUNT_PATTERN.test(searchText)) {
    return {
      searchText: searchText.replace(EGG_COUNT_PATTERN, ''),
      amount: { ...leading.amount, portionWords: ['egg'] },
    };
  }
  return words[0] !== 'a' && isPartOfName(leading.amount, searchText)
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

/** A weight is for each item in "2 x 125g yogurt", and for all of them in "2 eggs 120g". */
function mergeCountAndWeight(foodQuery: FoodQuery): FoodQuery {
  const { amount, searchText } = foodQuery;
  if (amount?.kind !== 'count') {
    return foodQuery;
  }
  const words = searchText.split(' ');
  const itemQuery = parseAmountBeforeFood(words);
  if (itemQuery?.amount?.kind === 'weight') {
    const grams = roundDecimal(amount.count * itemQuery.amount.grams, 1);
    return {
      searchText: itemQuery.searchText,
      amount: { ...itemQuery.amount, grams },
    };
  }
  const totalQuery = parseAmountAfterFood(words);
  return totalQuery?.amount?.kind === 'weight' ? totalQuery : foodQuery;
}

/** Separates the food from an amount typed before or after it. */
export function parseFoodQuery(query: string): FoodQuery {
  const text = normalizeQuery(query);
  const words = splitQuery(text);
  const { searchText, amount } = mergeCountAndWeight(
    parseAmountBeforeFood(words) ??
      parseAmountAfterFood(words) ?? { searchText: text, amount: null },
  );
  return { searchText: searchText.slice(0, MAX_SEARCH_TEXT_LENGTH), amount };
}
