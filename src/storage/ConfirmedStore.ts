import type { RecordType, RecordVersion } from '@sorrel/domain';
import * as v from 'valibot';
import type { AccountStorage } from './AccountStorage';
import { getPartitionFormat } from './partitionFormats';

/** The syncedAt timestamp and id of the last document pulled. */
const pullCursorSchema = v.object({
  seconds: v.number(),
  nanoseconds: v.number(),
  id: v.string(),
});
export type PullCursor = v.InferOutput<typeof pullCursorSchema>;

const pullStateSchema = v.object({
  cursor: v.nullable(pullCursorSchema),
  /** True once a pull has reached its last page. */
  hasPulled: v.boolean(),
});
export type PullState = v.InferOutput<typeof pullStateSchema>;

const INITIAL_PULL_STATE: PullState = { cursor: null, hasPulled: false };

type VersionsById<T extends RecordType> = Map<string, RecordVersion<T>>;

/**
 * The server-confirmed versions of one record type, stored as one value per
 * partition and loaded on demand.
 */
export class ConfirmedStore<T extends RecordType> {
  private readonly unloadedPartitions = new Set<string>();
  private readonly loadedPartitions = new Map<string, VersionsById<T>>();
  private readonly namePrefix: string;
  private readonly pullStateName: string;
  private pullState = INITIAL_PULL_STATE;

  constructor(
    private readonly storage: AccountStorage,
    private readonly type: T,
    private readonly onChange: (partitions: string[]) => void,
  ) {
    this.namePrefix = `records/${type}/`;
    this.pullStateName = `pullState/${type}`;
  }

  async open(storedNames: readonly string[]): Promise<void> {
    for (const name of storedNames) {
      if (name.startsWith(this.namePrefix)) {
        this.unloadedPartitions.add(name.slice(this.namePrefix.length));
      }
    }
    const { values } = await this.storage.readValues(
      [this.pullStateName],
      pullStateSchema,
    );
    this.pullState = values.get(this.pullStateName) ?? INITIAL_PULL_STATE;
  }

  listPartitions(): string[] {
    return [...this.unloadedPartitions, ...this.loadedPartitions.keys()];
  }

  isLoaded(partition: string): boolean {
    return !this.unloadedPartitions.has(partition);
  }

  async loadPartitions(partitions: readonly string[]): Promise<void> {
    const unloaded = [...new Set(partitions)].filter(
      partition => !this.isLoaded(partition),
    );
    const { values, corruptNames } = await this.storage.readValues(
      unloaded.map(partition => this.namePrefix + partition),
      getPartitionFormat(this.type).schema,
    );
    if (corruptNames.length > 0) {
      // In this order, a restart between the two writes still re-pulls.
      await this.setPullState(INITIAL_PULL_STATE);
      await this.storage.removeValues(corruptNames);
    }
    for (const partition of unloaded) {
      const versions = values.get(this.namePrefix + partition) ?? [];
      this.loadedPartitions.set(
        partition,
        new Map(versions.map(version => [version.id, version])),
      );
      this.unloadedPartitions.delete(partition);
    }
  }

  /** `partition` must be loaded. */
  listVersions(partition: string): RecordVersion<T>[] {
    return [...(this.loadedPartitions.get(partition)?.values() ?? [])];
  }

  /** Searches the loaded partitions. */
  findVersion(id: string): RecordVersion<T> | undefined {
    for (const versionsById of this.loadedPartitions.values()) {
      const version = versionsById.get(id);
      if (version) {
        return version;
      }
    }
    return undefined;
  }

  /** Skips an outdated version: a pulled page can arrive after a later push. */
  async putVersions(versions: readonly RecordVersion<T>[]): Promise<void> {
    await this.loadPartitions(versions.map(version => version.partition));
    const changed = new Map<string, VersionsById<T>>();
    for (const version of versions) {
      const versionsById =
        changed.get(version.partition) ??
        new Map(this.loadedPartitions.get(version.partition));
      const current = versionsById.get(version.id);
      if (!current || version.updatedAt >= current.updatedAt) {
        versionsById.set(version.id, version);
      }
      changed.set(version.partition, versionsById);
    }
    const valuesByName = new Map<string, unknown>();
    const { encodeVersions } = getPartitionFormat(this.type);
    for (const [partition, versionsById] of changed) {
      valuesByName.set(
        this.namePrefix + partition,
        encodeVersions([...versionsById.values()]),
      );
    }
    await this.storage.writeValues(valuesByName);
    for (const [partition, versionsById] of changed) {
      this.loadedPartitions.set(partition, versionsById);
    }
    this.onChange([...changed.keys()]);
  }

  getPullState(): PullState {
    return this.pullState;
  }

  async setPullState(pullState: PullState): Promise<void> {
    await this.storage.writeValues(new Map([[this.pullStateName, pullState]]));
    this.pullState = pullState;
  }
}
