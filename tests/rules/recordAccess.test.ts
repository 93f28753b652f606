import type { RecordType } from '@sorrel/domain';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  Timestamp,
} from 'firebase/firestore';
import {
  createPatientClient,
  createSignedInClient,
  createSignedOutClient,
  createStaffClient,
  expectAllowed,
  expectDenied,
  setServerDocument,
  setUpRulesEnvironment,
  type RulesClient,
} from '../support/rulesEnvironment';
import { createRecordFixture } from './recordFixture';

const DELETABLE_TYPES: RecordType[] = [
  'foodEntries',
  'customFoods',
  'favoriteFoods',
  'weighIns',
  'weeklyFocus',
  'habitTicks',
  'addresses',
];
const EDITABLE_TYPES: RecordType[] = [...DELETABLE_TYPES, 'profile'];
const LISTABLE_TYPES: RecordType[] = [...DELETABLE_TYPES, 'badges'];
const PRIVATE_TYPES: RecordType[] = [...EDITABLE_TYPES, 'badges'];

setUpRulesEnvironment();

let owner: RulesClient;
let otherClients: Record<string, RulesClient>;
const OTHER_CLIENT_NAMES = ['another patient', 'staff', 'a signed-out client'];

beforeAll(async () => {
  otherClients = {
    'another patient': await createPatientClient(),
    staff: await createStaffClient(),
    'a signed-out client': createSignedOutClient(),
  };
});

beforeEach(async () => {
  owner = await createPatientClient();
});

describe.each(PRIVATE_TYPES)('access to %s', type => {
  it('allows the owner to create a document', async () => {
    await expectAllowed(createRecordFixture(type, owner).writeRecord(owner));
  });

  it('allows the owner to get a document', async () => {
    const { path } = createRecordFixture(type, owner);
    await expectAllowed(getDoc(doc(owner.firestore, path)));
  });

  it.each(OTHER_CLIENT_NAMES)('denies a get by %s', async name => {
    const { path } = createRecordFixture(type, owner);
    await expectDenied(getDoc(doc(otherClients[name].firestore, path)));
  });

  it.each(OTHER_CLIENT_NAMES)('denies a write by %s', async name => {
    const fixture = createRecordFixture(type, owner);
    await expectDenied(fixture.writeRecord(otherClients[name]));
  });

  it('denies a get while the account status is deleting', async () => {
    const client = await createPatientClient('deleting');
    const { path } = createRecordFixture(type, client);
    await expectDenied(getDoc(doc(client.firestore, path)));
  });

  it('denies a write while the account status is deleting', async () => {
    const client = await createPatientClient('deleting');
    await expectDenied(createRecordFixture(type, client).writeRecord(client));
  });

  it('denies a write with the unexpired token of a deleted account', async () => {
    const client = createSignedInClient();
    await expectDenied(createRecordFixture(type, client).writeRecord(client));
  });

  it('denies removing a document', async () => {
    const fixture = createRecordFixture(type, owner);
    await fixture.writeRecord(owner);
    await expectDenied(deleteDoc(doc(owner.firestore, fixture.path)));
  });

  it.each([
    ['an unknown field', { steps: 6000 }],
    ['another userId', { userId: 'another-patient' }],
    ['another id', { id: 'another-id' }],
    ['a client-chosen syncedAt', { syncedAt: Timestamp.fromMillis(1) }],
  ])('denies a document with %s', async (_description, fields) => {
    const fixture = createRecordFixture(type, owner);
    await expectDenied(fixture.writeRecord(owner, fields));
  });
});

describe.each(LISTABLE_TYPES)('listing %s', type => {
  it('allows the owner', async () => {
    await expectAllowed(
      getDocs(collection(owner.firestore, 'users', owner.uid, type)),
    );
  });

  it.each(OTHER_CLIENT_NAMES)('denies %s', async name => {
    const { firestore } = otherClients[name];
    await expectDenied(
      getDocs(collection(firestore, 'users', owner.uid, type)),
    );
  });
});

describe.each(EDITABLE_TYPES)('updating %s', type => {
  it('allows a greater updatedAt', async () => {
    const fixture = createRecordFixture(type, owner);
    await fixture.writeRecord(owner, { updatedAt: 100 });
    await expectAllowed(fixture.writeRecord(owner, { updatedAt: 101 }));
  });

  it('denies an equal updatedAt', async () => {
    const fixture = createRecordFixture(type, owner);
    await fixture.writeRecord(owner, { updatedAt: 100 });
    await expectDenied(fixture.writeRecord(owner, { updatedAt: 100 }));
  });
});

describe.each(DELETABLE_TYPES)('a tombstone in %s', type => {
  it('is allowed over a record', async () => {
    const fixture = createRecordFixture(type, owner);
    await fixture.writeRecord(owner, { updatedAt: 100 });
    await expectAllowed(fixture.writeTombstone(owner));
  });

  it('is denied with an additional field', async () => {
    const fixture = createRecordFixture(type, owner);
    await expectDenied(fixture.writeTombstone(owner, { note: 'text' }));
  });
});

it.each<RecordType>(['profile', 'badges'])(
  'denies a tombstone in %s',
  async type => {
    await expectDenied(createRecordFixture(type, owner).writeTombstone(owner));
  },
);

it('allows replacing a server-created document that has no updatedAt', async () => {
  const fixture = createRecordFixture('addresses', owner);
  await setServerDocument(fixture.path, { userId: owner.uid });
  await expectAllowed(fixture.writeRecord(owner));
});

it('allows a newer record over a tombstone', async () => {
  const fixture = createRecordFixture('foodEntries', owner);
  await fixture.writeTombstone(owner, { updatedAt: 100 });
  await expectAllowed(fixture.writeRecord(owner, { updatedAt: 101 }));
});

it('denies an older record over a tombstone', async () => {
  const fixture = createRecordFixture('foodEntries', owner);
  await fixture.writeTombstone(owner, { updatedAt: 100 });
  await expectDenied(fixture.writeRecord(owner, { updatedAt: 99 }));
});

it('denies a tombstone whose deleted field is false', async () => {
  const fixture = createRecordFixture('foodEntries', owner);
  await expectDenied(fixture.writeTombstone(owner, { deleted: false }));
});

it('denies a tombstone whose partition is not a month', async () => {
  const fixture = createRecordFixture('foodEntries', owner);
  await expectDenied(fixture.writeTombstone(owner, { partition: 'March' }));
});

it('denies writing a badge again', async () => {
  const fixture = createRecordFixture('badges', owner);
  await fixture.writeRecord(owner);
  await expectDenied(fixture.writeRecord(owner));
});

it('denies listing users', async () => {
  await expectDenied(getDocs(collection(owner.firestore, 'users')));
});
