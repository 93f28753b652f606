import { FakeClock } from '../../../dev/fakes/FakeClock';
import { MemoryKeyValueStorage } from '../../../dev/fakes/MemoryKeyValueStorage';
import { AccountStorage } from '../../../src/storage/AccountStorage';
import { LocalDatabase } from '../../../src/storage/LocalDatabase';
import { flushOutbox } from '../../../src/sync/flushOutbox';
import { pullChanges } from '../../../src/sync/pullChanges';
import type { RecordServer } from '../../../src/sync/recordServer';
import { RecordStore } from '../../../src/sync/RecordStore';
import type { SyncRun } from '../../../src/sync/syncRun';
import { createTestRecords, TEST_NOW_MS } from '../testRecords';
import { CrashingStorage } from './CrashingStorage';
import { FakeConnection } from './FakeConnection';

interface AppProcess {
  storage: CrashingStorage;
  store: RecordStore;
  run: SyncRun;
}

/** A phone without sync triggers: it pushes and pulls only when told to. */
export class TestPhone {
  readonly disk = new MemoryKeyValueStorage();
  readonly clock = new FakeClock(TEST_NOW_MS);
  readonly connection: FakeConnection;
  private process: AppProcess;

  constructor(
    server: RecordServer,
    readonly userId = 'alex',
  ) {
    this.connection = new FakeConnection(server);
    this.process = this.launchApp();
  }

  get store(): RecordStore {
    return this.process.store;
  }

  get storage(): CrashingStorage {
    return this.process.storage;
  }

  restartApp(): void {
    this.storage.crashAfterWrites(0);
    this.process = this.launchApp();
  }

  flushOutbox(): Promise<void> {
    return flushOutbox(this.process.run);
  }

  pullChanges(): Promise<void> {
    return pullChanges(this.process.run);
  }

  async syncRecords(): Promise<void> {
    await this.flushOutbox();
    await this.pullChanges();
  }

  getStorageKey(name: string): string {
    return `sorrel/accounts/${this.userId}/v1/${name}`;
  }

  private launchApp(): AppProcess {
    const storage = new CrashingStorage(this.disk);
    const database = new LocalDatabase(
      new AccountStorage(storage, this.userId),
      this.clock,
    );
    const { profile } = createTestRecords(this.userId);
    const { signal } = new AbortController();
    return {
      storage,
      store: new RecordStore(database, profile, () => undefined),
      run: { database, server: this.connection, signal },
    };
  }
}
