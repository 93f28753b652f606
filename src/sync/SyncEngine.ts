import {
  createDefaultProfile,
  type ProfileIdentity,
  type ProfileSettings,
} from '@sorrel/domain';
import { createStore } from 'zustand/vanilla';
import type { AppLifecycle } from '../platform/appLifecycle';
import type { Clock } from '../platform/clock';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import type { NetworkMonitor } from '../platform/networkMonitor';
import type { Unsubscribe } from '../platform/unsubscribe';
import { AccountStorage } from '../storage/AccountStorage';
import { LocalDatabase } from '../storage/LocalDatabase';
import { flushOutbox } from './flushOutbox';
import { pullChanges, PULLED_RECORD_TYPES } from './pullChanges';
import type { RecordServer } from './recordServer';
import { RecordStore } from './RecordStore';
import { RetryingWorker } from './RetryingWorker';
import type { SyncRun } from './syncRun';

export interface SyncDependencies {
  /** What is known of the profile before its first pull. */
  user: Omit<ProfileIdentity, 'createdAt'> & Partial<ProfileSettings>;
  server: RecordServer;
  keyValueStorage: KeyValueStorage;
  clock: Clock;
  networkMonitor: NetworkMonitor;
  appLifecycle: AppLifecycle;
}

/** Decides when one account's records are pushed and pulled. */
export class SyncEngine {
  readonly recordStore: RecordStore;
  /** hasPullFailed is true from a failed pull until a success or requestSync. */
  readonly statusStore = createStore(() => ({ hasPullFailed: false }));
  private readonly database: LocalDatabase;
  private run: SyncRun | null = null;
  private flushWorker: RetryingWorker | null = null;
  private pullWorker: RetryingWorker | null = null;

  constructor(private readonly dependencies: SyncDependencies) {
    const { user, keyValueStorage, clock } = dependencies;
    const storage = new AccountStorage(keyValueStorage, user.id);
    this.database = new LocalDatabase(storage, clock);
    this.recordStore = new RecordStore(
      this.database,
      {
        ...createDefaultProfile({ ...user, createdAt: clock.getNowMs() }),
        ...user,
      },
      () => this.flushWorker?.requestRun(),
    );
  }

  /** Syncs now and on each trigger, until the returned function is called. */
  startSync(): Unsubscribe {
    const controller = new AbortController();
    this.createWorkers(controller.signal);
    const subscriptions = [
      this.dependencies.networkMonitor.subscribe(this.requestSync),
      this.subscribeToForeground(),
      this.subscribeToPullStateReset(),
    ];
    this.requestSync();
    return () => {
      controller.abort();
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.flushWorker?.cancelRetry();
      this.pullWorker?.cancelRetry();
    };
  }

  /** Does nothing while offline. */
  requestSync = (): void => {
    this.statusStore.setState({ hasPullFailed: false });
    this.flushWorker?.requestRun();
    this.pullWorker?.requestRun();
  };

  /** Resolves once this phone has every record on the server. Rejects when it is unreachable. */
  async pullRecords(): Promise<void> {
    if (this.run === null) {
      throw new Error('pullRecords requires a call to startSync first');
    }
    await pullChanges(this.run);
  }

  /** True on a new phone, and while a corrupt value is being pulled again. */
  isAwaitingFirstPull(): boolean {
    return (
      this.database.isOpen() &&
      this.countPulledTypes() < PULLED_RECORD_TYPES.length
    );
  }

  private createWorkers(signal: AbortSignal): void {
    const { server, networkMonitor } = this.dependencies;
    const run = { database: this.database, server, signal };
    this.run = run;
    const canRun = (): boolean => !signal.aborted && networkMonitor.isOnline();
    this.flushWorker = new RetryingWorker(async () => {
      await flushOutbox(run);
      return this.recordStore.countRefusedMutations() === 0;
    }, canRun);
    this.pullWorker = new RetryingWorker(async () => {
      const [result] = await Promise.allSettled([pullChanges(run)]);
      const hasPullFailed = result.status === 'rejected';
      this.statusStore.setState({ hasPullFailed });
      return !hasPullFailed;
    }, canRun);
  }

  /** Ignores inactive to active, which every iOS system prompt causes. */
  private subscribeToForeground(): Unsubscribe {
    const { appLifecycle } = this.dependencies;
    let wasInBackground = appLifecycle.getState() === 'background';
    return appLifecycle.subscribe(state => {
      if (state === 'background') {
        wasInBackground = true;
      } else if (state === 'active' && wasInBackground) {
        wasInBackground = false;
        this.requestSync();
      }
    });
  }

  /** Reading a corrupt partition resets the pull state of its record type. */
  private subscribeToPullStateReset(): Unsubscribe {
    let previousCount = this.countPulledTypes();
    return this.database.subscribe(() => {
      const count = this.countPulledTypes();
      if (count < previousCount) {
        this.pullWorker?.requestRun();
      }
      previousCount = count;
    });
  }

  private countPulledTypes(): number {
    return PULLED_RECORD_TYPES.filter(type => this.recordStore.hasPulled(type))
      .length;
  }
}
