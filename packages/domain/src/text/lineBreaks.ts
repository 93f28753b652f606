/** Replaces spaces with no-break spaces, so that a figure stays with its unit. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}
