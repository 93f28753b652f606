import {
  buildFoodIndex,
  encodeCatalogLine,
  FOOD_SHARD_IDS,
  getFoodShardId,
  MAX_UNKNOWN_TERM_FREQUENCY,
  type CatalogRecord,
} from '@sorrel/domain';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { compressShard } from '../../functions/src/foods/shardCompression';
import { BUNDLED_CATALOG_PATH, getShardPath, OUTPUT_DIRECTORY } from './paths';

const BUNDLED_PRODUCT_COUNT = 12_000;

/** Without these, the phone would take the name of a product it lacks for a misspelling. */
function listTermFrequencies(
  records: CatalogRecord[],
): { term: string; frequency: number }[] {
  const index = buildFoodIndex(records);
  return index
    .listTerms()
    .map(term => ({ term, frequency: index.getFrequency(term) }))
    .filter(({ frequency }) => frequency > MAX_UNKNOWN_TERM_FREQUENCY);
}

function writeBundledCatalog(records: CatalogRecord[]): void {
  const genericRecords = records.filter(record => record.isGeneric);
  const productRecords = records
    .filter(record => !record.isGeneric)
    .slice(0, BUNDLED_PRODUCT_COUNT);
  const lines = [...genericRecords, ...productRecords].map(encodeCatalogLine);
  mkdirSync(path.dirname(BUNDLED_CATALOG_PATH), { recursive: true });
  writeFileSync(
    BUNDLED_CATALOG_PATH,
    JSON.stringify({ lines, termFrequencies: listTermFrequencies(records) }),
  );
}

function writeShards(records: CatalogRecord[]): void {
  const linesByShardId = new Map(
    FOOD_SHARD_IDS.map((shardId): [string, string[]] => [shardId, []]),
  );
  for (const record of records) {
    linesByShardId
      .get(getFoodShardId(record.barcode))
      ?.push(encodeCatalogLine(record));
  }
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [shardId, lines] of linesByShardId) {
    writeFileSync(getShardPath(shardId), compressShard(lines));
  }
}

/** Writes the app's part and the server's shards. `records` are in descending popularity. */
export function writeCatalog(records: CatalogRecord[]): void {
  writeBundledCatalog(records);
  writeShards(records);
}
