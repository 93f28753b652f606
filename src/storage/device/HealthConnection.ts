import {
  createImportedWeighIns,
  DAY_MS,
  getLocalDate,
  getRecentStepsStartDate,
  mergeStepDays,
} from '@sorrel/domain';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import { logFailure } from '../../helpers/logFailure';
import type { AppLifecycle } from '../../platform/appLifecycle';
import type { Clock } from '../../platform/clock';
import type { HealthAccess, HealthStore } from '../../platform/healthStore';
import type { Unsubscribe } from '../../platform/unsubscribe';
import type { RecordStore } from '../../sync/RecordStore';
import { TaskQueue } from '../TaskQueue';
import type { ValueStore } from '../valueStore';
import {
  EMPTY_HEALTH_CACHE,
  getHealthStatus,
  hasHealthPermission,
  type HealthCache,
  type HealthStatus,
} from './healthCache';

const WEIGHT_IMPORT_WINDOW_MS = 365 * DAY_MS;

interface HealthConnectionDependencies {
  healthStore: HealthStore;
  clock: Clock;
  appLifecycle: AppLifecycle;
  cacheStore: ValueStore<HealthCache>;
  /** Receives weigh-ins and healthSyncEnabled, and never steps. */
  recordStore: Pick<RecordStore, 'createRecords' | 'updateProfile'>;
}

interface HealthState {
  /** Null until it has been read. */
  cache: HealthCache | null;
  hasImportFailed: boolean;
}

/**
 * One account's connection to this phone's health store. The profile's
 * healthSyncEnabled is written but never read, because another phone may have
 * set it and consent is per phone.
 */
export class HealthConnection {
  readonly store = createStore<HealthState>(() => ({
    cache: null,
    hasImportFailed: false,
  }));
  private readonly queue = new TaskQueue();
  private isStopped = false;

  constructor(private readonly dependencies: HealthConnectionDependencies) {}

  /** Imports now and on every return to the foreground. */
  startImports(): Unsubscribe {
    this.isStopped = false;
    void this.importHealthData();
    const unsubscribe = this.dependencies.appLifecycle.subscribe(state => {
      if (state === 'active') {
        void this.importHealthData();
      }
    });
    return () => {
      this.isStopped = true;
      unsubscribe();
    };
  }

  /** Shows the system prompt and starts an import, which it does not await. */
  async connectHealthStore(): Promise<HealthStatus> {
    const access = await this.dependencies.healthStore.requestAccess();
    await this.queue.runTask(async () => {
      await this.updateCache({ isEnabled: true, access });
      await this.recordAccess(access);
    });
    void this.importHealthData();
    return getHealthStatus(this.store.getState().cache);
  }

  /** Keeps the cached steps, so that badge progress survives a reconnection. */
  disconnectHealthStore(): Promise<void> {
    return this.queue.runTask(async () => {
      await this.updateCache({ isEnabled: false, wasGranted: false });
      await this.dependencies.recordStore.updateProfile({
        healthSyncEnabled: false,
      });
    });
  }

  /** Never rejects: a failure sets hasImportFailed. */
  async importHealthData(): Promise<void> {
    try {
      await this.queue.runTask(async () => {
        await this.readCache();
        await this.recordAccess(
          await this.dependencies.healthStore.getAccess(),
        );
        await this.importSteps();
        await this.importWeights();
      });
      this.store.setState({ hasImportFailed: false });
    } catch (error) {
      logFailure('importHealthData', error);
      this.store.setState({ hasImportFailed: true });
    }
  }

  private async recordAccess(access: HealthAccess): Promise<void> {
    const {
      isEnabled,
      wasGranted,
      access: previousAccess,
    } = await this.readCache();
    const isFirstGrant =
      isEnabled && !wasGranted && access.status === 'granted';
    if (isFirstGrant && !this.isStopped) {
      await this.dependencies.recordStore.updateProfile({
        healthSyncEnabled: true,
      });
    }
    if (isFirstGrant || !shallow(access, previousAccess)) {
      await this.updateCache({
        access,
        wasGranted: wasGranted || isFirstGrant,
      });
    }
  }

  private async importSteps(): Promise<void> {
    const { healthStore, clock } = this.dependencies;
    const cache = await this.readCache();
    if (!hasHealthPermission(cache, 'canReadSteps')) {
      return;
    }
    // Recent days are read again because a watch can deliver its steps late.
    const today = getLocalDate(clock.getNowMs());
    const recentStartDate = getRecentStepsStartDate(today);
    const lastImportDate = cache.lastStepImportDate ?? today;
    const importedDays = await healthStore.readDailySteps(
      lastImportDate < recentStartDate ? lastImportDate : recentStartDate,
      today,
    );
    await this.updateCache({
      stepDays: mergeStepDays(cache.stepDays, importedDays),
      lastStepImportDate: today,
    });
  }

  private async importWeights(): Promise<void> {
    const { healthStore, clock, recordStore } = this.dependencies;
    if (!hasHealthPermission(await this.readCache(), 'canReadWeight')) {
      return;
    }
    const nowMs = clock.getNowMs();
    const samples = await healthStore.readWeightSamples({
      startMs: nowMs - WEIGHT_IMPORT_WINDOW_MS,
      endMs: nowMs + 1,
    });
    if (samples.length > 0 && !this.isStopped) {
      await recordStore.createRecords(
        'weighIns',
        createImportedWeighIns(samples),
      );
    }
  }

  private async readCache(): Promise<HealthCache> {
    const cache =
      this.store.getState().cache ??
      (await this.dependencies.cacheStore.readValue()) ??
      EMPTY_HEALTH_CACHE;
    this.store.setState({ cache });
    return cache;
  }

  private async updateCache(changes: Partial<HealthCache>): Promise<void> {
    const previousCache = await this.readCache();
    const cache = { ...previousCache, ...changes };
    const isUnchanged = JSON.stringify(cache) === JSON.stringify(previousCache);
    // An import that outlives the session must not undo the wipe of a deleted account.
    if (isUnchanged || this.isStopped) {
      return;
    }
    await this.dependencies.cacheStore.writeValue(cache);
    this.store.setState({ cache });
  }
}
