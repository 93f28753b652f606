import { FOOD_SHARDS_COLLECTION } from '@sorrel/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { decompressShard } from './shardCompression';

/** Reads the catalog lines of one shard. A missing shard is an error, never "not found". */
export async function fetchShardLines(
  firestore: Firestore,
  shardId: string,
): Promise<string[]> {
  const snapshot = await firestore
    .collection(FOOD_SHARDS_COLLECTION)
    .doc(shardId)
    .get();
  const gzippedLines: unknown = snapshot.get('gzippedLines');
  if (!Buffer.isBuffer(gzippedLines)) {
    throw new Error(
      `${snapshot.ref.path} has no gzippedLines; run "npm run catalog:load"`,
    );
  }
  return decompressShard(gzippedLines);
}
