import { randomInt, randomUUID } from 'node:crypto';
import { calculateTotalPence, HOUR_MS, MINUTE_MS } from '@sorrel/domain';
import type { Order, OrderStatus, Product } from '@sorrel/domain';
import {
  buildUnpaidOrder,
  generateOrderReference,
} from '../../../functions/src/orders/newOrder';
import { STAFF_LOGINS } from '../../testLogins';
import { SAMPLE_ADDRESS, SAMPLE_ADDRESS_ID, SAMPLE_CHECK_IN } from './patients';
import type { SamplePatient } from './patients';

/** The time from a sample order's creation until it reaches each status. */
export const STATUS_OFFSETS_MS: Record<OrderStatus, number> = {
  awaiting_payment: 0,
  in_review: MINUTE_MS,
  cancelled: 9 * MINUTE_MS,
  approved: 14 * HOUR_MS + 54 * MINUTE_MS,
  rejected: 15 * HOUR_MS + 21 * MINUTE_MS,
  dispatched: 20 * HOUR_MS + 29 * MINUTE_MS,
  delivered: 40 * HOUR_MS + 16 * MINUTE_MS,
};

const REJECTION_REASON =
  'We’d like to talk about your check-in answers before we send anything more. Please message us.';

/** Builds an order with every field that its status implies. */
export function buildSampleOrder(
  patient: Pick<SamplePatient, 'uid' | 'name'>,
  products: Product[],
  status: OrderStatus,
  createdAt: number,
): Order {
  const treatment = products.find(product => product.kind === 'treatment');
  const items = products.map(({ sku, name, pricePence }) => ({
    sku,
    name,
    qty: 1,
    pricePence,
  }));
  const unpaidOrder = buildUnpaidOrder({
    id: randomUUID(),
    reference: generateOrderReference(),
    userId: patient.uid,
    patientName: patient.name,
    kind: treatment ? 'treatment' : 'supplements',
    items,
    totalPence: calculateTotalPence(items),
    supplyDays: treatment?.supplyDays ?? null,
    checkIn: treatment ? SAMPLE_CHECK_IN : null,
    addressId: SAMPLE_ADDRESS_ID,
    address: SAMPLE_ADDRESS,
    createdAt,
  });
  return { ...unpaidOrder, ...buildStatusFields(status, createdAt), status };
}

function buildStatusFields(
  status: OrderStatus,
  createdAt: number,
): Partial<Order> {
  const reachedAt = createdAt + STATUS_OFFSETS_MS[status];
  const review = {
    reviewedAt: reachedAt,
    reviewerId: STAFF_LOGINS.pharmacist.uid,
    reviewerName: STAFF_LOGINS.pharmacist.name,
  };
  switch (status) {
    case 'awaiting_payment':
      return {};
    case 'cancelled':
      return { cancelledAt: reachedAt };
    case 'in_review':
      return {
        paymentStatus: 'paid',
        paymentId: `payment-${randomUUID()}`,
        paidAt: reachedAt,
      };
    case 'approved':
      return { ...buildStatusFields('in_review', createdAt), ...review };
    case 'rejected':
      return {
        ...buildStatusFields('in_review', createdAt),
        ...review,
        rejectionReason: REJECTION_REASON,
        paymentStatus: 'refunded',
        refundedAt: reachedAt + 1000,
      };
    case 'dispatched':
      return {
        ...buildStatusFields('approved', createdAt),
        carrier: 'royal_mail',
        trackingNumber: `RB${randomInt(100_000_000, 1_000_000_000)}GB`,
        dispatchedAt: reachedAt,
      };
    case 'delivered':
      return {
        ...buildStatusFields('dispatched', createdAt),
        deliveredAt: reachedAt,
      };
  }
}
