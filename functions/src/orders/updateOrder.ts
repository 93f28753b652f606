import type { AuditAction, Order, PushType } from '@sorrel/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { appendAuditEvent } from '../core/auditLog';
import type { Actor, AuditEntry } from '../core/auditLog';
import type { ServerDependencies } from '../dependencies';
import { notifyPatient } from '../push/notifyPatient';
import { getAuditSubject, getOrders } from './orderCollection';
import { requireOrder } from './orderGuards';

export interface OrderChange extends Pick<
  AuditEntry,
  'action' | 'detail' | 'note'
> {
  fields: Partial<Order>;
}

/**
 * Returns the change to make, or null when there is none, as for a repeated
 * call. It throws to refuse, and runs again when the transaction is retried.
 */
type ChangePlanner = (
  order: Order,
  transaction: Transaction,
) => Promise<OrderChange | null> | OrderChange | null;

const PUSH_TYPES_BY_ACTION: Partial<Record<AuditAction, PushType>> = {
  order_approved: 'orderUpdated',
  order_rejected: 'orderUpdated',
  order_dispatched: 'orderDispatched',
  order_delivered: 'orderDelivered',
  tracking_corrected: 'orderUpdated',
};

/**
 * Writes the planned change and its audit event in one transaction, notifies
 * the patient, and returns the resulting order.
 */
export async function updateOrder(
  dependencies: ServerDependencies,
  actor: Actor,
  orderId: string,
  planChange: ChangePlanner,
): Promise<Order> {
  const { firestore } = dependencies;
  const reference = getOrders(firestore).doc(orderId);
  const { order, pushType } = await firestore.runTransaction(
    async transaction => {
      const snapshot = await transaction.get(reference);
      const currentOrder = requireOrder(snapshot.data(), orderId);
      const change = await planChange(currentOrder, transaction);
      if (change === null) {
        return { order: currentOrder };
      }
      const { fields, ...entry } = change;
      const nextOrder = { ...currentOrder, ...fields };
      transaction.update(reference, fields);
      appendAuditEvent(dependencies, transaction, {
        ...entry,
        ...getAuditSubject(nextOrder),
        actor,
      });
      return { order: nextOrder, pushType: PUSH_TYPES_BY_ACTION[entry.action] };
    },
  );
  if (pushType !== undefined && order.userId !== null) {
    await notifyPatient(dependencies, order.userId, pushType);
  }
  return order;
}
