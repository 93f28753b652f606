import {
  checkAccountDeletionCallable,
  deleteAccountCallable,
  MINUTE_MS,
} from '@sorrel/domain';
import { WriteBatch } from 'firebase-admin/firestore';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { resumeAccountDeletions } from '../../functions/src/accountDeletion/resumeAccountDeletions';
import { getAccounts } from '../../functions/src/core/collections';
import { findAuthUser } from '../../functions/src/core/findAuthUser';
import { hashText } from '../../functions/src/core/hashText';
import { expectRefusal } from '../support/expectRefusal';
import {
  createPatientWithHistory,
  type PatientWithHistory,
} from '../support/patientWithHistory';
import { findDocumentsContaining } from '../support/scanFirestore';
import { createTestOrder, readServerOrder } from '../support/testOrders';
import { createTestServer } from '../support/testServer';
import {
  createTestPatient,
  createTestStaff,
  type TestUser,
} from '../support/testUsers';

const server = createTestServer();
const { auth, firestore } = server.dependencies;

function deleteAccount({ uid }: TestUser, authAgeMs = 0) {
  return server.call(
    deleteAccountCallable,
    { uid, authTimeMs: Date.now() - authAgeMs },
    {},
  );
}

function findTraces(patients: PatientWithHistory[]) {
  return findDocumentsContaining(
    patients.flatMap(({ personalTexts, email }) => [
      ...personalTexts,
      hashText(email),
    ]),
  );
}

/** Returns false if the deletion ended before its write number `writeNumber`. */
async function interruptDeletion(patient: TestUser, writeNumber: number) {
  let writeCount = 0;
  function interceptWrites(target: object, methodName: string) {
    const write = Reflect.get(target, methodName);
    Reflect.set(
      target,
      methodName,
      function (this: unknown, ...parameters: unknown[]) {
        writeCount += 1;
        return writeCount < writeNumber
          ? write.apply(this, parameters)
          : Promise.reject(new Error('injected crash'));
      },
    );
    return () => Reflect.set(target, methodName, write);
  }
  const restorers = [
    interceptWrites(WriteBatch.prototype, 'commit'),
    interceptWrites(firestore, 'runTransaction'),
    interceptWrites(firestore, 'recursiveDelete'),
    interceptWrites(auth, 'deleteUser'),
  ];
  const [result] = await Promise.allSettled([deleteAccount(patient)]);
  restorers.forEach(restoreMethod => restoreMethod());
  return result.status === 'rejected';
}

describe('authorization', () => {
  it('refuses a signed-out caller', async () => {
    await expectRefusal(
      server.call(deleteAccountCallable, null, {}),
      'unauthenticated',
    );
  });

  it('refuses a staff member', async () => {
    await expectRefusal(
      deleteAccount(await createTestStaff('pharmacist')),
      'account_inactive',
    );
  });

  it('keeps the account active when auth_time is 6 minutes old', async () => {
    const patient = await createTestPatient();

    await expectRefusal(
      deleteAccount(patient, 6 * MINUTE_MS),
      'reauthentication_required',
    );

    const account = await getAccounts(firestore).doc(patient.uid).get();
    expect(account.data()?.status).toBe('active');
  });

  it('succeeds when repeated after a lost response', async () => {
    const patient = await createTestPatient();
    await deleteAccount(patient);

    await expect(deleteAccount(patient, 30 * MINUTE_MS)).resolves.toBeNull();
  });
});

describe('orders', () => {
  it.each([
    ['awaiting_payment', 'cancelled', 'unpaid'],
    ['in_review', 'cancelled', 'refunded'],
    ['approved', 'cancelled', 'refunded'],
    ['dispatched', 'dispatched', 'paid'],
    ['delivered', 'delivered', 'paid'],
  ] as const)(
    'keeps an order in %s anonymized, as %s and %s',
    async (initialStatus, status, paymentStatus) => {
      const patient = await createTestPatient();
      const { id, items } = await createTestOrder(patient, initialStatus);

      await deleteAccount(patient);

      expect(await readServerOrder(id)).toMatchObject({
        status,
        paymentStatus,
        items,
        totalPence: 14_900,
        userId: null,
        paymentId: null,
      });
    },
  );
});

describe('personal data', () => {
  it('is found by the scan before deletion', async () => {
    const paths = await findTraces([await createPatientWithHistory()]);

    expect(new Set(paths.map(path => path.split('/')[0]))).toEqual(
      new Set([
        'accounts',
        'auditEvents',
        'eligibility',
        'orders',
        'pushTokens',
        'signInCodes',
        'threads',
        'users',
      ]),
    );
  });

  it('is nowhere in Firestore or Auth after deletion', async () => {
    const patient = await createPatientWithHistory([
      'delivered',
      'rejected',
      'in_review',
    ]);

    await deleteAccount(patient);

    expect(await findTraces([patient])).toEqual([]);
    expect(await findAuthUser(auth, { uid: patient.uid })).toBeNull();
  });

  it('of another patient is untouched', async () => {
    const otherPatient = await createPatientWithHistory();
    const expectedPaths = await findTraces([otherPatient]);

    await deleteAccount(await createPatientWithHistory());

    expect(await findTraces([otherPatient])).toEqual(expectedPaths);
  });
});

describe('an interrupted deletion', () => {
  it('completes on retry, whichever write it stopped at', async () => {
    const patients: PatientWithHistory[] = [];
    let wasInterrupted = true;
    while (wasInterrupted) {
      const patient = await createPatientWithHistory(['in_review']);
      patients.push(patient);
      wasInterrupted = await interruptDeletion(patient, patients.length);
      await deleteAccount(patient);
    }

    const { users } = await auth.getUsers(patients.map(({ uid }) => ({ uid })));
    expect(patients.length).toBeGreaterThan(10);
    expect(await findTraces(patients)).toEqual([]);
    expect(users).toEqual([]);
  }, 180_000);

  it('is completed by the scheduled job', async () => {
    const patient = await createPatientWithHistory();
    await interruptDeletion(patient, 2);

    await resumeAccountDeletions({
      ...server.dependencies,
      clock: new FakeClock(Date.now() + 11 * MINUTE_MS),
    });

    expect(await findTraces([patient])).toEqual([]);
  });
});

describe('checkAccountDeletion', () => {
  function checkDeletion({ uid }: TestUser) {
    return server.call(checkAccountDeletionCallable, null, { userId: uid });
  }

  it('confirms a completed deletion', async () => {
    const patient = await createTestPatient();
    await deleteAccount(patient);

    expect(await checkDeletion(patient)).toEqual({ isDeleted: true });
  });

  it('does not confirm when only the Auth user is missing', async () => {
    const patient = await createTestPatient();
    await auth.deleteUser(patient.uid);

    expect(await checkDeletion(patient)).toEqual({ isDeleted: false });
  });
});
