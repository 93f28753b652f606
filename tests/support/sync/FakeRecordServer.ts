import {
  applyMutation,
  type RecordByType,
  type RecordMutation,
  type RecordType,
  type RecordVersion,
} from '@sorrel/domain';
import type { PullCursor } from '../../../src/storage/ConfirmedStore';
import type {
  PullPage,
  PushResult,
  RecordServer,
} from '../../../src/sync/recordServer';

/** Ordered by syncedAt, which is unique. */
type Collection<T extends RecordType> = Map<
  string,
  { version: RecordVersion<T>; syncedAt: number }
>;

export class FakeRecordServer implements RecordServer {
  readonly refusedIds = new Set<string>();
  pulledDocumentCount = 0;
  private lastSyncedAt = 0;
  private readonly collections: { [T in RecordType]: Collection<T> } = {
    messages: new Map(),
    profile: new Map(),
    addresses: new Map(),
    foodEntries: new Map(),
    customFoods: new Map(),
    favoriteFoods: new Map(),
    weeklyFocus: new Map(),
    habitTicks: new Map(),
    badges: new Map(),
    weighIns: new Map(),
  };

  constructor(private readonly pageSize = 200) {}

  async pushMutations<T extends RecordType>(
    type: T,
    mutations: readonly RecordMutation<T>[],
  ): Promise<PushResult<T>> {
    if (mutations.some(({ version }) => this.refusedIds.has(version.id))) {
      return { status: 'refused' };
    }
    const collection: Collection<T> = this.collections[type];
    const versions = mutations.map(mutation => {
      const current = collection.get(mutation.version.id)?.version;
      const version = applyMutation(current, mutation);
      if (version !== current) {
        collection.delete(version.id);
        collection.set(version.id, { version, syncedAt: ++this.lastSyncedAt });
      }
      return version;
    });
    return { status: 'confirmed', versions };
  }

  async pullPage<T extends RecordType>(
    type: T,
    cursor: PullCursor | null,
  ): Promise<PullPage<T>> {
    const collection: Collection<T> = this.collections[type];
    const documents = [...collection.values()]
      .filter(({ syncedAt }) => syncedAt > (cursor?.seconds ?? 0))
      .slice(0, this.pageSize);
    this.pulledDocumentCount += documents.length;
    const last = documents[documents.length - 1];
    return {
      versions: documents.map(({ version }) => version),
      nextCursor: last
        ? { seconds: last.syncedAt, nanoseconds: 0, id: last.version.id }
        : null,
      isLastPage: documents.length < this.pageSize,
    };
  }

  /** Returns the records without tombstones, in order of arrival. */
  listRecords<T extends RecordType>(type: T): RecordByType[T][] {
    const collection: Collection<T> = this.collections[type];
    return [...collection.values()].flatMap(({ version }) =>
      version.record ? [version.record] : [],
    );
  }
}
