import { CallableError } from '@sorrel/domain';
import { FirebaseError } from 'firebase/app';
import { getAuthErrorReason } from './authError';

it.each([
  ['auth/network-request-failed', 'unreachable'],
  ['auth/too-many-requests', 'rate_limited'],
  ['auth/user-disabled', 'account_disabled'],
  ['auth/internal-error', 'unknown'],
])('maps the SDK code %s to %s', (code, expected) => {
  expect(getAuthErrorReason(new FirebaseError(code, code))).toBe(expected);
});

it.each([
  ['rate_limited', 'rate_limited'],
  ['invalid_response', 'unknown'],
] as const)('maps the callable reason %s to %s', (reason, expected) => {
  expect(getAuthErrorReason(new CallableError(reason, reason))).toBe(expected);
});
