export * from './nutrition';
