import type { Order, PaymentStatus } from '@sorrel/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { forEachPage } from '../core/forEachPage';
import type { ServerDependencies } from '../dependencies';
import { getOrders } from '../orders/orderCollection';
import { resolveOpenCharge } from './chargeOutcome';
import { getErrorName } from './logGatewayError';
import { sendDueRefund } from './refunds';

const UNSETTLED_STATUSES: PaymentStatus[] = [
  'pending',
  'refund_pending',
  'refund_failed',
];

export async function reconcilePayments(
  dependencies: ServerDependencies,
): Promise<void> {
  const unsettledOrders = getOrders(dependencies.firestore).where(
    'paymentStatus',
    'in',
    UNSETTLED_STATUSES,
  );
  await forEachPage(unsettledOrders, documents =>
    Promise.all(
      documents.map(document => reconcileDocument(dependencies, document)),
    ),
  );
}

/** Logs a failure, so that one order cannot block the refunds that follow it. */
async function reconcileDocument(
  dependencies: ServerDependencies,
  document: QueryDocumentSnapshot<Order>,
): Promise<void> {
  try {
    await reconcileOrderPayment(dependencies, document.data());
  } catch (error) {
    logger.error('reconcileOrderPayment failed', {
      orderId: document.id,
      errorName: getErrorName(error),
    });
  }
}

/** Settles the order's open charge, then sends any refund that is due. */
export async function reconcileOrderPayment(
  dependencies: ServerDependencies,
  order: Order,
): Promise<Order> {
  return sendDueRefund(
    dependencies,
    await resolveOpenCharge(dependencies, order),
  );
}
