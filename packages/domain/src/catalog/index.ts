export * from './catalogLine';
export * from './foodOrigin';
export * from './shards';
