export * from './food';
export * from './macros';
