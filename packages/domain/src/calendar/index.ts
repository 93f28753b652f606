export * from './dateFormats';
export * from './dates';
export * from './isoTimestamps';
export * from './ukTime';
