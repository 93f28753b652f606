import type { StaffRole } from '@sorrel/domain';
import {
  appendAuditEvent,
  SYSTEM_ACTOR,
} from '../../functions/src/core/auditLog';
import { getAccounts, getStaff } from '../../functions/src/core/collections';
import type { ServerDependencies } from '../../functions/src/dependencies';

export type StaffDependencies = Pick<
  ServerDependencies,
  'auth' | 'firestore' | 'clock'
>;

/** Grants or changes a role, creating a passwordless Auth user if email has none. */
export async function grantStaffRole(
  dependencies: StaffDependencies,
  { email, role, name }: { email: string; role: StaffRole; name: string },
): Promise<{ isNewUser: boolean }> {
  const { auth, firestore } = dependencies;
  const [existingUser] = (await auth.getUsers([{ email }])).users;
  const { uid } =
    existingUser ?? (await auth.createUser({ email, displayName: name }));
  await firestore.runTransaction(async transaction => {
    // A pharmacist who is also a patient could approve their own orders.
    if ((await transaction.get(getAccounts(firestore).doc(uid))).exists) {
      throw new Error(`${email} belongs to a patient; use a separate address`);
    }
    transaction.set(getStaff(firestore).doc(uid), {
      userId: uid,
      role,
      name,
      email,
    });
    appendAuditEvent(dependencies, transaction, {
      action: 'staff_role_granted',
      actor: SYSTEM_ACTOR,
      detail: `${name}, ${role}`,
    });
  });
  return { isNewUser: existingUser === undefined };
}

/** Takes effect at once, because rules and callables read staff/{uid} on each request. */
export async function revokeStaffRole(
  dependencies: StaffDependencies,
  email: string,
): Promise<void> {
  const { auth, firestore } = dependencies;
  const { uid } = await auth.getUserByEmail(email);
  const reference = getStaff(firestore).doc(uid);
  await firestore.runTransaction(async transaction => {
    const staffMember = (await transaction.get(reference)).data();
    if (staffMember === undefined) {
      throw new Error(`${email} has no staff role`);
    }
    transaction.delete(reference);
    appendAuditEvent(dependencies, transaction, {
      action: 'staff_role_revoked',
      actor: SYSTEM_ACTOR,
      detail: `${staffMember.name}, ${staffMember.role}`,
    });
  });
  await auth.revokeRefreshTokens(uid);
}
