import {
  RECORD_TYPES,
  type RecordMutation,
  type RecordType,
} from '@sorrel/domain';
import { storeVersions } from './storeVersions';
import type { SyncRun } from './syncRun';

const BATCH_SIZE = 25;

/** Pushes every pending mutation. Rejects when the server is unreachable. */
export async function flushOutbox(run: SyncRun): Promise<void> {
  await run.database.open();
  for (const type of RECORD_TYPES) {
    await flushRecordType(run, type);
  }
}

async function flushRecordType<T extends RecordType>(
  run: SyncRun,
  type: T,
): Promise<void> {
  // A transaction has one syncedAt, and syncedAt orders the message thread.
  const batchSize = type === 'messages' ? 1 : BATCH_SIZE;
  const mutations = run.database.tables[type].outbox.listMutations();
  for (let index = 0; index < mutations.length; index += batchSize) {
    await pushBatch(run, type, mutations.slice(index, index + batchSize));
  }
}

async function pushBatch<T extends RecordType>(
  run: SyncRun,
  type: T,
  mutations: RecordMutation<T>[],
): Promise<void> {
  const { database, server, signal } = run;
  if (signal.aborted) {
    return;
  }
  const { outbox } = database.tables[type];
  const result = await server.pushMutations(type, mutations);
  if (result.status === 'confirmed') {
    await database.runExclusive(async () => {
      if (!signal.aborted) {
        await storeVersions(database, type, result.versions);
        await outbox.removeMutations(mutations);
      }
    });
  } else if (mutations.length > 1) {
    // One refused mutation fails its whole transaction.
    for (const mutation of mutations) {
      await pushBatch(run, type, [mutation]);
    }
  } else {
    await database.runExclusive(() =>
      mutations.forEach(mutation => outbox.markRefused(mutation)),
    );
  }
}
