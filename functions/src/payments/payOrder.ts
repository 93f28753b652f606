import { randomUUID } from 'node:crypto';
import { CallableError, isCheckInExpired } from '@sorrel/domain';
import type { Order, PayOrderRequest } from '@sorrel/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { PATIENT_ACTOR } from '../core/auditLog';
import type { PatientContext } from '../core/endpoint';
import { assertReorderAllowed, readEligibility } from '../orders/eligibility';
import {
  assertOrderOwner,
  readOwnOrder,
  requireNextStatus,
} from '../orders/orderGuards';
import { priceItems } from '../orders/priceItems';
import { updateOrder } from '../orders/updateOrder';
import type { OrderChange } from '../orders/updateOrder';
import { recordChargeResult, resolveOpenCharge } from './chargeOutcome';
import { logGatewayError } from './logGatewayError';
import type { ChargeResult, PaymentGateway } from './paymentGateway';
import { findSavedCards } from './savedCards';

/**
 * Stores an idempotency key, charges with it, then stores the outcome. An
 * interruption leaves the payment pending until resolveOpenCharge settles it.
 */
export async function payOrder(
  context: PatientContext,
  request: PayOrderRequest,
): Promise<Order> {
  const storedOrder = await resolveOpenCharge(
    context,
    await readOwnOrder(context, request.orderId),
  );
  // Precedes the card check, whose refusals tell the patient that nothing was charged.
  if (isPaidOrPending(storedOrder)) {
    return storedOrder;
  }
  const gateway = await requireGatewayWithCard(context, request.cardId);

  let isChargeStarted = false;
  const order = await updateOrder(
    context,
    PATIENT_ACTOR,
    request.orderId,
    async (currentOrder, transaction) => {
      const change = await planCharge(
        context,
        transaction,
        currentOrder,
        request,
      );
      isChargeStarted = change !== null;
      return change;
    },
  );
  const idempotencyKey = order.chargeIdempotencyKey;
  if (!isChargeStarted || idempotencyKey === null) {
    return order;
  }

  let result: ChargeResult;
  try {
    result = await gateway.createCharge({
      idempotencyKey,
      customerId: context.account.gatewayCustomerId,
      cardId: request.cardId,
      amountPence: order.totalPence,
    });
  } catch (error) {
    logGatewayError('createCharge', order.id, error);
    return order;
  }
  return recordChargeResult(context, order.id, idempotencyKey, result);
}

function isPaidOrPending(order: Order): boolean {
  return order.paidAt !== null || order.paymentStatus === 'pending';
}

async function requireGatewayWithCard(
  context: PatientContext,
  cardId: string,
): Promise<PaymentGateway> {
  const { paymentGateway } = context;
  const cards = await findSavedCards(context);
  if (paymentGateway === null || cards === null) {
    throw new CallableError(
      'payments_unavailable',
      'paymentGateway is null or unreachable',
    );
  }
  if (!cards.some(card => card.id === cardId)) {
    throw new CallableError(
      'card_not_found',
      'cardId is not a saved card of the caller',
      'cardId',
    );
  }
  return paymentGateway;
}

/** Returns null when another request has already paid or is paying. */
async function planCharge(
  { firestore, clock, account }: PatientContext,
  transaction: Transaction,
  order: Order,
  { expectedTotalPence, expectedConfirmedAt }: PayOrderRequest,
): Promise<OrderChange | null> {
  assertOrderOwner(order, account.userId);
  if (isPaidOrPending(order)) {
    return null;
  }
  requireNextStatus(order, 'pay');
  // A delayed createOrder, or one from another phone, can replace the details.
  if (order.confirmedAt !== expectedConfirmedAt) {
    throw new CallableError(
      'order_changed',
      `confirmedAt is ${order.confirmedAt}, expectedConfirmedAt is ${expectedConfirmedAt}`,
    );
  }
  const nowMs = clock.getNowMs();
  if (order.kind === 'treatment') {
    const eligibility = await readEligibility(
      firestore,
      transaction,
      account.userId,
    );
    assertReorderAllowed(eligibility, order, nowMs);
    if (isCheckInExpired(order, nowMs)) {
      throw new CallableError(
        'check_in_expired',
        'checkIn must be confirmed again with createOrder',
      );
    }
  }
  const pricing = await priceItems(
    firestore,
    transaction,
    order.kind,
    order.items,
  );
  if (pricing.totalPence !== expectedTotalPence) {
    throw new CallableError(
      'price_changed',
      `totalPence is ${pricing.totalPence}, expectedTotalPence is ${expectedTotalPence}`,
    );
  }
  return {
    action: 'payment_started',
    fields: {
      ...pricing,
      paymentStatus: 'pending',
      chargeIdempotencyKey: order.chargeIdempotencyKey ?? randomUUID(),
      chargeRequestedAt: nowMs,
    },
  };
}
