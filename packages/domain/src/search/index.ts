export * from './createCatalogRecord';
export * from './foodCallables';
export * from './FoodIndex';
export { buildOwnFoodIndex } from './ownFoods';
export * from './parseFoodQuery';
export * from './resolveQueryAmount';
export * from './searchFoods';
export { extractTerms, splitWords } from './terms';
