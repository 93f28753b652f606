import * as v from 'valibot';
import { HOUR_MS } from '../calendar';
import { checkInSchema } from './checkIn';
import { deliveryAddressSchema } from './deliveryAddress';
import { ORDER_STATUSES } from './orderStatus';
import { PAYMENT_STATUSES } from './payment';
import { CARRIERS } from './tracking';

export const ORDER_KINDS = ['treatment', 'supplements'] as const;
export type OrderKind = (typeof ORDER_KINDS)[number];

export const ORDER_KIND_LABELS: Record<OrderKind, string> = {
  treatment: 'Treatment',
  supplements: 'Supplements',
};

/** The time after payment within which a pharmacist reviews an order. */
export const REVIEW_DEADLINE_MS = 24 * HOUR_MS;

export const CHECK_IN_VALIDITY_MS = 24 * HOUR_MS;

const orderItemSchema = v.object({
  sku: v.string(),
  name: v.string(),
  qty: v.number(),
  /** The price of one unit. */
  pricePence: v.number(),
});
export type OrderItem = v.InferOutput<typeof orderItemSchema>;

/** orders/{id}. An anonymized order has a null userId. */
export const orderSchema = v.object({
  id: v.string(),
  reference: v.string(),
  userId: v.nullable(v.string()),
  patientName: v.nullable(v.string()),
  kind: v.picklist(ORDER_KINDS),
  status: v.picklist(ORDER_STATUSES),
  items: v.array(orderItemSchema),
  totalPence: v.number(),
  /** null for supplements. */
  supplyDays: v.nullable(v.number()),
  checkIn: v.nullable(checkInSchema),
  addressId: v.nullable(v.string()),
  address: v.nullable(deliveryAddressSchema),

  paymentStatus: v.picklist(PAYMENT_STATUSES),
  paymentId: v.nullable(v.string()),
  /** Kept until the gateway reports an outcome for it. */
  chargeIdempotencyKey: v.nullable(v.string()),
  chargeRequestedAt: v.nullable(v.number()),

  /** True while the order is in review beyond REVIEW_DEADLINE_MS. */
  isOverdue: v.boolean(),
  reviewerId: v.nullable(v.string()),
  reviewerName: v.nullable(v.string()),
  /** Shown to the patient. Staff notes are in audit events. */
  rejectionReason: v.nullable(v.string()),
  carrier: v.nullable(v.picklist(CARRIERS)),
  trackingNumber: v.nullable(v.string()),

  createdAt: v.number(),
  /** When the patient last submitted the items, check-in and address. */
  confirmedAt: v.number(),
  paidAt: v.nullable(v.number()),
  reviewedAt: v.nullable(v.number()),
  dispatchedAt: v.nullable(v.number()),
  deliveredAt: v.nullable(v.number()),
  cancelledAt: v.nullable(v.number()),
  refundedAt: v.nullable(v.number()),
});
export type Order = v.InferOutput<typeof orderSchema>;

export function calculateTotalPence(
  items: Pick<OrderItem, 'qty' | 'pricePence'>[],
): number {
  return items.reduce((total, item) => total + item.qty * item.pricePence, 0);
}

export function isReviewOverdue(
  order: Pick<Order, 'status' | 'paidAt'>,
  nowMs: number,
): boolean {
  return (
    order.status === 'in_review' &&
    order.paidAt !== null &&
    nowMs - order.paidAt > REVIEW_DEADLINE_MS
  );
}

/** Unlike isReviewOverdue, this stays true after a late decision. */
export function hasMissedReviewDeadline(
  { paidAt, reviewedAt }: Pick<Order, 'paidAt' | 'reviewedAt'>,
  nowMs: number,
): boolean {
  return paidAt !== null && (reviewedAt ?? nowMs) - paidAt > REVIEW_DEADLINE_MS;
}

/** An expired check-in must be confirmed again before the order is paid. */
export function isCheckInExpired(
  order: Pick<Order, 'kind' | 'confirmedAt'>,
  nowMs: number,
): boolean {
  return (
    order.kind === 'treatment' &&
    nowMs - order.confirmedAt > CHECK_IN_VALIDITY_MS
  );
}

/** Converts "sr 20431", "#20431" or "20431" to "SR-20431". */
export function normalizeOrderReference(text: string): string | null {
  const digits = text.replace(/[\s#–-]/g, '').replace(/^sr/i, '');
  return /^\d{5,8}$/.test(digits) ? `SR-${digits}` : null;
}
