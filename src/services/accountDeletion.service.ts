import {
  checkAccountDeletionCallable,
  deleteAccountCallable,
} from '@sorrel/domain';
import type { FirebaseClient } from '../config/firebaseClient';
import { rethrowAsAuthError } from './authError';
import { callFunction } from './callable.service';

export async function deleteAccount(firebase: FirebaseClient): Promise<void> {
  await callFunction(firebase, deleteAccountCallable, {}).catch(
    rethrowAsAuthError,
  );
}

export async function isAccountDeleted(
  firebase: FirebaseClient,
  userId: string,
): Promise<boolean> {
  const { isDeleted } = await callFunction(
    firebase,
    checkAccountDeletionCallable,
    { userId },
  );
  return isDeleted;
}
