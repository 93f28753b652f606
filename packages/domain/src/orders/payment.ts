import * as v from 'valibot';

/** "pending" means that a charge was requested and its outcome is unknown. */
export const PAYMENT_STATUSES = [
  'unpaid',
  'pending',
  'declined',
  'paid',
  'refund_pending',
  'refund_failed',
  'refunded',
] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const PAYMENT_STATUS_LABELS: Record<PaymentStatus, string> = {
  unpaid: 'Not paid',
  pending: 'Confirming payment',
  declined: 'Card declined',
  paid: 'Paid',
  refund_pending: 'Refund in progress',
  refund_failed: 'Refund failed',
  refunded: 'Refunded',
};

export const savedCardSchema = v.object({
  id: v.string(),
  brand: v.string(),
  last4: v.string(),
});
export type SavedCard = v.InferOutput<typeof savedCardSchema>;
