import { randomUUID } from 'node:crypto';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import type { Account } from '@sorrel/domain';
import { setLogLevel } from 'firebase/firestore';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { EMULATOR_PROJECT_ID } from '../../dev/emulatorProject';
import { createTestPatient } from './testUsers';

/** A Firestore client that is subject to firestore.rules. */
export interface RulesClient {
  uid: string;
  firestore: ReturnType<RulesTestContext['firestore']>;
}

let environment: RulesTestEnvironment;

/** Call once at the top level of a test file. */
export function setUpRulesEnvironment(): void {
  beforeAll(async () => {
    // The SDK logs each denied write, and these tests expect hundreds.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: EMULATOR_PROJECT_ID,
    });
  });
  afterAll(async () => {
    await environment.cleanup();
    await getEmulatorAdmin().firestore.terminate();
  });
}

/** Writes as the server does, bypassing the rules. */
export async function setServerDocument(
  path: string,
  data: object,
): Promise<void> {
  await getEmulatorAdmin().firestore.doc(path).set(data);
}

export function createSignedOutClient(): RulesClient {
  const firestore = environment.unauthenticatedContext().firestore();
  return { uid: randomUUID(), firestore };
}

/** The user is neither a patient nor a staff member. */
export function createSignedInClient(uid: string = randomUUID()): RulesClient {
  return { uid, firestore: environment.authenticatedContext(uid).firestore() };
}

export async function createPatientClient(
  status: Account['status'] = 'active',
): Promise<RulesClient> {
  const { uid } = await createTestPatient({ name: 'Rules Client', status });
  return createSignedInClient(uid);
}

export async function createStaffClient(
  role = 'pharmacist',
): Promise<RulesClient> {
  const client = createSignedInClient();
  await setServerDocument(`staff/${client.uid}`, { role });
  return client;
}

export async function expectAllowed(request: Promise<unknown>): Promise<void> {
  await expect(request.then(() => 'allowed')).resolves.toBe('allowed');
}

export async function expectDenied(request: Promise<unknown>): Promise<void> {
  await expect(request).rejects.toMatchObject({ code: 'permission-denied' });
}
