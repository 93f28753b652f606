import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { FirebaseClient } from '../config/firebaseClient';

export function setFirestoreOnline(
  { firestore }: FirebaseClient,
  isOnline: boolean,
): Promise<void> {
  return isOnline ? enableNetwork(firestore) : disableNetwork(firestore);
}
