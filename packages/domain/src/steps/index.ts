export * from './stepDays';
