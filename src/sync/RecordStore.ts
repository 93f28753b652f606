import {
  RECORD_TYPES,
  type MonthSummary,
  type Profile,
  type ProfileSettings,
  type RecordByType,
  type RecordType,
} from '@sorrel/domain';
import type { Unsubscribe } from '../platform/unsubscribe';
import type { LocalDatabase } from '../storage/LocalDatabase';
import type { RecordSyncState } from '../storage/Outbox';
import type { MonthRange } from '../storage/RecordTable';

type AnyOutbox = LocalDatabase['tables'][RecordType]['outbox'];
type EditableType = Exclude<RecordType, 'profile' | 'badges' | 'messages'>;
type CreateOnlyType = 'badges' | 'messages' | 'weighIns';

/**
 * Reads and writes synced records without waiting for the network. A write
 * resolves once it is in the outbox; if storage rejects it, the write rejects
 * and nothing changes.
 */
export class RecordStore {
  constructor(
    private readonly database: LocalDatabase,
    readonly defaultProfile: Profile,
    private readonly onWrite: () => void,
  ) {}

  subscribe = (listener: () => void): Unsubscribe =>
    this.database.subscribe(listener);

  /** Returns null until readRecords has loaded `range`. */
  getRecords<T extends RecordType>(
    type: T,
    range: MonthRange | null = null,
  ): readonly RecordByType[T][] | null {
    const { database } = this;
    return database.isOpen() ? database.tables[type].getSnapshot(range) : null;
  }

  /** Reads the records in `range`, or every record of `type`. */
  readRecords<T extends RecordType>(
    type: T,
    range: MonthRange | null = null,
  ): Promise<readonly RecordByType[T][]> {
    const table = this.database.tables[type];
    return this.database.runExclusive(async () => {
      await table.confirmed.loadPartitions(table.listPartitions(range));
      return table.getSnapshot(range) ?? [];
    });
  }

  /** Returns null until readMonthSummaries has loaded them. */
  getMonthSummaries(): readonly MonthSummary[] | null {
    const { database } = this;
    return database.isOpen() ? database.summaries.getSnapshot() : null;
  }

  readMonthSummaries(): Promise<readonly MonthSummary[]> {
    const { summaries } = this.database;
    return this.database.runExclusive(async () => {
      await summaries.loadSummaries();
      return summaries.getSnapshot() ?? [];
    });
  }

  /** Adds or replaces `records` in one storage write. */
  saveRecords<T extends EditableType>(
    type: T,
    records: readonly RecordByType[T][],
  ): Promise<void> {
    return this.runWrite(() => this.database.tables[type].saveRecords(records));
  }

  /** Saving a deleted record again restores it. */
  deleteRecords<T extends EditableType>(
    type: T,
    records: readonly RecordByType[T][],
  ): Promise<void> {
    return this.runWrite(() =>
      this.database.tables[type].deleteRecords(records),
    );
  }

  /**
   * Adds each record whose id has never been used, here or on the server.
   * Resolves to the records that were new to this phone.
   */
  createRecords<T extends CreateOnlyType>(
    type: T,
    records: readonly RecordByType[T][],
  ): Promise<RecordByType[T][]> {
    return this.runWrite(() =>
      this.database.tables[type].createRecords(records),
    );
  }

  /**
   * The server receives only the fields in `changes`, so an edit before the
   * first pull does not replace the other settings with defaults.
   */
  updateProfile(changes: Partial<ProfileSettings>): Promise<void> {
    const table = this.database.tables.profile;
    return this.runWrite(async () => {
      await table.confirmed.loadPartitions(table.listPartitions(null));
      const profile = table.getSnapshot(null)?.[0] ?? this.defaultProfile;
      const pending = table.outbox.findMutation(profile.id);
      const changedFields = new Set([
        ...(pending?.changedFields ?? []),
        ...Object.keys(changes),
      ]);
      await table.saveRecords([{ ...profile, ...changes }], [...changedFields]);
    });
  }

  /** While false, the account may have records that this phone lacks. */
  hasPulled(type: RecordType): boolean {
    return this.database.tables[type].confirmed.getPullState().hasPulled;
  }

  getSyncState(type: RecordType, id: string): RecordSyncState {
    return this.database.tables[type].outbox.getSyncState(id);
  }

  /** Includes the refused mutations. */
  countPendingMutations(): number {
    return this.sumOutboxCounts(outbox => outbox.countMutations());
  }

  countRefusedMutations(): number {
    return this.sumOutboxCounts(outbox => outbox.countRefusedMutations());
  }

  countCorruptMutations(): number {
    return this.sumOutboxCounts(outbox => outbox.countCorruptMutations());
  }

  private sumOutboxCounts(getCount: (outbox: AnyOutbox) => number): number {
    return RECORD_TYPES.reduce(
      (total, type) => total + getCount(this.database.tables[type].outbox),
      0,
    );
  }

  private async runWrite<T>(write: () => Promise<T>): Promise<T> {
    const result = await this.database.runExclusive(write);
    this.onWrite();
    return result;
  }
}
