export * from './lineBreaks';
export * from './names';
export * from './numbers';
