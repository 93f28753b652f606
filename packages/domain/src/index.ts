export * from './accounts';
export * from './calendar';
export * from './callables';
export * from './nutrition';
export * from './text';
export * from './weight';
