import { formatPrice, REVIEW_DEADLINE_MS } from '@sorrel/domain';
import type { Order } from '@sorrel/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import {
  appendAuditEvent,
  CARRIER_ACTOR,
  PATIENT_ACTOR,
  SYSTEM_ACTOR,
} from '../../../functions/src/core/auditLog';
import type { AuditEntry } from '../../../functions/src/core/auditLog';
import {
  getAuditSubject,
  getOrders,
} from '../../../functions/src/orders/orderCollection';
import { STAFF_LOGINS } from '../../testLogins';

interface PastAuditEntry extends AuditEntry {
  /** null when the order has not reached this event. */
  occurredAt: number | null;
}

const { pharmacist, assistant } = STAFF_LOGINS;

/** Writes order with the audit events that its timestamps imply. */
export function writeSampleOrder(
  firestore: Firestore,
  transaction: Transaction,
  order: Order,
): void {
  transaction.set(getOrders(firestore).doc(order.id), order);
  for (const { occurredAt, ...entry } of listAuditEntries(order)) {
    if (occurredAt !== null) {
      const clock = { getNowMs: () => occurredAt };
      appendAuditEvent({ firestore, clock }, transaction, {
        ...entry,
        ...getAuditSubject(order),
      });
    }
  }
}

function listAuditEntries(order: Order): PastAuditEntry[] {
  const total = formatPrice(order.totalPence);
  const overdueAt =
    order.isOverdue && order.paidAt !== null
      ? order.paidAt + REVIEW_DEADLINE_MS
      : null;
  return [
    {
      occurredAt: order.createdAt,
      action: 'order_created',
      actor: PATIENT_ACTOR,
    },
    {
      occurredAt: order.cancelledAt,
      action: 'order_cancelled',
      actor: PATIENT_ACTOR,
    },
    {
      occurredAt: order.paidAt,
      action: 'payment_succeeded',
      actor: SYSTEM_ACTOR,
      detail: total,
    },
    { occurredAt: overdueAt, action: 'review_overdue', actor: SYSTEM_ACTOR },
    {
      occurredAt: order.reviewedAt,
      action: order.status === 'rejected' ? 'order_rejected' : 'order_approved',
      actor: { id: pharmacist.uid, name: pharmacist.name },
      detail: order.rejectionReason,
    },
    {
      occurredAt: order.refundedAt,
      action: 'refund_succeeded',
      actor: SYSTEM_ACTOR,
      detail: total,
    },
    {
      occurredAt: order.dispatchedAt,
      action: 'order_dispatched',
      actor: { id: assistant.uid, name: assistant.name },
      detail: `Royal Mail ${order.trackingNumber}`,
    },
    {
      occurredAt: order.deliveredAt,
      action: 'order_delivered',
      actor: CARRIER_ACTOR,
    },
  ];
}
