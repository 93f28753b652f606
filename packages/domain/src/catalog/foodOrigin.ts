export type FoodOrigin = 'cofid' | 'openFoodFacts' | 'custom';

/** The data set that a food comes from, which the prefix of its id encodes. */
export function getFoodOrigin(foodId: string): FoodOrigin {
  if (foodId.startsWith('cofid-')) {
    return 'cofid';
  }
  return foodId.startsWith('off-') ? 'openFoodFacts' : 'custom';
}
