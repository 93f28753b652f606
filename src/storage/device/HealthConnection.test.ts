import { DAY_MS, sumSteps } from '@sorrel/domain';
import { FakeAppLifecycle } from '../../../dev/fakes/FakeAppLifecycle';
import { FakeHealthStore } from '../../../dev/fakes/FakeHealthStore';
import { FakeRecordServer } from '../../../tests/support/sync/FakeRecordServer';
import { TestPhone } from '../../../tests/support/sync/TestPhone';
import { TEST_NOW_MS } from '../../../tests/support/testRecords';
import { wipeAccountStorage } from '../AccountStorage';
import { createHealthCacheStore, getHealthStatus } from './healthCache';
import { HealthConnection } from './HealthConnection';

const WEIGHT_SAMPLE = {
  id: 'sample-1',
  measuredAt: TEST_NOW_MS - DAY_MS,
  weightKg: 92.0792,
};

let phone: TestPhone;
let healthStore: FakeHealthStore;
let connection: HealthConnection;

function createConnection() {
  return new HealthConnection({
    healthStore,
    clock: phone.clock,
    appLifecycle: new FakeAppLifecycle(),
    cacheStore: createHealthCacheStore(phone.disk, phone.userId),
    recordStore: phone.store,
  });
}

beforeEach(() => {
  phone = new TestPhone(new FakeRecordServer());
  healthStore = new FakeHealthStore(phone.clock);
  healthStore.setStepSamples([{ recordedAt: TEST_NOW_MS, steps: 6000 }]);
  healthStore.setWeightSamples([WEIGHT_SAMPLE]);
  connection = createConnection();
});

afterEach(() => jest.restoreAllMocks());

async function connectAndImport() {
  await connection.connectHealthStore();
  await connection.importHealthData();
}

function getStatus() {
  return getHealthStatus(connection.store.getState().cache);
}

function getTotalSteps() {
  return sumSteps(connection.store.getState().cache?.stepDays ?? []);
}

describe('status', () => {
  it('imports nothing when only another phone has connected', async () => {
    await phone.store.updateProfile({ healthSyncEnabled: true });
    healthStore.setStatus('granted');

    await connection.importHealthData();

    expect(getStatus()).toBe('disconnected');
    expect(await phone.store.readRecords('weighIns')).toEqual([]);
  });

  it('is denied after a refused prompt', async () => {
    healthStore.setPromptResult('denied');

    expect(await connection.connectHealthStore()).toBe('denied');
  });

  it('connects when access is granted in settings after a refused prompt', async () => {
    healthStore.setPromptResult('denied');
    await connectAndImport();

    healthStore.setStatus('granted');
    await connection.importHealthData();

    expect(getStatus()).toBe('connected');
  });

  it('is revoked when granted access is withdrawn', async () => {
    await connectAndImport();

    healthStore.setStatus('denied');
    await connection.importHealthData();

    expect(getStatus()).toBe('revoked');
  });

  it('sets healthSyncEnabled on the first grant', async () => {
    await connectAndImport();

    expect(await phone.store.readRecords('profile')).toMatchObject([
      { healthSyncEnabled: true },
    ]);
  });
});

describe('weight import', () => {
  it('creates one weigh-in from a sample imported twice', async () => {
    await connectAndImport();

    await connection.importHealthData();

    expect(await phone.store.readRecords('weighIns')).toMatchObject([
      { date: '2027-03-14', weightKg: 92.08, source: 'health' },
    ]);
  });

  it('does not restore a deleted weigh-in', async () => {
    await connectAndImport();
    await phone.store.deleteRecords(
      'weighIns',
      await phone.store.readRecords('weighIns'),
    );
    await phone.syncRecords();

    await connection.importHealthData();

    expect(await phone.store.readRecords('weighIns')).toEqual([]);
  });

  it('skips an implausible weight', async () => {
    healthStore.setWeightSamples([{ ...WEIGHT_SAMPLE, weightKg: 4.2 }]);

    await connectAndImport();

    expect(await phone.store.readRecords('weighIns')).toEqual([]);
  });

  it('runs when the grant excludes steps', async () => {
    healthStore.setReadableTypes({ canReadSteps: false, canReadWeight: true });

    await connectAndImport();

    expect(await phone.store.readRecords('weighIns')).toHaveLength(1);
  });
});

describe('step import', () => {
  it('counts a day once when it is imported twice', async () => {
    await connectAndImport();

    await connection.importHealthData();

    expect(getTotalSteps()).toBe(6000);
  });

  it('fills a gap longer than 30 days', async () => {
    await connectAndImport();
    healthStore.setStepSamples([
      { recordedAt: TEST_NOW_MS + DAY_MS, steps: 500 },
    ]);
    phone.clock.advanceByMs(60 * DAY_MS);

    await connection.importHealthData();

    expect(getTotalSteps()).toBe(6500);
  });

  it('fills a gap longer than 30 days when the first import found no steps', async () => {
    healthStore.setStepSamples([
      { recordedAt: TEST_NOW_MS + DAY_MS, steps: 500 },
    ]);
    await connectAndImport();
    phone.clock.advanceByMs(60 * DAY_MS);

    await connection.importHealthData();

    expect(getTotalSteps()).toBe(500);
  });

  it('stops after disconnecting', async () => {
    await connectAndImport();
    await connection.disconnectHealthStore();
    healthStore.setStepSamples([{ recordedAt: TEST_NOW_MS, steps: 9000 }]);

    await connection.importHealthData();

    expect(getTotalSteps()).toBe(6000);
  });

  it('serves the cache when the health store fails after a restart', async () => {
    await connectAndImport();
    jest.spyOn(console, 'warn').mockImplementation();
    jest
      .spyOn(healthStore, 'getAccess')
      .mockRejectedValue(new Error('database is locked'));
    connection = createConnection();

    await connection.importHealthData();

    expect(connection.store.getState()).toMatchObject({
      hasImportFailed: true,
      cache: { stepDays: [{ steps: 6000 }] },
    });
  });
});

it('writes nothing from an import that outlives the session', async () => {
  await connectAndImport();
  await wipeAccountStorage(phone.disk, phone.userId);
  healthStore.setStepSamples([{ recordedAt: TEST_NOW_MS, steps: 9000 }]);
  healthStore.setWeightSamples([{ ...WEIGHT_SAMPLE, id: 'sample-2' }]);

  const stopImports = connection.startImports();
  stopImports();
  await connection.importHealthData();

  expect(await phone.disk.getAllKeys()).toEqual([]);
});
