import { DAY_MS, type RecordType } from '@sorrel/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { FirestoreRecordServer } from '../../src/services/record.service';
import {
  createPatientClient,
  setServerDocument,
  setUpRulesEnvironment,
} from '../support/rulesEnvironment';
import { TestPhone } from '../support/sync/TestPhone';
import {
  createTestFoodEntry,
  createTestMessage,
  createTestRecords,
  createTestWeighIn,
  TEST_FOOD,
} from '../support/testRecords';

const { firestore: adminFirestore } = getEmulatorAdmin();

setUpRulesEnvironment();

let userId: string;
let phoneA: TestPhone;
let phoneB: TestPhone;

beforeEach(async () => {
  const { uid, firestore } = await createPatientClient();
  const server = new FirestoreRecordServer(firestore, uid);
  userId = uid;
  phoneA = new TestPhone(server, uid);
  phoneB = new TestPhone(server, uid);
});

async function syncToPhoneB(type: RecordType) {
  await phoneA.flushOutbox();
  await phoneB.pullChanges();
  return phoneB.store.readRecords(type);
}

async function readServerDocuments(path: string) {
  const { docs } = await adminFirestore
    .collection(path)
    .orderBy('syncedAt')
    .get();
  return docs.map(snapshot => snapshot.data());
}

describe.each([
  ['foodEntries', { meal: 'lunch' }],
  ['customFoods', {}],
  ['favoriteFoods', { createdAt: 1 }],
  ['weighIns', { date: '2027-02-28', weightKg: 90 }],
  ['weeklyFocus', { goalId: 'logBreakfast' }],
  ['habitTicks', {}],
  ['addresses', { postcode: 'EC1A 1BB' }],
] as const)('%s', (type, changes) => {
  let record;

  beforeEach(async () => {
    record = createTestRecords(userId)[type];
    await phoneA.store.saveRecords(type, [record]);
    await syncToPhoneB(type);
  });

  it('syncs a new record', async () => {
    expect(await phoneB.store.readRecords(type)).toEqual([record]);
  });

  it('syncs a later version', async () => {
    const editedRecord = { ...record, ...changes };
    await phoneA.store.saveRecords(type, [editedRecord]);

    expect(await syncToPhoneB(type)).toEqual([editedRecord]);
    expect(phoneA.store.getSyncState(type, record.id)).toBe('synced');
  });

  it('syncs a deletion', async () => {
    await phoneA.store.deleteRecords(type, [record]);

    expect(await syncToPhoneB(type)).toEqual([]);
  });
});

it('merges a profile edit made before the first pull into the registered profile', async () => {
  const registeredProfile = {
    ...createTestRecords(userId).profile,
    createdAt: 1,
    weightUnit: 'stone',
  };
  await setServerDocument(`users/${userId}`, registeredProfile);

  await phoneA.store.updateProfile({ faceLockEnabled: true });

  expect(await syncToPhoneB('profile')).toEqual([
    { ...registeredProfile, faceLockEnabled: true },
  ]);
});

it('keeps an entry deleted when phone B later sends an older edit', async () => {
  const entry = createTestFoodEntry();
  await phoneB.store.saveRecords('foodEntries', [entry]);
  phoneA.clock.advanceByMs(1_000);
  await phoneA.store.deleteRecords('foodEntries', [entry]);

  await phoneA.flushOutbox();
  await phoneB.flushOutbox();

  expect(await phoneB.store.readRecords('foodEntries')).toEqual([]);
});

describe('badges', () => {
  beforeEach(async () => {
    await phoneA.store.createRecords('badges', [
      { id: 'steps-10000', earnedAt: 1 },
    ]);
    await phoneA.flushOutbox();
  });

  it('uploads only the id', async () => {
    expect(await readServerDocuments(`users/${userId}/badges`)).toEqual([
      { id: 'steps-10000', userId, syncedAt: expect.anything() },
    ]);
  });

  it('keeps the first date when a second phone earns the same badge', async () => {
    const [{ syncedAt }] = await readServerDocuments(`users/${userId}/badges`);

    await phoneB.store.createRecords('badges', [
      { id: 'steps-10000', earnedAt: DAY_MS },
    ]);
    await phoneB.flushOutbox();

    expect(await phoneB.store.readRecords('badges')).toEqual([
      { id: 'steps-10000', earnedAt: Math.floor(syncedAt.toMillis()) },
    ]);
  });
});

it('delivers messages once and in order after a lost acknowledgement', async () => {
  const bodies = ['first', 'second', 'third'];
  await phoneA.store.createRecords(
    'messages',
    bodies.map(body => createTestMessage(userId, { body })),
  );
  phoneA.connection.setMode('dropResponses');
  await expect(phoneA.flushOutbox()).rejects.toThrow('response was dropped');

  phoneA.connection.setMode('reliable');
  await phoneA.flushOutbox();

  const messages = await readServerDocuments(`threads/${userId}/messages`);
  expect(messages.map(({ body }) => body)).toEqual(bodies);
  expect(phoneA.store.countPendingMutations()).toBe(0);
});

it('keeps a mutation that the rules refuse and syncs the rest of its batch', async () => {
  const invalidEntry = createTestFoodEntry({ grams: 5001 });
  const validEntry = createTestFoodEntry();
  await phoneA.store.saveRecords('foodEntries', [invalidEntry, validEntry]);

  expect(await syncToPhoneB('foodEntries')).toEqual([validEntry]);
  expect(phoneA.store.getSyncState('foodEntries', invalidEntry.id)).toBe(
    'refused',
  );
});

// The rules limit the expressions that one request evaluates.
it('edits 25 entries that have every optional field in one transaction', async () => {
  const foodSnapshot = {
    ...TEST_FOOD,
    detail: 'Rolled',
    brand: 'Mill',
    barcode: '5010029000016',
  };
  const entries = Array.from({ length: 25 }, () =>
    createTestFoodEntry({
      foodSnapshot,
      quantityType: 'portion',
      quantity: 1,
      portionLabel: 'serving',
    }),
  );
  await phoneA.store.saveRecords('foodEntries', entries);
  await phoneA.flushOutbox();

  await phoneA.store.saveRecords('foodEntries', entries);
  await phoneA.flushOutbox();

  const documents = await readServerDocuments(`users/${userId}/foodEntries`);
  expect(
    new Set(documents.map(({ syncedAt }) => syncedAt.valueOf())).size,
  ).toBe(1);
  expect(phoneA.store.countPendingMutations()).toBe(0);
});

it('pages through 450 documents that share one syncedAt', async () => {
  const batch = adminFirestore.batch();
  for (let index = 0; index < 450; index += 1) {
    const weighIn = createTestWeighIn();
    batch.set(adminFirestore.doc(`users/${userId}/weighIns/${weighIn.id}`), {
      ...weighIn,
      syncedAt: FieldValue.serverTimestamp(),
    });
  }
  await batch.commit();

  expect(await syncToPhoneB('weighIns')).toHaveLength(450);
});

describe('a server document that does not match its schema', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await setServerDocument(`users/${userId}/weighIns/unreadable`, {
      weightKg: 'heavy',
      syncedAt: FieldValue.serverTimestamp(),
    });
  });

  afterEach(() => jest.restoreAllMocks());

  it('is skipped by a pull', async () => {
    const weighIn = createTestWeighIn();
    await phoneA.store.saveRecords('weighIns', [weighIn]);

    expect(await syncToPhoneB('weighIns')).toEqual([weighIn]);
  });

  it('is not replaced by a push', async () => {
    await phoneA.store.saveRecords('weighIns', [
      createTestWeighIn({ id: 'unreadable' }),
    ]);

    await phoneA.flushOutbox();

    expect(phoneA.store.getSyncState('weighIns', 'unreadable')).toBe('refused');
  });
});
