import { getNextOrderStatus } from '@sorrel/domain';
import type { Order } from '@sorrel/domain';
import { getAuditEvents, SYSTEM_ACTOR } from '../core/auditLog';
import { forEachPage } from '../core/forEachPage';
import type { ServerDependencies } from '../dependencies';
import { NO_OPEN_CHARGE } from '../payments/chargeOutcome';
import { reconcileOrderPayment } from '../payments/reconcilePayments';
import { isRefundDue } from '../payments/refunds';
import { getEligibilities } from './eligibility';
import { getOrders } from './orderCollection';
import { updateOrder } from './updateOrder';
import type { OrderChange } from './updateOrder';

/**
 * Cancels and refunds the patient's undispatched orders, anonymizes every order
 * and audit event, and deletes eligibility/{userId}. The account's status must
 * already be "deleting". Each step is safe to repeat, and reconcilePayments
 * completes any charge or refund that is still unsettled.
 */
export async function anonymizePatientOrders(
  dependencies: ServerDependencies,
  userId: string,
): Promise<void> {
  const { firestore } = dependencies;
  await forEachPage(
    getOrders(firestore).where('userId', '==', userId),
    documents =>
      Promise.all(documents.map(({ id }) => anonymizeOrder(dependencies, id))),
  );
  // Events come second: an order that still has a userId can add more of them.
  await forEachPage(
    getAuditEvents(firestore).where('userId', '==', userId),
    documents =>
      Promise.all(
        documents.map(({ ref }) =>
          ref.update({
            userId: null,
            patientName: null,
            detail: null,
            note: null,
          }),
        ),
      ),
  );
  await getEligibilities(firestore).doc(userId).delete();
}

async function anonymizeOrder(
  dependencies: ServerDependencies,
  orderId: string,
): Promise<void> {
  const anonymizedOrder = await updateOrder(
    dependencies,
    SYSTEM_ACTOR,
    orderId,
    order => planAnonymization(order, dependencies.clock.getNowMs()),
  );
  await reconcileOrderPayment(dependencies, anonymizedOrder);
}

function planAnonymization(currentOrder: Order, nowMs: number): OrderChange {
  const order = cancelIfUndispatched(currentOrder, nowMs);
  const chargeFields = order.paymentStatus === 'pending' ? {} : NO_OPEN_CHARGE;
  return {
    action: 'order_anonymized',
    detail:
      order.status === currentOrder.status
        ? 'Account deleted'
        : 'Account deleted, order cancelled',
    fields: {
      ...order,
      ...chargeFields,
      paymentId: isRefundDue(order) ? order.paymentId : null,
      userId: null,
      patientName: null,
      checkIn: null,
      addressId: null,
      address: null,
      trackingNumber: null,
      rejectionReason: null,
    },
  };
}

function cancelIfUndispatched(order: Order, nowMs: number): Order {
  const status = getNextOrderStatus(order.status, 'delete_account');
  if (status === null) {
    return order;
  }
  return {
    ...order,
    status,
    cancelledAt: nowMs,
    isOverdue: false,
    paymentStatus:
      order.paymentStatus === 'paid' ? 'refund_pending' : order.paymentStatus,
  };
}
