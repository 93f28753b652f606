import {
  requestSignInCodeCallable,
  verifySignInCodeCallable,
} from '@sorrel/domain';
import type { FirebaseClient } from '../config/firebaseClient';
import { AuthError, rethrowAsAuthError } from './authError';
import { callFunction } from './callable.service';

export async function requestSignInCode(
  firebase: FirebaseClient,
  email: string,
): Promise<{ status: 'sent' | 'cooldown'; retryAfterMs: number }> {
  const result = await callFunction(firebase, requestSignInCodeCallable, {
    email,
  }).catch(rethrowAsAuthError);
  if (result.status === 'daily_limit') {
    throw new AuthError(result.status);
  }
  return result;
}

export async function verifySignInCode(
  firebase: FirebaseClient,
  email: string,
  code: string,
): Promise<{ userId: string; customToken: string }> {
  const result = await callFunction(firebase, verifySignInCodeCallable, {
    email,
    code,
  }).catch(rethrowAsAuthError);
  if (result.status !== 'verified') {
    throw new AuthError(result.status);
  }
  return result;
}
