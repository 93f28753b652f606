import { createDefaultProfile } from '@sorrel/domain';
import type { Account, Address } from '@sorrel/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getAccounts } from '../core/collections';

/** Writes a new patient's account, and the profile and address that phones sync. */
export function writePatientRecords(
  firestore: Firestore,
  transaction: Transaction,
  account: Account,
  address: Address,
): void {
  const { userId, email, name, createdAt } = account;
  const userReference = firestore.collection('users').doc(userId);
  transaction.create(getAccounts(firestore).doc(userId), account);
  transaction.set(
    userReference,
    createDefaultProfile({ id: userId, email, displayName: name, createdAt }),
  );
  transaction.set(userReference.collection('addresses').doc(address.id), {
    ...address,
    userId,
    syncedAt: FieldValue.serverTimestamp(),
  });
}
