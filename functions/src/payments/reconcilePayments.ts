import type { Order, PaymentStatus } from '@sorrel/domain';
import { forEachPage } from '../core/forEachPage';
import type { ServerDependencies } from '../dependencies';
import { getOrders } from '../orders/orderCollection';
import { resolveOpenCharge } from './chargeOutcome';
import { sendDueRefund } from './refunds';

const UNSETTLED_STATUSES: PaymentStatus[] = ['pending', 'refund_pending', 'refund_failed'];

export async function reconcilePayments(dependencies: ServerDependencies): Promise<void> {
  const unsettledOrders = getOrders(dependencies.firestore).where('paymentStatus', 'in', UNSETTLED_STATUSES);
  await forEachPage(unsettledOrders, documents =>
    Promise.all(documents.map(document => reconcileOrderPayment(dependencies, document.data()))),
  );
}

/** Settles the order's open charge, then sends any refund that is due. */
export async function reconcileOrderPayment(
  dependencies: ServerDependencies,
  order: Order,
): Promise<Order> {
  return sendDueRefund(dependencies, await resolveOpenCharge(dependencies, order));
}
