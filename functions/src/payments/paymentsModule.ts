import {
  checkPaymentCallable,
  getCheckoutOptionsCallable,
  payOrderCallable,
  retryRefundCallable,
  STAFF_ROLES,
} from '@sorrel/domain';
import { onSchedule } from 'firebase-functions/scheduler';
import { definePatientEndpoint, defineStaffEndpoint } from '../core/endpoint';
import type { FunctionModule } from '../core/functionModule';
import { readOwnOrder } from '../orders/orderGuards';
import { getProducts } from '../products/productCollection';
import { resolveOpenCharge } from './chargeOutcome';
import { payOrder } from './payOrder';
import { reconcilePayments } from './reconcilePayments';
import { retryRefund } from './refunds';

export const paymentsModule: FunctionModule = {
  endpoints: [
    definePatientEndpoint(getCheckoutOptionsCallable, async ({ firestore, paymentGateway, account }) => {
      const [cards, treatment] = await Promise.all([
        paymentGateway?.listCards(account.gatewayCustomerId),
        getProducts(firestore).doc(account.treatmentSku).get(),
      ]);
      return {
        isPaymentAvailable: paymentGateway !== null,
        cards: cards ?? [],
        treatment: treatment.data() ?? null,
      };
    }),
    definePatientEndpoint(payOrderCallable, payOrder),
    definePatientEndpoint(checkPaymentCallable, async (context, { orderId }) =>
      resolveOpenCharge(context, await readOwnOrder(context, orderId)),
    ),
    defineStaffEndpoint(retryRefundCallable, STAFF_ROLES, retryRefund),
  ],
  createTriggers: (dependencies, entryOptions) => ({
    reconcilePayments: onSchedule(
      { schedule: 'every 5 minutes', secrets: entryOptions.reconcilePayments?.secrets ?? [] },
      () => reconcilePayments(dependencies),
    ),
  }),
};
