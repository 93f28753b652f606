export * from './serviceHours';
