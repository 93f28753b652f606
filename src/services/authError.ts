import {
  CallableError,
  type AccountRejection,
  type CodeRejection,
} from '@sorrel/domain';
import { FirebaseError } from 'firebase/app';

export type AuthErrorReason =
  | AccountRejection
  | CodeRejection
  | 'wrong_password'
  /** A wrong password or an unknown address: production does not say which. */
  | 'invalid_credential'
  | 'rate_limited'
  | 'reauthentication_required'
  | 'unreachable'
  | 'unknown';

/** The only error with which sign-in and account deletion calls reject. */
export class AuthError extends Error {
  constructor(readonly reason: AuthErrorReason) {
    super(`authentication failed with reason ${reason}`);
    this.name = 'AuthError';
  }
}

const REASONS_BY_SDK_CODE: Record<string, AuthErrorReason> = {
  'auth/wrong-password': 'wrong_password',
  'auth/user-not-found': 'no_account',
  'auth/invalid-email': 'no_account',
  'auth/invalid-credential': 'invalid_credential',
  'auth/user-disabled': 'account_disabled',
  'auth/too-many-requests': 'rate_limited',
  'auth/network-request-failed': 'unreachable',
  // Firestore's codes for the read of accounts/{uid}.
  'permission-denied': 'no_account',
  unavailable: 'unreachable',
};

const REASONS_BY_CALLABLE_REASON: Record<string, AuthErrorReason> = {
  rate_limited: 'rate_limited',
  reauthentication_required: 'reauthentication_required',
  unreachable: 'unreachable',
};

export function getAuthErrorReason(error: unknown): AuthErrorReason {
  if (error instanceof AuthError) {
    return error.reason;
  }
  if (error instanceof CallableError) {
    return REASONS_BY_CALLABLE_REASON[error.reason] ?? 'unknown';
  }
  if (error instanceof FirebaseError) {
    return REASONS_BY_SDK_CODE[error.code] ?? 'unknown';
  }
  return 'unknown';
}

export function rethrowAsAuthError(error: unknown): never {
  throw new AuthError(getAuthErrorReason(error));
}
