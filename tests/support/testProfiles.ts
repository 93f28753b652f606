import { createDefaultProfile, type ProfileSettings } from '@sorrel/domain';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { createTestPatient, type TestUser } from './testUsers';

function getProfileDocument({ uid }: TestUser) {
  return getEmulatorAdmin().firestore.doc(`users/${uid}`);
}

export async function saveServerProfile(
  patient: TestUser,
  settings: Partial<ProfileSettings>,
): Promise<void> {
  const profile = createDefaultProfile({
    id: patient.uid,
    email: patient.email,
    displayName: patient.name,
    createdAt: Date.now(),
  });
  await getProfileDocument(patient).set({ ...profile, ...settings });
}

export async function readServerProfile(patient: TestUser) {
  return (await getProfileDocument(patient).get()).data();
}

export async function createPatientWithLock(): Promise<TestUser> {
  const patient = await createTestPatient();
  await saveServerProfile(patient, { faceLockEnabled: true });
  return patient;
}
