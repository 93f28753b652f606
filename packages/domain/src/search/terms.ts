import { SYNONYMS } from './synonyms';

const STOP_WORDS = new Set([
  'a',
  'an',
  'and',
  'by',
  'for',
  'from',
  'in',
  'n',
  'of',
  'on',
  'or',
  'the',
  'with',
]);

/** Digits and the Unicode blocks that hold letters, which excludes emoji. */
const WORD_PATTERN = /[a-z0-9\u00df-\u1fff\u3040-\ud7ff]+/g;

/** Lower-case words of `text`, without accents or apostrophes. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .replace(/['‘’ʼ`´™]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return foldedText.match(WORD_PATTERN) ?? [];
}

/**
 * Maps the singular and plural of `word` to one stem, which need not be a word:
 * "berry" and "berries" give "berri", "cookie" and "cookies" give "cooki".
 */
function stemWord(word: string): string {
  if (word.length <= 3) {
    return word;
  }
  const singular = word.replace(/([^s])s$/, '$1');
  if (singular.length <= 3) {
    return singular;
  }
  return singular
    .replace(/(ie|y)$/, 'i')
    .replace(/(o|ch|sh|ss|x)e$/, '$1')
    .replace(/(lea|loa|hal)ve$/, '$1f');
}

/** The canonical terms for the stem of each synonym. */
export const TERMS_BY_SYNONYM: ReadonlyMap<string, string[]> = new Map(
  Object.entries(SYNONYMS).flatMap(([canonicalText, synonyms]) =>
    synonyms.map(synonym => [
      stemWord(synonym),
      canonicalText.split(' ').map(stemWord),
    ]),
  ),
);

/** The terms that index `word`: none for a stop word, several for some synonyms. */
export function getWordTerms(word: string): string[] {
  if (STOP_WORDS.has(word)) {
    return [];
  }
  const stem = stemWord(word);
  return TERMS_BY_SYNONYM.get(stem) ?? [stem];
}

/** The distinct search terms of `text`, in order. */
export function extractTerms(text: string): string[] {
  return [...new Set(splitWords(text).flatMap(getWordTerms))];
}
