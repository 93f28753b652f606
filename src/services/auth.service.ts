import { accountSchema, type Credentials } from '@sorrel/domain';
import {
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';
import { doc, getDocFromServer } from 'firebase/firestore';
import * as v from 'valibot';
import type { FirebaseClient } from '../config/firebaseClient';
import type { Unsubscribe } from '../platform/unsubscribe';
import type { Session } from '../storage/sessionStorage';
import { AuthError, getAuthErrorReason, rethrowAsAuthError } from './authError';
import { verifySignInCode } from './signInCode.service';

export async function signInWithPassword(
  firebase: FirebaseClient,
  { email, password }: Credentials,
): Promise<Session> {
  const { user } = await signInWithEmailAndPassword(
    firebase.auth,
    email,
    password,
  ).catch(rethrowAsAuthError);
  return createPatientSession(firebase, user.uid, email);
}

export async function signInWithCode(
  firebase: FirebaseClient,
  email: string,
  code: string,
): Promise<Session> {
  const { userId, customToken } = await verifySignInCode(firebase, email, code);
  await signInWithCustomToken(firebase.auth, customToken).catch(
    rethrowAsAuthError,
  );
  return createPatientSession(firebase, userId, email);
}

/** Signs the user out again unless they have an active patient account. */
async function createPatientSession(
  firebase: FirebaseClient,
  userId: string,
  email: string,
): Promise<Session> {
  try {
    const snapshot = await getDocFromServer(
      doc(firebase.firestore, 'accounts', userId),
    );
    // The rules let only staff read an account document that does not exist.
    if (!snapshot.exists()) {
      throw new AuthError('staff_account');
    }
    const profile = await getDocFromServer(
      doc(firebase.firestore, 'users', userId),
    );
    return {
      userId,
      email,
      name: v.parse(accountSchema, snapshot.data()).name,
      faceLockEnabled: profile.get('faceLockEnabled') === true,
    };
  } catch (error) {
    await signOutUser(firebase);
    return rethrowAsAuthError(error);
  }
}

export function signOutUser(firebase: FirebaseClient): Promise<void> {
  return signOut(firebase.auth);
}

/** Resolves for an unknown address too, so it does not reveal who is a patient. */
export async function requestPasswordReset(
  firebase: FirebaseClient,
  email: string,
): Promise<void> {
  try {
    await sendPasswordResetEmail(firebase.auth, email);
  } catch (error) {
    if (getAuthErrorReason(error) !== 'no_account') {
      rethrowAsAuthError(error);
    }
  }
}

export async function reauthenticateWithPassword(
  firebase: FirebaseClient,
  { email, password }: Credentials,
): Promise<void> {
  const credential = EmailAuthProvider.credential(email, password);
  await reauthenticateWithCredential(
    getCurrentUser(firebase),
    credential,
  ).catch(rethrowAsAuthError);
}

export async function reauthenticateWithCode(
  firebase: FirebaseClient,
  email: string,
  code: string,
): Promise<void> {
  const { userId, customToken } = await verifySignInCode(firebase, email, code);
  // The address may have moved to another user since this one signed in.
  if (userId !== getCurrentUser(firebase).uid) {
    throw new AuthError('no_account');
  }
  await signInWithCustomToken(firebase.auth, customToken).catch(
    rethrowAsAuthError,
  );
}

/** The first call of `listener` waits for Auth's start-up network request. */
export function subscribeToUserId(
  firebase: FirebaseClient,
  listener: (userId: string | null) => void,
): Unsubscribe {
  return onAuthStateChanged(firebase.auth, user => listener(user?.uid ?? null));
}

/** Auth signs the user out if their credentials have been revoked. */
export async function reloadCurrentUser(
  firebase: FirebaseClient,
): Promise<void> {
  await firebase.auth.currentUser?.reload().catch(rethrowAsAuthError);
}

/** A restored session has no user until Auth's start-up request has ended. */
function getCurrentUser({ auth }: FirebaseClient): User {
  if (auth.currentUser === null) {
    throw new AuthError('unreachable');
  }
  return auth.currentUser;
}
