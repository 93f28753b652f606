export * from './importedWeighIns';
export * from './weightInput';
export * from './weightUnits';
