import {
  applyMutation,
  CREATE_ONLY_UPDATED_AT,
  RECORD_DEFINITIONS,
  type RecordByType,
  type RecordType,
  type RecordVersion,
} from '@sorrel/domain';
import * as v from 'valibot';
import type { Clock } from '../platform/clock';
import type { AccountStorage } from './AccountStorage';
import { ConfirmedStore } from './ConfirmedStore';
import { Outbox } from './Outbox';

/** Both months are included. */
export interface MonthRange {
  fromMonth: string;
  toMonth: string;
}

/** The confirmed records of one type, overlaid with its pending mutations. */
export class RecordTable<T extends RecordType> {
  readonly confirmed: ConfirmedStore<T>;
  readonly outbox: Outbox<T>;
  private readonly snapshotsByRange = new Map<string, RecordByType[T][]>();

  constructor(
    private readonly type: T,
    storage: AccountStorage,
    private readonly clock: Clock,
    onChange?: (partitions: string[]) => void,
  ) {
    const handleChange = (partitions: string[]): void => {
      this.snapshotsByRange.clear();
      onChange?.(partitions);
    };
    this.confirmed = new ConfirmedStore(storage, type, handleChange);
    this.outbox = new Outbox(storage, type, handleChange);
  }

  async open(storedNames: readonly string[]): Promise<void> {
    await this.confirmed.open(storedNames);
    await this.outbox.open(storedNames);
  }

  /** Returns the partitions in `range`, or all for null, ascending. */
  listPartitions(range: MonthRange | null): string[] {
    const partitions = new Set(this.confirmed.listPartitions());
    for (const { version } of this.outbox.listMutations()) {
      partitions.add(version.partition);
    }
    return [...partitions]
      .filter(
        partition =>
          !range ||
          (partition >= range.fromMonth && partition <= range.toMonth),
      )
      .sort();
  }

  /** Returns null until `range` is loaded, then one array per change. */
  getSnapshot(range: MonthRange | null): RecordByType[T][] | null {
    const key = range ? `${range.fromMonth}/${range.toMonth}` : '';
    const cached = this.snapshotsByRange.get(key);
    if (cached) {
      return cached;
    }
    const partitions = this.listPartitions(range);
    if (!partitions.every(partition => this.confirmed.isLoaded(partition))) {
      return null;
    }
    const records = this.listRecords(partitions);
    this.snapshotsByRange.set(key, records);
    return records;
  }

  /** Every partition in `partitions` must be loaded. */
  listRecords(partitions: readonly string[]): RecordByType[T][] {
    const versionsById = new Map<string, RecordVersion<T>>();
    for (const partition of partitions) {
      for (const version of this.confirmed.listVersions(partition)) {
        versionsById.set(version.id, version);
      }
    }
    for (const mutation of this.outbox.listMutations()) {
      const { id, partition } = mutation.version;
      if (partitions.includes(partition)) {
        versionsById.set(id, applyMutation(versionsById.get(id), mutation));
      }
    }
    const records: RecordByType[T][] = [];
    for (const { record } of versionsById.values()) {
      if (record) {
        records.push(record);
      }
    }
    const { compare } = RECORD_DEFINITIONS[this.type];
    return compare ? records.sort(compare) : records;
  }

  async saveRecords(
    records: readonly RecordByType[T][],
    changedFields: string[] | null = null,
  ): Promise<void> {
    const versions = await this.createNextVersions(records);
    await this.outbox.addMutations(versions, changedFields);
  }

  async deleteRecords(records: readonly RecordByType[T][]): Promise<void> {
    const versions = await this.createNextVersions(records);
    await this.outbox.addMutations(
      versions.map(version => ({ ...version, record: null })),
    );
  }

  /** Skips each id that has a version or a tombstone; returns the others. */
  async createRecords(
    records: readonly RecordByType[T][],
  ): Promise<RecordByType[T][]> {
    await this.confirmed.loadPartitions(this.confirmed.listPartitions());
    const newRecords = records.filter(record => !this.findVersion(record.id));
    await this.outbox.addMutations(
      newRecords.map(record =>
        this.createVersion(record, CREATE_ONLY_UPDATED_AT),
      ),
    );
    return newRecords;
  }

  private findVersion(id: string): RecordVersion<T> | undefined {
    const version = this.confirmed.findVersion(id);
    const mutation = this.outbox.findMutation(id);
    return mutation ? applyMutation(version, mutation) : version;
  }

  private async createNextVersions(
    records: readonly RecordByType[T][],
  ): Promise<RecordVersion<T>[]> {
    const { getPartition } = RECORD_DEFINITIONS[this.type];
    await this.confirmed.loadPartitions(records.map(getPartition));
    const nowMs = this.clock.getNowMs();
    return records.map(record => {
      const previous = this.findVersion(record.id);
      // An edit supersedes the version it changed even when the clock is behind.
      const updatedAt = Math.max(nowMs, (previous?.updatedAt ?? 0) + 1);
      const version = this.createVersion(record, updatedAt);
      if (previous && previous.partition !== version.partition) {
        throw new Error(
          `${this.type}/${record.id} cannot move from partition ${previous.partition} to ${version.partition}`,
        );
      }
      return version;
    });
  }

  private createVersion(
    record: RecordByType[T],
    updatedAt: number,
  ): RecordVersion<T> {
    const { schema, getPartition } = RECORD_DEFINITIONS[this.type];
    return {
      id: record.id,
      partition: getPartition(record),
      updatedAt,
      // Parsing drops unknown fields, which the Firestore rules would refuse.
      record: v.parse(schema, record),
    };
  }
}
