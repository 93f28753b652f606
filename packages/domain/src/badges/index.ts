export * from './badgeFormats';
export * from './badges';
