import { randomUUID } from 'node:crypto';
import { deleteAccountCallable, FUNCTIONS_REGION } from '@sorrel/domain';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
  terminate,
} from 'firebase/firestore';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import { EMULATOR_FIREBASE_OPTIONS } from '../../dev/emulatorProject';
import { readPorts } from '../../dev/nodeEnvironment';
import { getLoopbackUrl, LOOPBACK_HOST } from '../../dev/ports';
import { expectRefusal } from '../support/expectRefusal';
import { expectDenied } from '../support/rulesEnvironment';
import { ALL_ENDPOINTS, createTestServer } from '../support/testServer';
import { createTestPatient, type TestUser } from '../support/testUsers';

const server = createTestServer();
const app = initializeApp(EMULATOR_FIREBASE_OPTIONS);
const auth = getAuth(app);
const firestore = getFirestore(app);
const functions = getFunctions(app, FUNCTIONS_REGION);

let patient: TestUser;

function writeBadge(id: string) {
  return setDoc(doc(firestore, 'users', patient.uid, 'badges', id), {
    id,
    userId: patient.uid,
    syncedAt: serverTimestamp(),
  });
}

beforeAll(async () => {
  const ports = readPorts();
  setLogLevel('silent');
  connectAuthEmulator(auth, getLoopbackUrl(ports.auth), {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);

  patient = await createTestPatient();
  await signInWithEmailAndPassword(auth, patient.email, patient.password);
  // Shows that the rules accept this write while the account exists.
  await writeBadge('meals-1');
  await server.call(deleteAccountCallable, patient, {});
});

afterAll(async () => {
  await terminate(firestore);
  await deleteApp(app);
});

describe('the unexpired ID token of a deleted patient', () => {
  it('cannot write a document', async () => {
    await expectDenied(writeBadge('meals-10'));
  });

  it('is refused by a function over HTTP', async () => {
    const response = httpsCallable(
      functions,
      'registerPushToken',
    )({ token: randomUUID() });

    await expect(response).rejects.toMatchObject({
      details: { reason: 'account_inactive' },
    });
  });

  it.each(ALL_ENDPOINTS.filter(({ access }) => access !== 'public'))(
    'cannot call $name',
    async endpoint => {
      const response = endpoint.run(server.dependencies, {
        caller: { uid: patient.uid, authTimeMs: Date.now() },
        ipAddress: LOOPBACK_HOST,
        data: {},
      });

      await expectRefusal(
        response,
        endpoint.access === 'staff' ? 'forbidden' : 'account_inactive',
      );
    },
  );
});
