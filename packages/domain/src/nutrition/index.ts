export * from './food';
export * from './macros';
export * from './targetsInput';
