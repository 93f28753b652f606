export * from './weightInput';
export * from './weightUnits';
