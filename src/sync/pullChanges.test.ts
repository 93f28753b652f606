import { setImmediate as waitForPendingPromises } from 'node:timers/promises';
import { FakeRecordServer } from '../../tests/support/sync/FakeRecordServer';
import { TestPhone } from '../../tests/support/sync/TestPhone';
import { createTestFoodEntry } from '../../tests/support/testRecords';

const PAGE_SIZE = 2;
const entries = ['a', 'b', 'c', 'd', 'e'].map(id =>
  createTestFoodEntry({ id }),
);

let server: FakeRecordServer;
let phone: TestPhone;

beforeEach(async () => {
  server = new FakeRecordServer(PAGE_SIZE);
  const otherPhone = new TestPhone(server);
  await otherPhone.store.saveRecords('foodEntries', entries);
  await otherPhone.flushOutbox();
  phone = new TestPhone(server);
});

/** Starts a pull and delivers only its first roundTripCount sets of responses. */
async function pullRoundTrips(roundTripCount: number): Promise<void> {
  phone.connection.setMode('delayResponses');
  void phone.pullChanges();
  await waitForPendingPromises();
  for (let index = 0; index < roundTripCount; index += 1) {
    phone.connection.deliverDelayedResponses();
    await waitForPendingPromises();
  }
}

it('stores badges before the entries that could earn them again', async () => {
  await pullRoundTrips(1);

  expect(phone.store.hasPulled('badges')).toBe(true);
  expect(phone.store.getRecords('foodEntries')).toEqual([]);
});

it('pulls every page', async () => {
  await phone.pullChanges();

  expect(await phone.store.readRecords('foodEntries')).toEqual(entries);
  expect(phone.store.hasPulled('foodEntries')).toBe(true);
});

it('pulls no document again after a restart', async () => {
  await phone.pullChanges();
  phone.restartApp();

  await phone.pullChanges();

  expect(server.pulledDocumentCount).toBe(5);
});

it('reports hasPulled as false while pages remain', async () => {
  await pullRoundTrips(2);

  expect(phone.store.getRecords('foodEntries')).toHaveLength(PAGE_SIZE);
  expect(phone.store.hasPulled('foodEntries')).toBe(false);
});

describe('a corrupt stored value', () => {
  const pendingEntries = ['f', 'g'].map(id => createTestFoodEntry({ id }));

  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await phone.pullChanges();
    await phone.store.saveRecords('foodEntries', pendingEntries);
  });

  afterEach(() => jest.restoreAllMocks());

  async function corruptValue(name: string, text = '{"truncat') {
    await phone.disk.setItem(phone.getStorageKey(name), text);
    phone.restartApp();
  }

  it.each(['[{"id":"a","part', '[{"id":1}]', 'null', ''])(
    'keeps the pending entries when the partition is %p',
    async text => {
      await corruptValue('records/foodEntries/2027-03', text);

      expect(await phone.store.readRecords('foodEntries')).toEqual(
        pendingEntries,
      );
    },
  );

  it('is pulled again when it is a partition, even after a restart', async () => {
    await corruptValue('records/foodEntries/2027-03');
    await phone.store.readRecords('foodEntries');
    phone.restartApp();

    await phone.pullChanges();

    expect(await phone.store.readRecords('foodEntries')).toHaveLength(7);
  });

  it('restarts a pull that is in flight when the partition is read', async () => {
    await corruptValue('records/foodEntries/2027-03');
    phone.connection.setMode('delayResponses');
    const pull = phone.pullChanges();
    await waitForPendingPromises();

    await phone.store.readRecords('foodEntries');
    phone.connection.setMode('reliable');
    phone.connection.deliverDelayedResponses();
    await pull;

    expect(await phone.store.readRecords('foodEntries')).toHaveLength(7);
  });

  it('causes a full pull when it is the pull state', async () => {
    await corruptValue('pullState/foodEntries');

    await phone.pullChanges();

    expect(server.pulledDocumentCount).toBe(10);
  });

  it('is rebuilt from the entries when it is a summary', async () => {
    await phone.flushOutbox();
    await corruptValue('summaries/2027-03');

    expect(await phone.store.readMonthSummaries()).toMatchObject([
      { entryCount: 7 },
    ]);
  });

  it('does not affect other mutations when it is a mutation', async () => {
    await corruptValue('outbox/foodEntries/f');

    await phone.flushOutbox();

    expect(server.listRecords('foodEntries')).toContainEqual(pendingEntries[1]);
  });

  it('stays in storage when it is a mutation', async () => {
    await corruptValue('outbox/foodEntries/f');

    await phone.syncRecords();

    const key = phone.getStorageKey('outbox/foodEntries/f');
    expect(await phone.disk.getItem(key)).toBe('{"truncat');
  });
});
