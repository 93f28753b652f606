import { CallableError, formatPrice } from '@sorrel/domain';
import type { Order } from '@sorrel/domain';
import { SYSTEM_ACTOR, toStaffActor } from '../core/auditLog';
import type { Actor } from '../core/auditLog';
import type { StaffContext } from '../core/endpoint';
import type { ServerDependencies } from '../dependencies';
import { readOrder } from '../orders/orderGuards';
import { updateOrder } from '../orders/updateOrder';
import { logGatewayError } from './logGatewayError';

export function isRefundDue({ paymentStatus }: Order): boolean {
  return (
    paymentStatus === 'refund_pending' || paymentStatus === 'refund_failed'
  );
}

/** Refunds the order if a refund is due. A gateway failure is stored, not thrown. */
export async function sendDueRefund(
  dependencies: ServerDependencies,
  order: Order,
  actor: Actor = SYSTEM_ACTOR,
): Promise<Order> {
  if (!isRefundDue(order)) {
    return order;
  }
  const isRefunded = await requestRefund(dependencies, order);
  return updateOrder(dependencies, actor, order.id, currentOrder => {
    if (isRefunded && isRefundDue(currentOrder)) {
      return {
        action: 'refund_succeeded',
        detail: formatPrice(currentOrder.totalPence),
        fields: {
          paymentStatus: 'refunded',
          refundedAt: dependencies.clock.getNowMs(),
          // paymentId would link an anonymized order to the gateway's customer.
          paymentId:
            currentOrder.userId === null ? null : currentOrder.paymentId,
        },
      };
    }
    if (currentOrder.paymentStatus === 'refund_pending') {
      return {
        action: 'refund_failed',
        fields: { paymentStatus: 'refund_failed' },
      };
    }
    return null;
  });
}

export async function retryRefund(
  context: StaffContext,
  { orderId }: { orderId: string },
): Promise<Order> {
  const order = await readOrder(context.firestore, orderId);
  if (!isRefundDue(order) && order.paymentStatus !== 'refunded') {
    throw new CallableError(
      'invalid_transition',
      `no refund is due when paymentStatus is ${order.paymentStatus}`,
    );
  }
  return sendDueRefund(context, order, toStaffActor(context.staffMember));
}

async function requestRefund(
  { paymentGateway }: ServerDependencies,
  order: Order,
): Promise<boolean> {
  if (paymentGateway === null || order.paymentId === null) {
    return false;
  }
  try {
    await paymentGateway.refundPayment(order.paymentId);
    return true;
  } catch (error) {
    logGatewayError('refundPayment', order.id, error);
    return false;
  }
}
