import { splitMealParts } from './mealParts';

const FEW_RESULTS_COUNT = 5;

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
  const parts = splitMealParts(text);
  if (parts[0] !== text) {
    return parts;
  }
  const words = text.split(' ');
  return resultCount === 0 && words.length > 1
    ? [words.slice(1).join(' '), words.slice(0, -1).join(' ')]
    : [];
}
