import {
  encodeCatalogFood,
  getFoodOrigin,
  type CatalogRecord,
} from '../catalog';
import type { Food } from '../nutrition';
import { extractTerms } from './terms';

/** A food with the data that ranks it. */
export interface CatalogEntry {
  food: Food;
  /** 0..1. */
  popularity: number;
  /** Other complete names of the food. */
  aliases: string[];
  /** Further text that the food can be found by. */
  keywords: string;
}

const PACK_SIZE_PATTERN =
  /^\d+ (?=[a-z]{3})| ([\d.]+ ?(ml|cl|l|kg|pk)|\d{3} ?g)\b/gi;

/** Scoring takes the last term as what the food is, so "Tuna in brine" becomes "brine Tuna". */
function moveHeadNounLast(name: string): string {
  return name.replace(/^(.+?) (?:in|with) (.+)$/i, '$2 $1');
}

/** "Heinz Ketchup" by Heinz gets the same terms as "Ketchup" by Heinz. */
function extractNameTerms(name: string, brandTerms: string[]): string[] {
  const terms = extractTerms(
    moveHeadNounLast(name.replace(PACK_SIZE_PATTERN, '')),
  );
  const termsWithoutBrand = terms.filter(term => !brandTerms.includes(term));
  return termsWithoutBrand.length > 0 ? termsWithoutBrand : terms;
}

export function createCatalogRecord({
  food,
  popularity,
  aliases,
  keywords,
}: CatalogEntry): CatalogRecord {
  const brandTerms = extractTerms(food.brand ?? '');
  const termsByName = [food.name, ...aliases].map(name =>
    extractNameTerms(name, brandTerms),
  );
  const primaryTerms = brandTerms.concat(...termsByName);
  const keywordTerms = extractTerms(
    `${food.name} ${food.detail ?? ''} ${keywords}`,
  ).filter(term => !primaryTerms.includes(term));
  return {
    barcode: food.barcode ?? '',
    isGeneric: getFoodOrigin(food.id) === 'cofid',
    popularity,
    nameTerms: termsByName.map(terms => terms.join(' ')).join('|'),
    brandTerms: brandTerms.join(' '),
    keywordTerms: keywordTerms.join(' '),
    foodJson: encodeCatalogFood(food),
  };
}
