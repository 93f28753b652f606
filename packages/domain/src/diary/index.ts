export * from './amountInput';
export * from './amounts';
export * from './customFood';
export * from './entries';
export * from './foodFormats';
export * from './history';
export * from './meals';
