import {
  checkAccountDeletionCallable,
  deleteAccountCallable,
  MINUTE_MS,
} from '@sorrel/domain';
import { SAMPLE_CHECK_IN } from '../../dev/seed/pharmacy/patients';
import { getAccounts } from '../../functions/src/core/collections';
import { findAuthUser } from '../../functions/src/core/findAuthUser';
import { registerPatient } from '../../functions/src/integrations/registerPatient';
import { savePushToken } from '../../functions/src/push/pushTokens';
import { expectRefusal } from '../support/expectRefusal';
import {
  createPatientWithHistory,
  type PatientWithHistory,
} from '../support/patientWithHistory';
import {
  findPathsContaining,
  scanFirestore,
  type ScannedDocument,
} from '../support/scanFirestore';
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
  let patient: PatientWithHistory;
  let otherPatient: PatientWithHistory;
  let documentsBefore: ScannedDocument[];
  let documentsAfter: ScannedDocument[];

  beforeAll(async () => {
    [patient, otherPatient] = await Promise.all([
      createPatientWithHistory(),
      createPatientWithHistory(),
    ]);
    documentsBefore = await scanFirestore();
    await deleteAccount(patient);
    documentsAfter = await scanFirestore();
  });

  it('is found by the scan before deletion', () => {
    const paths = findPathsContaining(documentsBefore, patient.personalTexts);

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

  it('is nowhere in Firestore after deletion', () => {
    expect(findPathsContaining(documentsAfter, patient.personalTexts)).toEqual(
      [],
    );
  });

  it('is not in Auth after deletion', async () => {
    expect(await findAuthUser(auth, { uid: patient.uid })).toBeNull();
  });

  it('of another patient is untouched', () => {
    expect(
      findPathsContaining(documentsAfter, otherPatient.personalTexts),
    ).toEqual(findPathsContaining(documentsBefore, otherPatient.personalTexts));
  });
});

describe('a deleted uid', () => {
  it('cannot be registered again', async () => {
    const patient = await createTestPatient();
    const { uid, email, name } = patient;
    await deleteAccount(patient);
    await auth.createUser({ uid, email });

    const response = registerPatient(server.dependencies, {
      uid,
      name,
      dateOfBirth: '1980-02-29',
      phone: '07700 900456',
      address: { line1: '1 High Street', town: 'London', postcode: 'N5 1AA' },
      gatewayCustomerId: 'customer',
      firstOrder: {
        treatmentSku: 'TREATMENT-4W',
        checkIn: SAMPLE_CHECK_IN,
        paymentId: 'website-payment',
      },
    });

    await expectRefusal(response, 'forbidden');
  });

  it('gets no push token from a call that had passed its access check', async () => {
    const patient = await createTestPatient();
    await deleteAccount(patient);

    await expectRefusal(
      savePushToken(firestore, {
        token: patient.uid,
        userId: patient.uid,
        registeredAt: 1,
      }),
      'account_inactive',
    );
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
