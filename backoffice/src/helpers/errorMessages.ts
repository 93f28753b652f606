import {
  MAX_PRODUCT_IMAGE_BYTES,
  type CallableError,
  type CallableErrorReason,
} from '@sorrel/domain';

export const IMAGE_TYPE_MESSAGE =
  "That file isn't a PNG, JPEG or WebP image. Choose another.";
export const IMAGE_SIZE_MESSAGE = `That image is over ${MAX_PRODUCT_IMAGE_BYTES / 1000} KB. Choose a smaller one.`;

const MESSAGES_BY_REASON: Partial<Record<CallableErrorReason, string>> = {
  unreachable:
    "We couldn't confirm that this was saved. Check your connection and try again; it won't be done twice.",
  unauthenticated: 'Your session has ended. Sign in again.',
  forbidden: "Your role doesn't allow this.",
  not_found: 'This record no longer exists.',
  account_inactive: 'This patient has deleted their account.',
  rate_limited: 'Too many requests. Wait a minute, then try again.',
  already_reviewed:
    'Another pharmacist decided this order first. Your decision was not saved.',
  invalid_transition:
    'This order has already moved to another stage. Your change was not saved.',
  thread_changed:
    "Your reply wasn't sent, because the patient has just written. Read their message, then send again.",
  date_reason_required: 'Give a reason for changing the next order date.',
  tracking_number_taken:
    "Another patient's parcel has this tracking number. Check the label.",
  sku_taken: 'Another product already has this SKU.',
  image_type_unsupported: IMAGE_TYPE_MESSAGE,
  image_too_large: IMAGE_SIZE_MESSAGE,
};

export function describeCallableError(error: CallableError): string {
  return (
    MESSAGES_BY_REASON[error.reason] ??
    "That wasn't saved. Check the details and try again."
  );
}
