import {
  createMutationSchema,
  type RecordMutation,
  type RecordType,
  type RecordVersion,
} from '@sorrel/domain';
import type { AccountStorage } from './AccountStorage';

export type RecordSyncState = 'synced' | 'pending' | 'refused';

/**
 * The pending mutations of one record type, at most one per id. Each has its
 * own key, so the outbox has no size limit and a corrupt value affects no other
 * mutation. Memory changes only after storage has accepted the change.
 */
export class Outbox<T extends RecordType> {
  private readonly mutationsById = new Map<string, RecordMutation<T>>();
  private readonly refusedMutations = new WeakSet<RecordMutation<T>>();
  private readonly namePrefix: string;
  private nextSequence = 0;
  private corruptCount = 0;

  constructor(
    private readonly storage: AccountStorage,
    private readonly type: T,
    private readonly onChange: (partitions: string[]) => void,
  ) {
    this.namePrefix = `outbox/${type}/`;
  }

  /** A corrupt mutation is skipped and stays in storage. */
  async open(storedNames: readonly string[]): Promise<void> {
    const { values, corruptNames } = await this.storage.readValues(
      storedNames.filter(name => name.startsWith(this.namePrefix)),
      createMutationSchema(this.type),
    );
    this.corruptCount = corruptNames.length;
    for (const mutation of values.values()) {
      this.mutationsById.set(mutation.version.id, mutation);
      this.nextSequence = Math.max(this.nextSequence, mutation.sequence + 1);
    }
  }

  countCorruptMutations(): number {
    return this.corruptCount;
  }

  findMutation(id: string): RecordMutation<T> | undefined {
    return this.mutationsById.get(id);
  }

  /** Returns the mutations in the order in which they were added. */
  listMutations(): RecordMutation<T>[] {
    return [...this.mutationsById.values()].sort(
      (left, right) => left.sequence - right.sequence,
    );
  }

  getSyncState(id: string): RecordSyncState {
    const mutation = this.findMutation(id);
    if (!mutation) {
      return 'synced';
    }
    return this.refusedMutations.has(mutation) ? 'refused' : 'pending';
  }

  countMutations(): number {
    return this.mutationsById.size;
  }

  countRefusedMutations(): number {
    return [...this.mutationsById.values()].filter(mutation =>
      this.refusedMutations.has(mutation),
    ).length;
  }

  /** Not persisted: every mutation is pushed again after a restart. */
  markRefused(mutation: RecordMutation<T>): void {
    this.refusedMutations.add(mutation);
  }

  async addMutations(
    versions: readonly RecordVersion<T>[],
    changedFields: string[] | null = null,
  ): Promise<void> {
    if (versions.length === 0) {
      return;
    }
    const mutationsByName = new Map<string, RecordMutation<T>>();
    for (const version of versions) {
      const mutation = {
        sequence: this.nextSequence++,
        version,
        changedFields,
      };
      mutationsByName.set(this.namePrefix + version.id, mutation);
    }
    try {
      await this.storage.writeValues(mutationsByName);
    } catch (error) {
      // On iOS, a failed write of several keys has still written some of them.
      await Promise.allSettled(
        versions.map(({ id }) => this.rollBackWrite(id)),
      );
      throw error;
    }
    for (const mutation of mutationsByName.values()) {
      this.mutationsById.set(mutation.version.id, mutation);
    }
    this.onChange(versions.map(version => version.partition));
  }

  /** Keeps any later mutation that has replaced one of `mutations`. */
  async removeMutations(
    mutations: readonly RecordMutation<T>[],
  ): Promise<void> {
    const versions = mutations
      .filter(mutation => this.findMutation(mutation.version.id) === mutation)
      .map(mutation => mutation.version);
    if (versions.length === 0) {
      return;
    }
    await this.storage.removeValues(
      versions.map(version => this.namePrefix + version.id),
    );
    versions.forEach(version => this.mutationsById.delete(version.id));
    this.onChange(versions.map(version => version.partition));
  }

  private rollBackWrite(id: string): Promise<void> {
    const name = this.namePrefix + id;
    const mutation = this.findMutation(id);
    return mutation
      ? this.storage.writeValues(new Map([[name, mutation]]))
      : this.storage.removeValues([name]);
  }
}
