import {
  cancelOrderCallable,
  correctTrackingCallable,
  createOrderCallable,
  dispatchOrderCallable,
  markOrderDeliveredCallable,
  reviewOrderCallable,
  setNextOrderDateCallable,
  STAFF_ROLES,
} from '@sorrel/domain';
import { onSchedule } from 'firebase-functions/scheduler';
import { toStaffActor } from '../core/auditLog';
import { definePatientEndpoint, defineStaffEndpoint } from '../core/endpoint';
import type { FunctionModule } from '../core/functionModule';
import { cancelOrder } from './cancelOrder';
import { createOrder } from './createOrder';
import { flagOverdueReviews } from './flagOverdueReviews';
import { reviewOrder } from './reviewOrder';
import { setNextOrderDate } from './setNextOrderDate';
import { correctTracking, dispatchOrder, markOrderDelivered } from './shipping';

export const ordersModule: FunctionModule = {
  endpoints: [
    definePatientEndpoint(createOrderCallable, createOrder),
    definePatientEndpoint(cancelOrderCallable, cancelOrder),
    defineStaffEndpoint(reviewOrderCallable, ['pharmacist'], reviewOrder),
    defineStaffEndpoint(
      setNextOrderDateCallable,
      ['pharmacist'],
      setNextOrderDate,
    ),
    defineStaffEndpoint(dispatchOrderCallable, STAFF_ROLES, dispatchOrder),
    defineStaffEndpoint(correctTrackingCallable, STAFF_ROLES, correctTracking),
    defineStaffEndpoint(
      markOrderDeliveredCallable,
      STAFF_ROLES,
      (context, { orderId }) =>
        markOrderDelivered(context, toStaffActor(context.staffMember), orderId),
    ),
  ],
  createTriggers: dependencies => ({
    flagOverdueReviews: onSchedule('every 15 minutes', () =>
      flagOverdueReviews(dependencies),
    ),
  }),
};
