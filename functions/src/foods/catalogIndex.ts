import {
  buildFoodIndex,
  decodeCatalogLine,
  FOOD_SHARD_IDS,
  type FoodIndex,
} from '@sorrel/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { fetchShardLines } from './foodShards';

let indexPromise: Promise<FoodIndex> | null = null;

async function fetchCatalogIndex(firestore: Firestore): Promise<FoodIndex> {
  const shards = await Promise.all(
    FOOD_SHARD_IDS.map(shardId => fetchShardLines(firestore, shardId)),
  );
  return buildFoodIndex(shards.flat().map(decodeCatalogLine));
}

/** Builds the index once per instance. After a failure, the next call tries again. */
export function getCatalogIndex(firestore: Firestore): Promise<FoodIndex> {
  indexPromise ??= fetchCatalogIndex(firestore).catch((error: unknown) => {
    indexPromise = null;
    throw error;
  });
  return indexPromise;
}
