import type { Firestore } from 'firebase-admin/firestore';
import { getAccounts } from '../core/collections';
import { getThreads } from './collections';
import { deriveThread } from './deriveThread';

/**
 * Rewrites threads/{userId} from its messages, so repeated and reordered
 * trigger events give the same result. An event can arrive after the account
 * is deleted; it then writes nothing.
 */
export async function refreshThread(
  firestore: Firestore,
  userId: string,
): Promise<void> {
  const threadReference = getThreads(firestore).doc(userId);
  await firestore.runTransaction(async transaction => {
    const [accountSnapshot, threadSnapshot] = await Promise.all([
      transaction.get(getAccounts(firestore).doc(userId)),
      transaction.get(threadReference),
    ]);
    const account = accountSnapshot.data();
    if (account?.status !== 'active') {
      return;
    }
    const thread = await deriveThread(firestore, transaction, {
      userId,
      patientName: account.name,
      closedMessageId: threadSnapshot.data()?.closedMessageId ?? null,
    });
    if (thread !== null) {
      transaction.set(threadReference, thread);
    }
  });
}
