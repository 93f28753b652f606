import {
  collection,
  deleteDoc,
  doc,
  getCountFromServer,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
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

const OWNED_COLLECTIONS = ['threads', 'accounts', 'eligibility', 'orders'];
const STAFF_ONLY_COLLECTIONS = ['staff', 'auditEvents'];
const STAFF_READABLE_COLLECTIONS = [
  ...OWNED_COLLECTIONS,
  ...STAFF_ONLY_COLLECTIONS,
  'products',
];
const SERVER_ONLY_COLLECTIONS = [
  'foodShards',
  'signInCodes',
  'pushTokens',
  'media',
  'deletedAccounts',
  'payments',
  'orderReferences',
  'rateLimits',
];

let owner: RulesClient;
let otherPatient: RulesClient;
let staff: RulesClient;

afterAll(async () => {
  await getEmulatorAdmin().firestore.doc(`orders/${owner.uid}`).delete();
});

setUpRulesEnvironment();

beforeAll(async () => {
  owner = await createPatientClient();
  otherPatient = await createPatientClient();
  staff = await createStaffClient('assistant');
  await setServerDocument(`orders/${owner.uid}`, { userId: owner.uid });
});

function getOwnersDocument(client: RulesClient, collectionName: string) {
  return getDoc(doc(client.firestore, collectionName, owner.uid));
}

function writeOwnersDocument(client: RulesClient, collectionName: string) {
  const data = { userId: owner.uid, status: 'active', role: 'pharmacist' };
  return setDoc(doc(client.firestore, collectionName, owner.uid), data);
}

function listDocuments(client: RulesClient, collectionName: string) {
  return getDocs(query(collection(client.firestore, collectionName), limit(1)));
}

function listOwnersOrders(client: RulesClient) {
  const orders = collection(client.firestore, 'orders');
  return getDocs(query(orders, where('userId', '==', owner.uid)));
}

describe.each(OWNED_COLLECTIONS)('a patient reading %s', name => {
  it('is allowed their own document', async () => {
    await expectAllowed(getOwnersDocument(owner, name));
  });

  it('is denied their own document while the account status is deleting', async () => {
    const client = await createPatientClient('deleting');
    await expectDenied(getDoc(doc(client.firestore, name, client.uid)));
  });

  it("is denied another patient's document", async () => {
    await expectDenied(getOwnersDocument(otherPatient, name));
  });

  it('is denied the whole collection', async () => {
    await expectDenied(listDocuments(owner, name));
  });
});

describe.each(STAFF_ONLY_COLLECTIONS)('a patient reading %s', name => {
  it('is denied a document', async () => {
    await expectDenied(getDoc(doc(owner.firestore, name, staff.uid)));
  });

  it('is denied the whole collection', async () => {
    await expectDenied(listDocuments(owner, name));
  });
});

describe.each(STAFF_READABLE_COLLECTIONS)('reading %s', name => {
  it('allows staff to get a document', async () => {
    await expectAllowed(getOwnersDocument(staff, name));
  });

  it('allows staff to list', async () => {
    await expectAllowed(listDocuments(staff, name));
  });

  it('allows staff to count', async () => {
    await expectAllowed(getCountFromServer(collection(staff.firestore, name)));
  });

  it('denies a signed-out client', async () => {
    await expectDenied(getOwnersDocument(createSignedOutClient(), name));
  });
});

describe.each(SERVER_ONLY_COLLECTIONS)('reading %s', name => {
  it('denies a patient', async () => {
    await expectDenied(getOwnersDocument(owner, name));
  });

  it('denies staff', async () => {
    await expectDenied(getOwnersDocument(staff, name));
  });
});

describe.each([...STAFF_READABLE_COLLECTIONS, ...SERVER_ONLY_COLLECTIONS])(
  'writing %s',
  name => {
    it('denies a patient', async () => {
      await expectDenied(writeOwnersDocument(owner, name));
    });

    it('denies staff', async () => {
      await expectDenied(writeOwnersDocument(staff, name));
    });

    it('denies a deletion by staff', async () => {
      await expectDenied(deleteDoc(doc(staff.firestore, name, owner.uid)));
    });
  },
);

describe('querying orders by userId', () => {
  it('allows the owner', async () => {
    await expectAllowed(listOwnersOrders(owner));
  });

  it('denies another patient', async () => {
    await expectDenied(listOwnersOrders(otherPatient));
  });
});

describe('listing products', () => {
  it('allows an active patient', async () => {
    await expectAllowed(listDocuments(owner, 'products'));
  });

  it('denies a user without an account', async () => {
    await expectDenied(listDocuments(createSignedInClient(), 'products'));
  });

  it('denies a patient while the account status is deleting', async () => {
    const client = await createPatientClient('deleting');
    await expectDenied(listDocuments(client, 'products'));
  });
});

describe('staff roles', () => {
  it('allows any signed-in user to get their own staff document', async () => {
    await expectAllowed(getOwnersDocument(owner, 'staff'));
  });

  it('allows staff to get an order that does not exist', async () => {
    await expectAllowed(getDoc(doc(staff.firestore, 'orders/missing')));
  });

  it('denies an unknown role', async () => {
    await expectDenied(
      listDocuments(await createStaffClient('driver'), 'orders'),
    );
  });

  it('denies a revoked staff member who still has a valid token', async () => {
    const client = await createStaffClient();
    await getEmulatorAdmin().firestore.doc(`staff/${client.uid}`).delete();
    await expectDenied(listDocuments(client, 'orders'));
  });
});

it.each(['stepDays', 'progressPhotos'])(
  'denies the owner a %s subcollection',
  async name => {
    await expectDenied(
      writeOwnersDocument(owner, `users/${owner.uid}/${name}`),
    );
  },
);
