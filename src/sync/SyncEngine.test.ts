import { FakeAppLifecycle } from '../../dev/fakes/FakeAppLifecycle';
import { FakeNetworkMonitor } from '../../dev/fakes/FakeNetworkMonitor';
import { FakeRecordServer } from '../../tests/support/sync/FakeRecordServer';
import { TestPhone } from '../../tests/support/sync/TestPhone';
import { createTestFoodEntry } from '../../tests/support/testRecords';
import { wipeAccountStorage } from '../storage/AccountStorage';
import { SyncEngine } from './SyncEngine';

const entry = createTestFoodEntry();

let server: FakeRecordServer;
let phone: TestPhone;
let networkMonitor: FakeNetworkMonitor;
let appLifecycle: FakeAppLifecycle;
let engine: SyncEngine;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeRecordServer();
  phone = new TestPhone(server);
  networkMonitor = new FakeNetworkMonitor();
  appLifecycle = new FakeAppLifecycle();
  engine = new SyncEngine({
    user: { id: phone.userId, email: 'alex@example.com', displayName: 'Alex' },
    server: phone.connection,
    keyValueStorage: phone.disk,
    clock: phone.clock,
    networkMonitor,
    appLifecycle,
  });
});

afterEach(() => jest.useRealTimers());

function waitForWorkers() {
  return jest.advanceTimersByTimeAsync(0);
}

async function startSync() {
  const stopSync = engine.startSync();
  await waitForWorkers();
  return stopSync;
}

async function saveEntry() {
  await engine.recordStore.saveRecords('foodEntries', [entry]);
  await waitForWorkers();
}

async function saveEntryOnAnotherPhone() {
  const otherPhone = new TestPhone(server);
  await otherPhone.store.saveRecords('foodEntries', [entry]);
  await otherPhone.flushOutbox();
}

it('pulls at launch', async () => {
  await saveEntryOnAnotherPhone();

  await startSync();

  expect(engine.recordStore.getRecords('foodEntries')).toEqual([entry]);
});

it('makes nine requests on a launch with nothing new', async () => {
  await saveEntryOnAnotherPhone();
  await phone.pullChanges();
  const pullPage = jest.spyOn(server, 'pullPage');

  await startSync();

  expect(pullPage).toHaveBeenCalledTimes(9);
});

it('pushes the outbox of an earlier session at launch', async () => {
  await phone.store.saveRecords('foodEntries', [entry]);

  await startSync();

  expect(server.listRecords('foodEntries')).toEqual([entry]);
});

it('pushes after a save', async () => {
  await startSync();

  await saveEntry();

  expect(server.listRecords('foodEntries')).toEqual([entry]);
});

it('pushes an offline save only on reconnecting', async () => {
  networkMonitor.setOnline(false);
  await startSync();
  await saveEntry();
  expect(server.listRecords('foodEntries')).toEqual([]);

  networkMonitor.setOnline(true);
  await waitForWorkers();

  expect(server.listRecords('foodEntries')).toEqual([entry]);
});

it.each([
  ['background', 1],
  ['inactive', 0],
] as const)(
  'on becoming active after %s, pulls %i entries',
  async (state, expectedCount) => {
    await startSync();
    appLifecycle.setState(state);
    await saveEntryOnAnotherPhone();

    appLifecycle.setState('active');
    await waitForWorkers();

    expect(engine.recordStore.getRecords('foodEntries')).toHaveLength(
      expectedCount,
    );
  },
);

it('retries a refused mutation', async () => {
  await startSync();
  server.refusedIds.add(entry.id);
  await saveEntry();

  server.refusedIds.clear();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(server.listRecords('foodEntries')).toEqual([entry]);
});

it('awaits the first pull until every record type has been pulled', async () => {
  phone.connection.setMode('dropRequests');
  await startSync();
  expect(engine.isAwaitingFirstPull()).toBe(true);

  phone.connection.setMode('reliable');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(engine.isAwaitingFirstPull()).toBe(false);
});

it('sets hasPullFailed when a pull fails', async () => {
  phone.connection.setMode('dropRequests');

  await startSync();

  expect(engine.statusStore.getState().hasPullFailed).toBe(true);
});

it('clears hasPullFailed when an automatic retry succeeds', async () => {
  phone.connection.setMode('dropRequests');
  await startSync();

  phone.connection.setMode('reliable');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(engine.statusStore.getState().hasPullFailed).toBe(false);
});

it('reads local records while the server has not responded', async () => {
  await phone.store.saveRecords('foodEntries', [entry]);
  phone.connection.setMode('delayResponses');

  await startSync();

  expect(await engine.recordStore.readRecords('foodEntries')).toEqual([entry]);
});

it('pulls again after reading a corrupt partition', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await saveEntryOnAnotherPhone();
  await phone.pullChanges();
  await phone.disk.setItem(
    phone.getStorageKey('records/foodEntries/2027-03'),
    '[',
  );
  await startSync();

  await engine.recordStore.readRecords('foodEntries');
  await waitForWorkers();

  expect(engine.recordStore.getRecords('foodEntries')).toEqual([entry]);
});

it('writes nothing to a wiped account when a response arrives after stopping', async () => {
  phone.connection.setMode('delayResponses');
  const stopSync = await startSync();
  await saveEntry();

  stopSync();
  await wipeAccountStorage(phone.disk, phone.userId);
  phone.connection.deliverDelayedResponses();
  await waitForWorkers();

  expect(await phone.disk.getAllKeys()).toEqual([]);
});
