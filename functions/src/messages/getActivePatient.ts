import { CallableError } from '@sorrel/domain';
import type { Account } from '@sorrel/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getAccounts } from '../core/collections';

/** Reading in the transaction orders its writes before any account deletion. */
export async function getActivePatient(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<Account> {
  const snapshot = await transaction.get(getAccounts(firestore).doc(userId));
  const account = snapshot.data();
  if (account?.status !== 'active') {
    throw new CallableError(
      'not_found',
      `userId ${userId} has no active account`,
    );
  }
  return account;
}
