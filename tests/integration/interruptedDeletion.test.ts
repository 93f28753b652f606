import { deleteAccountCallable, MINUTE_MS } from '@sorrel/domain';
import { FieldValue, WriteBatch } from 'firebase-admin/firestore';
import { resumeAccountDeletions } from '../../functions/src/accountDeletion/resumeAccountDeletions';
import { getAccounts } from '../../functions/src/core/collections';
import { findAuthUser } from '../../functions/src/core/findAuthUser';
import {
  createPatientWithShortHistory,
  type PatientWithHistory,
} from '../support/patientWithHistory';
import { findPathsContaining, scanFirestore } from '../support/scanFirestore';
import { createTestServer } from '../support/testServer';
import { createTestPatient, type TestUser } from '../support/testUsers';

const server = createTestServer();
const { auth, firestore } = server.dependencies;

function deleteAccount(patient: TestUser) {
  return server.call(deleteAccountCallable, patient, {});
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

it('completes on retry, whichever write it stopped at', async () => {
  const patients: PatientWithHistory[] = [];
  let wasInterrupted = true;
  while (wasInterrupted) {
    const patient = await createPatientWithShortHistory();
    patients.push(patient);
    wasInterrupted = await interruptDeletion(patient, patients.length);
    await deleteAccount(patient);
  }

  const { users } = await auth.getUsers(patients.map(({ uid }) => ({ uid })));
  const personalTexts = patients.flatMap(patient => patient.personalTexts);
  expect(patients.length).toBeGreaterThan(10);
  expect(findPathsContaining(await scanFirestore(), personalTexts)).toEqual([]);
  expect(users).toEqual([]);
}, 180_000);

it('is completed by the scheduled job after 10 minutes', async () => {
  const patient = await createTestPatient();
  await interruptDeletion(patient, 2);
  // Advancing the job's clock instead would resume other tests' deletions too.
  await getAccounts(firestore)
    .doc(patient.uid)
    .update({ deletionStartedAt: FieldValue.increment(-10 * MINUTE_MS) });

  await resumeAccountDeletions(server.dependencies);

  expect(await findAuthUser(auth, { uid: patient.uid })).toBeNull();
});
