export * from './product';
export * from './productCallables';
