import { setImmediate as waitForPendingPromises } from 'node:timers/promises';
import { FakeRecordServer } from '../../tests/support/sync/FakeRecordServer';
import { TestPhone } from '../../tests/support/sync/TestPhone';
import {
  createTestFoodEntry,
  createTestMessage,
} from '../../tests/support/testRecords';

let server: FakeRecordServer;
let phone: TestPhone;

beforeEach(() => {
  server = new FakeRecordServer();
  phone = new TestPhone(server);
});

it('creates one server document for an entry saved offline before a restart', async () => {
  const entry = createTestFoodEntry();
  phone.connection.setMode('dropRequests');
  await phone.store.saveRecords('foodEntries', [entry]);
  await expect(phone.flushOutbox()).rejects.toThrow('request was dropped');

  phone.restartApp();
  phone.connection.setMode('reliable');
  await phone.flushOutbox();

  expect(server.listRecords('foodEntries')).toEqual([entry]);
  expect(phone.store.getSyncState('foodEntries', entry.id)).toBe('synced');
});

it('keeps an edit made while the earlier mutation is in flight', async () => {
  const entry = createTestFoodEntry({ grams: 100 });
  await phone.store.saveRecords('foodEntries', [entry]);
  phone.connection.setMode('delayResponses');
  const flush = phone.flushOutbox();
  await waitForPendingPromises();

  await phone.store.saveRecords('foodEntries', [{ ...entry, grams: 50 }]);
  phone.connection.deliverDelayedResponses();
  await flush;

  expect(server.listRecords('foodEntries')).toMatchObject([{ grams: 100 }]);
  expect(await phone.store.readRecords('foodEntries')).toMatchObject([
    { grams: 50 },
  ]);
  expect(phone.store.getSyncState('foodEntries', entry.id)).toBe('pending');
});

it.each([0, 1, 2])(
  'keeps an entry visible after a crash %i writes into its acknowledgement',
  async writeCount => {
    const entry = createTestFoodEntry();
    await phone.store.saveRecords('foodEntries', [entry]);

    phone.storage.crashAfterWrites(writeCount);
    await expect(phone.flushOutbox()).rejects.toThrow('crashed');
    phone.restartApp();

    expect(await phone.store.readRecords('foodEntries')).toEqual([entry]);
  },
);

describe('when the server refuses one of three mutations', () => {
  beforeEach(async () => {
    server.refusedIds.add('b');
    await phone.store.saveRecords(
      'foodEntries',
      ['a', 'b', 'c'].map(id => createTestFoodEntry({ id })),
    );
    await phone.flushOutbox();
  });

  it('syncs the others', () => {
    expect(server.listRecords('foodEntries')).toMatchObject([
      { id: 'a' },
      { id: 'c' },
    ]);
  });

  it('reports the refusal', () => {
    expect(phone.store.getSyncState('foodEntries', 'b')).toBe('refused');
    expect(phone.store.countRefusedMutations()).toBe(1);
  });

  it('keeps the mutation queued until the server accepts it', async () => {
    server.refusedIds.clear();
    phone.restartApp();

    await phone.flushOutbox();

    expect(server.listRecords('foodEntries')).toHaveLength(3);
  });
});

describe('messages', () => {
  function sendMessage(body: string) {
    const sentAt = phone.clock.getNowMs();
    const message = createTestMessage(phone.userId, { body, sentAt });
    return phone.store.createRecords('messages', [message]);
  }

  it('arrive in the order of sending across a restart and a clock change', async () => {
    await sendMessage('first');
    await sendMessage('second');
    phone.restartApp();
    phone.clock.advanceByMs(-60_000);
    await sendMessage('third');

    await phone.flushOutbox();

    expect(server.listRecords('messages').map(({ body }) => body)).toEqual([
      'first',
      'second',
      'third',
    ]);
  });

  it('arrive once when the acknowledgement is lost', async () => {
    await sendMessage('Hello');
    phone.connection.setMode('dropResponses');
    await expect(phone.flushOutbox()).rejects.toThrow('response was dropped');

    phone.connection.setMode('reliable');
    await phone.flushOutbox();

    expect(server.listRecords('messages')).toHaveLength(1);
    expect(phone.store.countPendingMutations()).toBe(0);
  });
});
