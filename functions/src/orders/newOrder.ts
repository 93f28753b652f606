import { randomInt } from 'node:crypto';
import type { Order } from '@sorrel/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { OrderPricing } from './priceItems';

/** The fields that a patient can change until the order is paid. */
export type OrderDetails = OrderPricing &
  Pick<Order, 'checkIn' | 'addressId' | 'address'>;

type OrderIdentity = Pick<
  Order,
  'id' | 'reference' | 'userId' | 'patientName' | 'kind' | 'createdAt'
>;

export function buildUnpaidOrder(fields: OrderIdentity & OrderDetails): Order {
  return {
    ...fields,
    status: 'awaiting_payment',
    paymentStatus: 'unpaid',
    paymentId: null,
    chargeIdempotencyKey: null,
    chargeRequestedAt: null,
    isOverdue: false,
    reviewerId: null,
    reviewerName: null,
    rejectionReason: null,
    carrier: null,
    trackingNumber: null,
    confirmedAt: fields.createdAt,
    paidAt: null,
    reviewedAt: null,
    dispatchedAt: null,
    deliveredAt: null,
    cancelledAt: null,
    refundedAt: null,
  };
}

/** References are random because a shared counter would limit the write rate. */
export function generateOrderReference(): string {
  return `SR-${randomInt(10_000_000, 100_000_000)}`;
}

/** This writes, so it must follow every other read of transaction. */
export async function reserveOrderReference(
  firestore: Firestore,
  transaction: Transaction,
): Promise<string> {
  for (;;) {
    const reservation = firestore
      .collection('orderReferences')
      .doc(generateOrderReference());
    if (!(await transaction.get(reservation)).exists) {
      transaction.create(reservation, {});
      return reservation.id;
    }
  }
}
