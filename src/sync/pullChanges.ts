import { RECORD_TYPES, type RecordType } from '@sorrel/domain';
import { storeVersions } from './storeVersions';
import type { SyncRun } from './syncRun';

/** Messages arrive through a listener instead. */
export const PULLED_RECORD_TYPES = RECORD_TYPES.filter(
  type => type !== 'messages',
);

/** Pulls every record type. A failure of one does not interrupt the others. */
export async function pullChanges(run: SyncRun): Promise<void> {
  await run.database.open();
  const badgesPull = pullRecordType(run, 'badges');
  const otherPulls = PULLED_RECORD_TYPES.filter(type => type !== 'badges').map(
    async type => {
      // Entries that arrived before their badge would earn it a second time here.
      if (type === 'foodEntries') {
        await Promise.allSettled([badgesPull]);
      }
      await pullRecordType(run, type);
    },
  );
  const results = await Promise.allSettled([badgesPull, ...otherPulls]);
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}

async function pullRecordType(run: SyncRun, type: RecordType): Promise<void> {
  let isUpToDate = false;
  while (!isUpToDate && !run.signal.aborted) {
    isUpToDate = await pullNextPage(run, type);
  }
}

/** Resolves to true when no page remains. */
async function pullNextPage<T extends RecordType>(
  { database, server, signal }: SyncRun,
  type: T,
): Promise<boolean> {
  const { confirmed } = database.tables[type];
  const state = confirmed.getPullState();
  const page = await server.pullPage(type, state.cursor);
  return database.runExclusive(async () => {
    if (signal.aborted) {
      return false;
    }
    await storeVersions(database, type, page.versions);
    // A corrupt partition has reset the cursor since this page was requested.
    if (confirmed.getPullState() !== state) {
      return false;
    }
    if (page.nextCursor || !state.hasPulled) {
      await confirmed.setPullState({
        cursor: page.nextCursor ?? state.cursor,
        hasPulled: state.hasPulled || page.isLastPage,
      });
    }
    return page.isLastPage;
  });
}
