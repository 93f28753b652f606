import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import * as v from 'valibot';
import { getAccounts, getTypedCollection } from '../core/collections';
import { requireActiveAccount } from '../core/endpoint';
import { hashText } from '../core/hashText';

const MAX_TOKENS_PER_USER = 10;

const pushTokenSchema = v.object({
  token: v.string(),
  userId: v.string(),
  registeredAt: v.number(),
});
type PushToken = v.InferOutput<typeof pushTokenSchema>;

function getPushTokens(firestore: Firestore): CollectionReference<PushToken> {
  return getTypedCollection(firestore, 'pushTokens', pushTokenSchema);
}

/** The id is a hash because a provider's token may not be a valid id. */
function getPushTokenReference(
  firestore: Firestore,
  token: string,
): DocumentReference<PushToken> {
  return getPushTokens(firestore).doc(hashText(token));
}

/** Returns the user's tokens, most recently registered first. */
export async function listPushTokens(
  firestore: Firestore,
  userId: string,
): Promise<string[]> {
  const snapshot = await getPushTokens(firestore)
    .where('userId', '==', userId)
    .orderBy('registeredAt', 'desc')
    .limit(2 * MAX_TOKENS_PER_USER)
    .get();
  return snapshot.docs.map(document => document.data().token);
}

export async function deletePushToken(
  firestore: Firestore,
  token: string,
): Promise<void> {
  await getPushTokenReference(firestore, token).delete();
}

/** Saves pushToken and deletes the user's tokens beyond MAX_TOKENS_PER_USER. */
export async function savePushToken(
  firestore: Firestore,
  pushToken: PushToken,
): Promise<void> {
  await firestore.runTransaction(async transaction => {
    // A deletion may have started since the endpoint checked the account.
    const account = await transaction.get(
      getAccounts(firestore).doc(pushToken.userId),
    );
    requireActiveAccount(account.data());
    transaction.set(
      getPushTokenReference(firestore, pushToken.token),
      pushToken,
    );
  });
  const tokens = await listPushTokens(firestore, pushToken.userId);
  await Promise.all(
    tokens
      .slice(MAX_TOKENS_PER_USER)
      .map(token => deletePushToken(firestore, token)),
  );
}
