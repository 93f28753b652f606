import { setImmediate as waitForPendingPromises } from 'node:timers/promises';
import { createMutationSchema, type FoodEntry } from '@sorrel/domain';
import * as v from 'valibot';
import { createTestFoodEntry } from '../testRecords';
import type { ConnectionMode } from './FakeConnection';
import { FakeRecordServer } from './FakeRecordServer';
import { TestPhone } from './TestPhone';

/** Few ids, so that the phones often conflict. */
export const MODEL_ENTRIES = [
  createTestFoodEntry({ id: 'a', date: '2027-02-27' }),
  createTestFoodEntry({ id: 'b', date: '2027-03-01' }),
  createTestFoodEntry({ id: 'c', date: '2027-03-02' }),
];

export type PhoneAction =
  | { kind: 'save' | 'delete' | 'toggleRefusal'; entry: FoodEntry }
  | { kind: 'flush' | 'pull' | 'deliverResponses' | 'restart' }
  | { kind: 'crashAfterWrites'; writeCount: number }
  | { kind: 'setConnectionMode'; mode: ConnectionMode }
  | { kind: 'changeClock'; durationMs: number }
  | { kind: 'corruptValue'; name: string };

interface AcceptedWrite {
  id: string;
  updatedAt: number;
  /** null for a deletion. */
  grams: number | null;
}

/** Drives two phones, and records each write that a phone reported as saved. */
export class TwoPhoneModel {
  readonly server = new FakeRecordServer(2);
  readonly phones = [new TestPhone(this.server), new TestPhone(this.server)];
  private readonly acceptedWrites: AcceptedWrite[] = [];
  private lastGrams = 0;

  async performAction(phone: TestPhone, action: PhoneAction): Promise<void> {
    await this.startAction(phone, action);
    await waitForPendingPromises();
    if (phone.storage.hasCrashed) {
      phone.restartApp();
    }
  }

  /** Ends every fault, then syncs both phones. */
  async recoverFromFaults(): Promise<void> {
    this.server.refusedIds.clear();
    for (const phone of this.phones) {
      phone.storage.crashAfterWrites(Infinity);
      phone.connection.setMode('reliable');
      phone.connection.deliverDelayedResponses();
      await waitForPendingPromises();
      // A corrupt partition is detected when it is read.
      await phone.store.readRecords('foodEntries');
      await phone.flushOutbox();
    }
    for (const phone of this.phones) {
      await phone.pullChanges();
    }
  }

  /** Returns the grams of the last write to `id`, or of each write in a tie. */
  listExpectedGrams(id: string): (number | null)[] {
    const writes = this.acceptedWrites.filter(write => write.id === id);
    if (writes.length === 0) {
      return [null];
    }
    const lastUpdatedAt = Math.max(...writes.map(write => write.updatedAt));
    return writes
      .filter(write => write.updatedAt === lastUpdatedAt)
      .map(write => write.grams);
  }

  private async startAction(
    phone: TestPhone,
    action: PhoneAction,
  ): Promise<void> {
    switch (action.kind) {
      case 'save':
        return this.writeEntry(phone, action.entry, ++this.lastGrams);
      case 'delete':
        return this.writeEntry(phone, action.entry, null);
      // Not awaited: a run can fail, or stay in flight during later actions.
      case 'flush':
        return void Promise.allSettled([phone.flushOutbox()]);
      case 'pull':
        return void Promise.allSettled([phone.pullChanges()]);
      case 'deliverResponses':
        return phone.connection.deliverDelayedResponses();
      case 'setConnectionMode':
        return phone.connection.setMode(action.mode);
      case 'toggleRefusal':
        return this.toggleRefusal(action.entry.id);
      case 'restart':
        return phone.restartApp();
      case 'crashAfterWrites':
        return phone.storage.crashAfterWrites(action.writeCount);
      case 'changeClock':
        return phone.clock.advanceByMs(action.durationMs);
      case 'corruptValue':
        phone.restartApp();
        return phone.disk.setItem(phone.getStorageKey(action.name), '[{');
    }
  }

  private toggleRefusal(id: string): void {
    if (!this.server.refusedIds.delete(id)) {
      this.server.refusedIds.add(id);
    }
  }

  private async writeEntry(
    phone: TestPhone,
    entry: FoodEntry,
    grams: number | null,
  ): Promise<void> {
    const { store } = phone;
    try {
      await (grams === null
        ? store.deleteRecords('foodEntries', [entry])
        : store.saveRecords('foodEntries', [
            createTestFoodEntry({ id: entry.id, date: entry.date, grams }),
          ]));
    } catch (error) {
      if (phone.storage.hasCrashed) {
        return;
      }
      throw error;
    }
    const { version } = v.parse(
      v.pipe(v.string(), v.parseJson(), createMutationSchema('foodEntries')),
      await phone.disk.getItem(
        phone.getStorageKey(`outbox/foodEntries/${entry.id}`),
      ),
    );
    this.acceptedWrites.push({
      id: entry.id,
      updatedAt: version.updatedAt,
      grams,
    });

    // Whatever its clock says, a phone shows its own write.
    const month = { fromMonth: version.partition, toMonth: version.partition };
    const visibleEntry = store
      .getRecords('foodEntries', month)
      ?.find(({ id }) => id === entry.id);
    expect(visibleEntry?.grams ?? null).toBe(grams);
  }
}
