import * as v from 'valibot';

/** Each reason for which the server refuses a call, with its HttpsError code. */
export const REFUSAL_CODES = {
  invalid_input: 'invalid-argument',
  input_too_large: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  account_inactive: 'permission-denied',
  reauthentication_required: 'permission-denied',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',

  invalid_transition: 'failed-precondition',
  reorder_not_open: 'failed-precondition',
  order_in_review: 'failed-precondition',
  product_unavailable: 'failed-precondition',
  out_of_stock: 'failed-precondition',
  price_changed: 'failed-precondition',
  order_changed: 'failed-precondition',
  check_in_expired: 'failed-precondition',
  payment_pending: 'failed-precondition',
  payments_unavailable: 'failed-precondition',
  card_not_found: 'failed-precondition',
  already_reviewed: 'failed-precondition',
  date_reason_required: 'failed-precondition',
  tracking_format_unknown: 'failed-precondition',
  tracking_number_taken: 'failed-precondition',
  thread_changed: 'failed-precondition',
  already_registered: 'already-exists',
  sku_taken: 'already-exists',
  image_type_unsupported: 'invalid-argument',
  image_too_large: 'invalid-argument',
} as const;
export type RefusalReason = keyof typeof REFUSAL_CODES;

/**
 * "unreachable" covers a lost connection, a timeout and a server fault. The
 * client SDK cannot tell them apart, and the call may have taken effect.
 */
export type CallableErrorReason =
  RefusalReason | 'unreachable' | 'invalid_response';

/** Thrown by handlers on the server, and by invokeCallable on the clients. */
export class CallableError extends Error {
  readonly reason: CallableErrorReason;
  /** The path of the refused request field, such as "address.postcode". */
  readonly field: string | null;

  constructor(
    reason: CallableErrorReason,
    message: string,
    field: string | null = null,
  ) {
    super(message);
    this.name = 'CallableError';
    this.reason = reason;
    this.field = field;
  }
}

export function isRefusalReason(value: unknown): value is RefusalReason {
  return typeof value === 'string' && value in REFUSAL_CODES;
}

const refusalSchema = v.object({
  message: v.string(),
  details: v.object({
    reason: v.custom<RefusalReason>(isRefusalReason),
    field: v.nullable(v.string()),
  }),
});

/** Converts an error from the Firebase Functions client SDK. */
export function toCallableError(error: unknown): CallableError {
  if (error instanceof CallableError) {
    return error;
  }
  const refusal = v.safeParse(refusalSchema, error);
  if (!refusal.success) {
    return new CallableError('unreachable', String(error));
  }
  const { message, details } = refusal.output;
  return new CallableError(details.reason, message, details.field);
}
