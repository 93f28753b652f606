export * from './account';
export * from './searchTokens';
export * from './staff';
