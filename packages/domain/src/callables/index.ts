export * from './definition';
export * from './errors';
export * from './functionsUrl';
export * from './inputSchemas';
