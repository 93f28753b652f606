const FEW_RESULTS_COUNT = 5;
const MAX_PART_COUNT = 4;
const CONJUNCTION_PATTERN = / (?:and|with|on|&|\+) /;
const EXCLUSION_PATTERN = / (?:no|without) .*/;

/**
 * Shorter queries to try after `text` gave `resultCount` foods: the parts of
 * "beans on toast", or "mcdonalds fries" without its first or last word.
 */
export function listFallbackQueries(
  text: string,
  resultCount: number,
): string[] {
  if (resultCount >= FEW_RESULTS_COUNT) {
    return [];
  }
  const parts = text
    .replace(EXCLUSION_PATTERN, '')
    .split(CONJUNCTION_PATTERN, MAX_PART_COUNT);
  if (parts[0] !== text) {
    return parts;
  }
  const words = text.split(' ');
  return resultCount === 0 && words.length > 1
    ? [words.slice(1).join(' '), words.slice(0, -1).join(' ')]
    : [];
}
