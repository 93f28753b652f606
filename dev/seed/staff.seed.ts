import { STAFF_ROLES } from '@sorrel/domain';
import { getStaff } from '../../functions/src/core/collections';
import { STAFF_LOGINS } from '../testLogins';
import type { SeedContext } from './seedContext';

export async function seedStaff({ firestore }: SeedContext): Promise<void> {
  for (const role of STAFF_ROLES) {
    const { uid, name, email } = STAFF_LOGINS[role];
    await getStaff(firestore).doc(uid).set({ userId: uid, role, name, email });
  }
}
