function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export function getFirstName(displayName: string): string {
  return splitWords(displayName)[0] ?? '';
}

/** Returns the first letters of the first and last words of displayName. */
export function getInitials(displayName: string): string {
  const words = splitWords(displayName);
  return words
    .filter((_word, index) => index === 0 || index === words.length - 1)
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
