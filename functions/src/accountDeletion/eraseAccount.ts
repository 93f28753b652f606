import type { Account } from '@sorrel/domain';
import { getAccounts } from '../core/collections';
import { findAuthUser } from '../core/findAuthUser';
import type { ServerDependencies } from '../dependencies';
import { getThreads } from '../messages/collections';
import { anonymizePatientOrders } from '../orders/anonymizePatientOrders';
import { deletePushToken, listPushTokens } from '../push/pushTokens';
import { getCodeHistoryReference } from '../signIn/codeHistory';
import { markAccountDeleted } from './deletedAccounts';

/**
 * Erases an account in status "deleting". Every step is safe to repeat, and the
 * account document goes last, so an interrupted run can be found and repeated.
 */
export async function eraseAccount(
  dependencies: ServerDependencies,
  { userId, email }: Account,
): Promise<void> {
  const { firestore } = dependencies;
  await deletePushTokens(dependencies, userId);
  await anonymizePatientOrders(dependencies, userId);
  await firestore.recursiveDelete(firestore.collection('users').doc(userId));
  await firestore.recursiveDelete(getThreads(firestore).doc(userId));
  await getCodeHistoryReference(firestore, email).delete();
  // The marker precedes the Auth deletion that makes other phones ask for it.
  await markAccountDeleted(firestore, userId);
  await deleteAuthUser(dependencies, userId);
  await getAccounts(firestore).doc(userId).delete();
}

async function deletePushTokens(
  { firestore }: ServerDependencies,
  userId: string,
): Promise<void> {
  const tokens = await listPushTokens(firestore, userId);
  await Promise.all(tokens.map(token => deletePushToken(firestore, token)));
}

async function deleteAuthUser(
  { auth }: ServerDependencies,
  userId: string,
): Promise<void> {
  if ((await findAuthUser(auth, { uid: userId })) !== null) {
    await auth.deleteUser(userId);
  }
}
