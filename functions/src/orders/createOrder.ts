import { isDeepStrictEqual } from 'node:util';
import {
  CallableError,
  hasUnappliedChanges,
  isCheckInExpired,
} from '@sorrel/domain';
import type { BasketItem, CreateOrderRequest, Order } from '@sorrel/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { appendAuditEvent, PATIENT_ACTOR } from '../core/auditLog';
import { getAccounts } from '../core/collections';
import { requireActiveAccount } from '../core/endpoint';
import type { PatientContext } from '../core/endpoint';
import {
  assertReorderAllowed,
  readEligibility,
  writeEligibility,
} from './eligibility';
import { buildUnpaidOrder, reserveOrderReference } from './newOrder';
import type { OrderDetails } from './newOrder';
import { getAuditSubject, getOrders } from './orderCollection';
import { assertOrderOwner } from './orderGuards';
import { priceItems } from './priceItems';

interface CheckoutContext extends PatientContext {
  transaction: Transaction;
  request: CreateOrderRequest;
}

export function createOrder(
  patientContext: PatientContext,
  request: CreateOrderRequest,
): Promise<Order> {
  const { firestore, account } = patientContext;
  return firestore.runTransaction(async transaction => {
    const context = { ...patientContext, transaction, request };
    // Read again in the transaction, so that no order follows account deletion.
    const accountSnapshot = await transaction.get(
      getAccounts(firestore).doc(account.userId),
    );
    requireActiveAccount(accountSnapshot.data());

    const existingOrder = await findOrder(context, request.orderId);
    if (existingOrder !== undefined) {
      assertOrderOwner(existingOrder, account.userId);
      if (existingOrder.kind !== request.kind) {
        throw new CallableError(
          'invalid_input',
          `orderId has kind ${existingOrder.kind}`,
          'kind',
        );
      }
      if (existingOrder.status !== 'awaiting_payment') {
        return existingOrder;
      }
      if (existingOrder.paymentStatus === 'pending') {
        return requireUnchangedOrder(existingOrder, request);
      }
    }
    if (request.kind === 'treatment') {
      return createOrResumeTreatmentOrder(context);
    }
    const details = await readOrderDetails(context, request.items);
    return existingOrder === undefined
      ? insertOrder(context, details)
      : resumeOrder(context, existingOrder, details);
  });
}

/** Concurrent reorders conflict on eligibility/{uid}, so only one inserts. */
async function createOrResumeTreatmentOrder(
  context: CheckoutContext,
): Promise<Order> {
  const { firestore, transaction, account, clock } = context;
  const eligibility = await readEligibility(
    firestore,
    transaction,
    account.userId,
  );
  const latestOrder =
    eligibility.latestTreatmentOrderId === null
      ? undefined
      : await findOrder(context, eligibility.latestTreatmentOrderId);
  if (latestOrder?.paymentStatus === 'pending') {
    return requireUnchangedOrder(latestOrder, context.request);
  }
  assertReorderAllowed(eligibility, latestOrder, clock.getNowMs());
  const details = await readOrderDetails(context, [
    { sku: account.treatmentSku, qty: 1 },
  ]);
  if (latestOrder?.status === 'awaiting_payment') {
    return resumeOrder(context, latestOrder, details);
  }
  const order = await insertOrder(context, details);
  writeEligibility(firestore, transaction, {
    ...eligibility,
    latestTreatmentOrderId: order.id,
  });
  return order;
}

/**
 * Handles an order whose charge is pending. It skips the stock and date checks,
 * whose refusals tell the patient that nothing was charged.
 */
function requireUnchangedOrder(
  order: Order,
  request: CreateOrderRequest,
): Order {
  if (hasUnappliedChanges(order, request)) {
    throw new CallableError(
      'payment_pending',
      'order cannot change while paymentStatus is pending',
    );
  }
  return order;
}

async function findOrder(
  { firestore, transaction }: CheckoutContext,
  orderId: string,
): Promise<Order | undefined> {
  return (await transaction.get(getOrders(firestore).doc(orderId))).data();
}

async function readOrderDetails(
  { firestore, transaction, request }: CheckoutContext,
  basket: BasketItem[],
): Promise<OrderDetails> {
  const { kind, checkIn, addressId, address } = request;
  const pricing = await priceItems(firestore, transaction, kind, basket);
  return { ...pricing, checkIn, addressId, address };
}

async function insertOrder(
  context: CheckoutContext,
  details: OrderDetails,
): Promise<Order> {
  const { firestore, transaction, account, clock, request } = context;
  const order = buildUnpaidOrder({
    ...details,
    id: request.orderId,
    reference: await reserveOrderReference(firestore, transaction),
    userId: account.userId,
    patientName: account.name,
    kind: request.kind,
    createdAt: clock.getNowMs(),
  });
  transaction.create(getOrders(firestore).doc(order.id), order);
  appendAuditEvent(context, transaction, {
    ...getAuditSubject(order),
    action: 'order_created',
    actor: PATIENT_ACTOR,
  });
  return order;
}

function resumeOrder(
  context: CheckoutContext,
  order: Order,
  details: OrderDetails,
): Order {
  const { firestore, transaction, clock } = context;
  const nowMs = clock.getNowMs();
  const isUnchanged = isDeepStrictEqual(order, { ...order, ...details });
  if (isUnchanged && !isCheckInExpired(order, nowMs)) {
    return order;
  }
  const fields = { ...details, confirmedAt: nowMs };
  transaction.update(getOrders(firestore).doc(order.id), fields);
  appendAuditEvent(context, transaction, {
    ...getAuditSubject(order),
    action: 'order_updated',
    actor: PATIENT_ACTOR,
  });
  return { ...order, ...fields };
}
