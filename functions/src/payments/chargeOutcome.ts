import { formatPrice } from '@sorrel/domain';
import type { Order } from '@sorrel/domain';
import { SYSTEM_ACTOR } from '../core/auditLog';
import type { ServerDependencies } from '../dependencies';
import { requireNextStatus } from '../orders/orderGuards';
import { updateOrder } from '../orders/updateOrder';
import type { OrderChange } from '../orders/updateOrder';
import { logGatewayError } from './logGatewayError';
import { CHARGE_EXPIRY_MS } from './paymentGateway';
import type { ChargeResult } from './paymentGateway';

export const NO_OPEN_CHARGE = {
  chargeIdempotencyKey: null,
  chargeRequestedAt: null,
};

/** Stores result, unless another request already settled idempotencyKey. */
export async function recordChargeResult(
  dependencies: ServerDependencies,
  orderId: string,
  idempotencyKey: string,
  result: ChargeResult,
): Promise<Order> {
  return updateOrder(dependencies, SYSTEM_ACTOR, orderId, order => {
    if (
      order.chargeIdempotencyKey !== idempotencyKey ||
      result.status === 'pending'
    ) {
      return null;
    }
    if (result.status === 'declined') {
      return {
        action: 'payment_declined',
        fields: { ...NO_OPEN_CHARGE, paymentStatus: 'declined' },
      };
    }
    return planPaidOrder(
      order,
      result.paymentId,
      dependencies.clock.getNowMs(),
    );
  });
}

/** Asks the gateway about the order's open charge, if it has one. */
export async function resolveOpenCharge(
  dependencies: ServerDependencies,
  order: Order,
): Promise<Order> {
  const { paymentGateway, clock } = dependencies;
  const { chargeIdempotencyKey, chargeRequestedAt } = order;
  if (
    paymentGateway === null ||
    chargeIdempotencyKey === null ||
    chargeRequestedAt === null
  ) {
    return order;
  }
  // Read before the lookup: only a lookup made after the expiry is conclusive.
  const isExpired = clock.getNowMs() - chargeRequestedAt > CHARGE_EXPIRY_MS;
  let result: ChargeResult | null;
  try {
    result = await paymentGateway.findCharge(chargeIdempotencyKey);
  } catch (error) {
    logGatewayError('findCharge', order.id, error);
    return order;
  }
  if (result !== null) {
    return recordChargeResult(
      dependencies,
      order.id,
      chargeIdempotencyKey,
      result,
    );
  }
  return isExpired
    ? expireCharge(dependencies, order.id, chargeRequestedAt)
    : order;
}

function planPaidOrder(
  order: Order,
  paymentId: string,
  nowMs: number,
): OrderChange {
  // Account deletion cancels an order without waiting for its pending charge.
  const statuses: Partial<Order> =
    order.status === 'cancelled'
      ? { paymentStatus: 'refund_pending' }
      : { paymentStatus: 'paid', status: requireNextStatus(order, 'pay') };
  return {
    action: 'payment_succeeded',
    detail: formatPrice(order.totalPence),
    fields: { ...NO_OPEN_CHARGE, ...statuses, paymentId, paidAt: nowMs },
  };
}

/** Makes the order payable again. The next charge reuses the idempotency key. */
function expireCharge(
  dependencies: ServerDependencies,
  orderId: string,
  chargeRequestedAt: number,
): Promise<Order> {
  return updateOrder(dependencies, SYSTEM_ACTOR, orderId, order => {
    if (
      order.paymentStatus !== 'pending' ||
      order.chargeRequestedAt !== chargeRequestedAt
    ) {
      return null;
    }
    const chargeFields = order.status === 'cancelled' ? NO_OPEN_CHARGE : {};
    return {
      action: 'payment_expired',
      fields: { ...chargeFields, paymentStatus: 'unpaid' },
    };
  });
}
