export * from './definition';
export * from './errors';
