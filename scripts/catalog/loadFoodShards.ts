import { FOOD_SHARD_IDS, FOOD_SHARDS_COLLECTION } from '@sorrel/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { getShardPath } from './paths';

/** Writes the built shards that differ from those in `firestore`, and returns their count. */
export async function loadFoodShards(firestore: Firestore): Promise<number> {
  const collection = firestore.collection(FOOD_SHARDS_COLLECTION);
  const references = FOOD_SHARD_IDS.map(shardId => collection.doc(shardId));
  const snapshots = await firestore.getAll(...references, {
    fieldMask: ['checksum'],
  });

  const writes = snapshots.flatMap(snapshot => {
    const gzippedLines = readFileSync(getShardPath(snapshot.id));
    const checksum = createHash('sha256').update(gzippedLines).digest('hex');
    return snapshot.get('checksum') === checksum
      ? []
      : [snapshot.ref.set({ gzippedLines, checksum })];
  });
  await Promise.all(writes);
  return writes.length;
}
