import { CallableError } from '@sorrel/domain';
import type { Order } from '@sorrel/domain';
import { PATIENT_ACTOR } from '../core/auditLog';
import type { PatientContext } from '../core/endpoint';
import { NO_OPEN_CHARGE, resolveOpenCharge } from '../payments/chargeOutcome';
import { readOwnOrder, requireNextStatus } from './orderGuards';
import { updateOrder } from './updateOrder';

export async function cancelOrder(
  context: PatientContext,
  { orderId }: { orderId: string },
): Promise<Order> {
  await resolveOpenCharge(context, await readOwnOrder(context, orderId));
  return updateOrder(context, PATIENT_ACTOR, orderId, order => {
    if (order.status === 'cancelled') {
      return null;
    }
    const status = requireNextStatus(order, 'cancel');
    if (order.paymentStatus === 'pending') {
      throw new CallableError(
        'payment_pending',
        'order cannot be cancelled while paymentStatus is pending',
      );
    }
    return {
      action: 'order_cancelled',
      fields: {
        ...NO_OPEN_CHARGE,
        status,
        cancelledAt: context.clock.getNowMs(),
      },
    };
  });
}
