import { randomUUID } from 'node:crypto';
import { createSearchTokens } from '@sorrel/domain';
import type { Account, StaffRole } from '@sorrel/domain';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { getAccounts, getStaff } from '../../functions/src/core/collections';

const TEST_PASSWORD = 'test-password';
export const TEST_TREATMENT_SKU = 'TEST-TREATMENT';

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
    .set({
      userId: user.uid,
      status: 'active',
      email: user.email,
      name: user.name,
      dateOfBirth: '1984-03-12',
      phone: '07700 900123',
      gatewayCustomerId: `customer-${randomUUID()}`,
      treatmentSku: TEST_TREATMENT_SKU,
      searchTokens: createSearchTokens(user.name, user.email),
      createdAt: Date.now(),
      ...overrides,
    });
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
