import { RECORD_TYPES, type RecordType } from '@sorrel/domain';
import type { Clock } from '../platform/clock';
import type { Unsubscribe } from '../platform/unsubscribe';
import type { AccountStorage } from './AccountStorage';
import { MonthSummaryStore } from './MonthSummaryStore';
import { RecordTable } from './RecordTable';
import { TaskQueue } from './TaskQueue';

/**
 * One account's synced records on this phone. Reads from memory are
 * synchronous; everything that touches storage goes through runExclusive.
 */
export class LocalDatabase {
  readonly tables: { [T in RecordType]: RecordTable<T> };
  readonly summaries: MonthSummaryStore;
  private readonly listeners = new Set<() => void>();
  private readonly queue = new TaskQueue();
  private hasOpened = false;

  constructor(
    private readonly storage: AccountStorage,
    clock: Clock,
  ) {
    this.tables = {
      messages: new RecordTable('messages', storage, clock),
      profile: new RecordTable('profile', storage, clock),
      addresses: new RecordTable('addresses', storage, clock),
      foodEntries: new RecordTable('foodEntries', storage, clock, months =>
        this.summaries.invalidateMonths(months),
      ),
      customFoods: new RecordTable('customFoods', storage, clock),
      favoriteFoods: new RecordTable('favoriteFoods', storage, clock),
      weeklyFocus: new RecordTable('weeklyFocus', storage, clock),
      habitTicks: new RecordTable('habitTicks', storage, clock),
      badges: new RecordTable('badges', storage, clock),
      weighIns: new RecordTable('weighIns', storage, clock),
    };
    this.summaries = new MonthSummaryStore(storage, this.tables.foodEntries);
  }

  /** Until the database is open, every table is empty. */
  isOpen(): boolean {
    return this.hasOpened;
  }

  async open(): Promise<void> {
    if (!this.hasOpened) {
      await this.runExclusive(() => undefined);
    }
  }

  /** Calls `listener` after each operation. */
  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Runs `operation` after all earlier ones, opening the database first. */
  runExclusive<T>(operation: () => T | Promise<T>): Promise<T> {
    return this.queue.runTask(async () => {
      try {
        await this.ensureOpen();
        return await operation();
      } finally {
        this.listeners.forEach(listener => listener());
      }
    });
  }

  /** Reads the outbox and the pull states, but no confirmed record. */
  private async ensureOpen(): Promise<void> {
    if (this.hasOpened) {
      return;
    }
    const storedNames = await this.storage.listNames();
    await Promise.all(
      RECORD_TYPES.map(type => this.tables[type].open(storedNames)),
    );
    this.hasOpened = true;
  }
}
