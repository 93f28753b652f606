import { BLOCKED_WORDS } from './blockedWordList';

/** Returns the runs of letters and of digits, separated by single spaces. */
function normalizeWords(text: string): string {
  const tokens = text.toLowerCase().match(/[a-z]+|\d+/g) ?? [];
  return tokens.join(' ');
}

/**
 * Returns the blocked words in `text`, in order of first occurrence. Matches
 * whole words and their plurals in any letter case; "2.5mg" matches "mg".
 */
export function findBlockedWords(text: string): string[] {
  const normalizedText = normalizeWords(text);
  return BLOCKED_WORDS.map(word => ({
    word,
    index: normalizedText.search(`\\b${normalizeWords(word)}s?\\b`),
  }))
    .filter(match => match.index >= 0)
    .sort((first, second) => first.index - second.index)
    .map(match => match.word);
}

/**
 * The send-time guard of every push, email and local notification. The error
 * omits the words themselves because it is logged.
 */
export function assertNoBlockedWords(text: string): void {
  const blockedWordCount = findBlockedWords(text).length;
  if (blockedWordCount > 0) {
    throw new Error(
      `notification text must have 0 blocked words, got ${blockedWordCount}`,
    );
  }
}
