export * from './createCatalogRecord';
export * from './foodCallables';
export * from './FoodIndex';
export { buildOwnFoodIndex } from './ownFoods';
export * from './parseFoodQuery';
export * from './resolveQueryAmount';
export * from './searchFoods';
export { MAX_UNKNOWN_TERM_FREQUENCY } from './spelling';
export { extractTerms, splitWords } from './terms';
