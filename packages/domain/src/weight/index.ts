export * from './importedWeighIns';
export * from './weighInInput';
export * from './weightInput';
export * from './weightTrend';
export * from './weightUnits';
