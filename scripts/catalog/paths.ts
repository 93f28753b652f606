import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'data');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/catalog');
export const BUNDLED_CATALOG_PATH = path.join(
  ROOT_DIRECTORY,
  'src/generated/bundledCatalog.json',
);

export function getShardPath(shardId: string): string {
  return path.join(OUTPUT_DIRECTORY, `${shardId}.gz`);
}
