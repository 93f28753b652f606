import type { RecordType, RecordVersion } from '@sorrel/domain';
import type { LocalDatabase } from '../storage/LocalDatabase';

/**
 * Stores versions that the server has confirmed. Callers remove the mutation
 * or advance the cursor afterwards, so an interrupted call is repeated.
 */
export async function storeVersions<T extends RecordType>(
  database: LocalDatabase,
  type: T,
  versions: readonly RecordVersion<T>[],
): Promise<void> {
  if (versions.length === 0) {
    return;
  }
  await database.tables[type].confirmed.putVersions(versions);
  if (type === 'foodEntries') {
    const months = new Set(versions.map(version => version.partition));
    await database.summaries.storeSummaries([...months]);
  }
}
