import { setImmediate as waitForPendingPromises } from 'node:timers/promises';
import { createHabitTick, DAY_MS } from '@sorrel/domain';
import { FakeRecordServer } from '../../tests/support/sync/FakeRecordServer';
import { TestPhone } from '../../tests/support/sync/TestPhone';
import {
  createTestFoodEntry,
  createTestWeighIn,
} from '../../tests/support/testRecords';

let server: FakeRecordServer;
let phoneA: TestPhone;
let phoneB: TestPhone;

beforeEach(() => {
  server = new FakeRecordServer();
  phoneA = new TestPhone(server);
  phoneB = new TestPhone(server);
});

describe('an entry that both phones have', () => {
  const entry = createTestFoodEntry({ grams: 100 });
  const editedEntry = { ...entry, grams: 50 };

  beforeEach(async () => {
    await phoneA.store.saveRecords('foodEntries', [entry]);
    await phoneA.flushOutbox();
    await phoneB.pullChanges();
  });

  it('stays deleted when phone B later sends an older edit', async () => {
    phoneB.clock.advanceByMs(1_000);
    await phoneB.store.saveRecords('foodEntries', [editedEntry]);
    phoneA.clock.advanceByMs(2_000);
    await phoneA.store.deleteRecords('foodEntries', [entry]);

    await phoneA.flushOutbox();
    await phoneB.flushOutbox();

    expect(server.listRecords('foodEntries')).toEqual([]);
    expect(await phoneB.store.readRecords('foodEntries')).toEqual([]);
  });

  it('takes an edit from a phone whose clock is a day behind', async () => {
    phoneB.clock.advanceByMs(-DAY_MS);

    await phoneB.store.saveRecords('foodEntries', [editedEntry]);
    await phoneB.flushOutbox();

    expect(server.listRecords('foodEntries')).toEqual([editedEntry]);
  });

  it('is restored by saving it after its deletion has synced', async () => {
    await phoneA.store.deleteRecords('foodEntries', [entry]);
    await phoneA.flushOutbox();

    await phoneA.store.saveRecords('foodEntries', [entry]);
    await phoneA.flushOutbox();

    expect(server.listRecords('foodEntries')).toEqual([entry]);
  });

  it('ignores a pulled page that arrives after a later push', async () => {
    phoneA.connection.setMode('delayResponses');
    const pull = phoneA.pullChanges();
    await waitForPendingPromises();
    phoneA.connection.setMode('reliable');
    await phoneA.store.saveRecords('foodEntries', [editedEntry]);
    await phoneA.flushOutbox();

    phoneA.connection.deliverDelayedResponses();
    await pull;

    expect(await phoneA.store.readRecords('foodEntries')).toEqual([
      editedEntry,
    ]);
  });
});

describe('ticks made offline', () => {
  const monday = createHabitTick('drinkWater', '2027-03-15');
  const tuesday = createHabitTick('drinkWater', '2027-03-16');

  it.each([
    ['both survive for different days', tuesday, [monday, tuesday]],
    ['become one for the same day', monday, [monday]],
  ])('%s', async (_description, tickOnPhoneB, expectedTicks) => {
    await phoneA.store.saveRecords('habitTicks', [monday]);
    await phoneB.store.saveRecords('habitTicks', [tickOnPhoneB]);

    await phoneB.syncRecords();
    await phoneA.syncRecords();

    expect(await phoneA.store.readRecords('habitTicks')).toEqual(expectedTicks);
  });
});

describe('a weight sample that phone A imported and deleted', () => {
  const sample = createTestWeighIn({ source: 'health' });

  beforeEach(async () => {
    await phoneA.store.createRecords('weighIns', [sample]);
    await phoneA.store.deleteRecords('weighIns', [sample]);
    phoneB.clock.advanceByMs(DAY_MS);
    await phoneB.store.createRecords('weighIns', [sample]);
  });

  it("stays deleted when phone B's import syncs last", async () => {
    await phoneA.flushOutbox();
    await phoneB.flushOutbox();

    expect(server.listRecords('weighIns')).toEqual([]);
  });

  it("stays deleted when phone B's import syncs first", async () => {
    await phoneB.flushOutbox();
    await phoneA.flushOutbox();

    expect(server.listRecords('weighIns')).toEqual([]);
  });
});

describe('profile edits made before the first pull', () => {
  const expectedProfile = {
    weightUnit: 'stone',
    faceLockEnabled: true,
    remindersEnabled: false,
  };

  beforeEach(async () => {
    await phoneA.store.updateProfile({ weightUnit: 'stone' });
    await phoneA.flushOutbox();
    phoneB.clock.advanceByMs(1_000);
    await phoneB.store.updateProfile({ faceLockEnabled: true });
    await phoneB.store.updateProfile({ remindersEnabled: false });
  });

  it("keep the server's other settings when pushed", async () => {
    await phoneB.flushOutbox();

    expect(server.listRecords('profile')).toMatchObject([expectedProfile]);
  });

  it("overlay the server's profile once it is pulled", async () => {
    await phoneB.pullChanges();

    expect(await phoneB.store.readRecords('profile')).toMatchObject([
      expectedProfile,
    ]);
  });
});
