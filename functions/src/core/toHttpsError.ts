import { isRefusalReason, REFUSAL_CODES } from '@sorrel/domain';
import type { CallableError } from '@sorrel/domain';
import { HttpsError } from 'firebase-functions/https';

/** The inverse of the domain's toCallableError. */
export function toHttpsError({
  reason,
  message,
  field,
}: CallableError): HttpsError {
  const code = isRefusalReason(reason) ? REFUSAL_CODES[reason] : 'internal';
  return new HttpsError(code, message, { reason, field });
}
