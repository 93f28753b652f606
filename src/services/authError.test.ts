import { CallableError } from '@sorrel/domain';
import { FirebaseError } from 'firebase/app';
import { getAuthErrorReason } from './authError';

it.each([
  [new FirebaseError('auth/network-request-failed', 'offline'), 'unreachable'],
  [new FirebaseError('auth/too-many-requests', 'throttled'), 'rate_limited'],
  [new FirebaseError('auth/user-disabled', 'disabled'), 'account_disabled'],
  [new FirebaseError('auth/internal-error', 'internal'), 'unknown'],
  [new CallableError('rate_limited', 'limit exceeded'), 'rate_limited'],
  [new CallableError('invalid_response', 'malformed'), 'unknown'],
  [new Error('keychain is unavailable'), 'unknown'],
])('maps %s to reason %s', (error, expected) => {
  expect(getAuthErrorReason(error)).toBe(expected);
});
