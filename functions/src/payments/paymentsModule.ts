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
import { resolveOpenCharge } from './chargeOutcome';
import { getCheckoutOptions } from './getCheckoutOptions';
import { payOrder } from './payOrder';
import { reconcilePayments } from './reconcilePayments';
import { retryRefund } from './refunds';

export const paymentsModule: FunctionModule = {
  endpoints: [
    definePatientEndpoint(getCheckoutOptionsCallable, getCheckoutOptions),
    definePatientEndpoint(payOrderCallable, payOrder),
    definePatientEndpoint(checkPaymentCallable, async (context, { orderId }) =>
      resolveOpenCharge(context, await readOwnOrder(context, orderId)),
    ),
    defineStaffEndpoint(retryRefundCallable, STAFF_ROLES, retryRefund),
  ],
  createTriggers: (dependencies, entryOptions) => ({
    reconcilePayments: onSchedule(
      {
        schedule: 'every 5 minutes',
        secrets: entryOptions.reconcilePayments?.secrets ?? [],
      },
      () => reconcilePayments(dependencies),
    ),
  }),
};
