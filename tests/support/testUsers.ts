import { randomUUID } from 'node:crypto';
import type { Account, StaffRole } from '@sorrel/domain';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { buildSampleAccount } from '../../dev/seed/pharmacy/patients';
import { getAccounts, getStaff } from '../../functions/src/core/collections';

const TEST_PASSWORD = 'test-password';

export interface TestUser {
  uid: string;
  email: string;
  password: string;
  name: string;
}

/** Creates an Auth user and an active accounts/{uid} document. */
export async function createTestPatient(
  overrides: Partial<Account> = {},
): Promise<TestUser> {
  const user = await createTestUser(
    overrides.name ?? 'Alex Morgan',
    overrides.email,
  );
  await getAccounts(getEmulatorAdmin().firestore)
    .doc(user.uid)
    .set({ ...buildSampleAccount(user, Date.now()), ...overrides });
  return user;
}

export async function createTestStaff(
  role: StaffRole,
  name = 'Priya Shah',
): Promise<TestUser> {
  const user = await createTestUser(name);
  await getStaff(getEmulatorAdmin().firestore)
    .doc(user.uid)
    .set({ userId: user.uid, role, name, email: user.email });
  return user;
}

/** Creates an Auth user who is neither a patient nor a staff member. */
export async function createTestUser(
  name: string,
  email = `${randomUUID()}@example.com`,
): Promise<TestUser> {
  const { uid } = await getEmulatorAdmin().auth.createUser({
    email,
    password: TEST_PASSWORD,
    displayName: name,
  });
  return { uid, email, password: TEST_PASSWORD, name };
}
