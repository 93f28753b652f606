import { staffMemberSchema, type StaffMember } from '@sorrel/domain';
import { FirebaseError } from 'firebase/app';
import {
  onAuthStateChanged,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';
import { doc, type Firestore } from 'firebase/firestore';
import type { FirebaseClient } from './firebaseClient';
import {
  mapSubscription,
  observeConstant,
  observeDocument,
  switchSubscription,
  type Subscribe,
} from './subscription';

export type Session =
  | { status: 'signedOut' | 'checkingRole' | 'withoutRole' }
  | { status: 'signedIn'; staffMember: StaffMember };

export interface Credentials {
  email: string;
  password: string;
}

export type SignInFailure =
  'wrongCredentials' | 'disabled' | 'rateLimited' | 'unreachable';

const SIGN_IN_FAILURES_BY_CODE: Record<string, SignInFailure> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-disabled': 'disabled',
  'auth/too-many-requests': 'rateLimited',
};

/** Resolves to null when the credentials are accepted. */
export async function signInUser(
  auth: Auth,
  { email, password }: Credentials,
): Promise<SignInFailure | null> {
  try {
    await signInWithEmailAndPassword(auth, email, password);
    return null;
  } catch (error) {
    if (error instanceof FirebaseError) {
      return SIGN_IN_FAILURES_BY_CODE[error.code] ?? 'unreachable';
    }
    throw error;
  }
}

export function signOutUser(auth: Auth): Promise<void> {
  return signOut(auth);
}

export function observeSession({
  auth,
  firestore,
}: FirebaseClient): Subscribe<Session> {
  return switchSubscription(observeUserId(auth), userId =>
    userId === null
      ? observeConstant<Session>({ status: 'signedOut' })
      : observeRole(firestore, userId),
  );
}

function observeUserId(auth: Auth): Subscribe<string | null> {
  return ({ onData }) =>
    onAuthStateChanged(auth, user => onData(user?.uid ?? null));
}

function observeRole(firestore: Firestore, userId: string): Subscribe<Session> {
  const subscribe = mapSubscription(
    observeDocument(doc(firestore, 'staff', userId), staffMemberSchema),
    (staffMember): Session =>
      staffMember
        ? { status: 'signedIn', staffMember }
        : { status: 'withoutRole' },
  );
  return observer => {
    observer.onData({ status: 'checkingRole' });
    return subscribe(observer);
  };
}
