import { capitalizeFirstLetter } from '@sorrel/domain';
import { decodeHTMLStrict } from 'entities';

import { collapseWhitespace } from '../text';

const ACRONYMS = new Set([
  'ABV',
  'BBQ',
  'BCAA',
  'BLT',
  'CBD',
  'HP',
  'IPA',
  'KFC',
  'KP',
  'PG',
  'UHT',
  'UK',
  'XL',
  'XXL',
]);
const LOWER_CASE_WORDS = new Set(['and', 'in', 'of', 'on', 'the', 'with']);
const LONG_UPPER_CASE_RUN_PATTERN = /\p{Lu}{4}|\p{Lu}{3} \p{Lu}{3}/u;

function convertUpperCaseWord(word: string): string {
  if (word !== word.toUpperCase() || ACRONYMS.has(word)) {
    return word;
  }
  const lowerCaseWord = word.toLowerCase();
  return LOWER_CASE_WORDS.has(lowerCaseWord)
    ? lowerCaseWord
    : capitalizeFirstLetter(lowerCaseWord);
}

/** Cleans a crowd-sourced product name or brand: entities, spacing and all-capitals words. */
export function cleanText(sourceText: string): string {
  // Some rows are escaped twice ("&amp;quot;"). Strict mode leaves "Salt&pepper" as it is.
  const decodedText = decodeHTMLStrict(decodeHTMLStrict(sourceText)).normalize(
    'NFC',
  );
  const text = collapseWhitespace(
    decodedText.replace(/[‘’´`]/g, "'").replace(/[®™]/g, ''),
  ).replace(/^[\s,.;:-]+|[\s,;:-]+$/g, '');
  if (!LONG_UPPER_CASE_RUN_PATTERN.test(text)) {
    return capitalizeFirstLetter(text);
  }
  return capitalizeFirstLetter(
    text.replace(/[\p{L}\d][\p{L}\d']*/gu, convertUpperCaseWord),
  );
}
