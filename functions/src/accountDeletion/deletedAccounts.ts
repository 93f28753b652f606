import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { hashText } from '../core/hashText';

/** The document has no fields: the hash of the uid is all that remains. */
function getDeletionMarker(
  firestore: Firestore,
  userId: string,
): DocumentReference {
  return firestore.collection('deletedAccounts').doc(hashText(userId));
}

export async function markAccountDeleted(
  firestore: Firestore,
  userId: string,
): Promise<void> {
  await getDeletionMarker(firestore, userId).set({});
}

export async function isAccountDeleted(
  firestore: Firestore,
  userId: string,
): Promise<boolean> {
  return (await getDeletionMarker(firestore, userId).get()).exists;
}
