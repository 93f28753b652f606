import { orderSchema } from '@sorrel/domain';
import type { Order } from '@sorrel/domain';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import type { AuditEntry } from '../core/auditLog';
import { getTypedCollection } from '../core/collections';

export function getOrders(firestore: Firestore): CollectionReference<Order> {
  return getTypedCollection(firestore, 'orders', orderSchema);
}

/** Returns the fields that link an audit event to order and to its patient. */
export function getAuditSubject(
  order: Order,
): Pick<AuditEntry, 'userId' | 'patientName' | 'orderId' | 'orderReference'> {
  return {
    userId: order.userId,
    patientName: order.patientName,
    orderId: order.id,
    orderReference: order.reference,
  };
}
