export * from './monthlyRecaps';
