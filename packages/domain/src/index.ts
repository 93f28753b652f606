export * from './calendar';
export * from './nutrition';
export * from './text';
export * from './weight';
