export * from './fieldErrors';
