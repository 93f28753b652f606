import {
  CallableError,
  CARRIER_LABELS,
  isKnownTrackingFormat,
} from '@sorrel/domain';
import type { Order, TrackingRequest } from '@sorrel/domain';
import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { toStaffActor } from '../core/auditLog';
import type { Actor } from '../core/auditLog';
import type { StaffContext } from '../core/endpoint';
import type { ServerDependencies } from '../dependencies';
import { getOrders } from './orderCollection';
import { requireNextStatus } from './orderGuards';
import { updateOrder } from './updateOrder';

const MAX_ORDERS_PER_PARCEL = 20;

/** Matches the dispatched orders that have this carrier and trackingNumber. */
export function queryParcelOrders(
  firestore: Firestore,
  {
    carrier,
    trackingNumber,
  }: Pick<TrackingRequest, 'carrier' | 'trackingNumber'>,
): Query<Order> {
  return getOrders(firestore)
    .where('trackingNumber', '==', trackingNumber)
    .where('carrier', '==', carrier)
    .where('status', '==', 'dispatched')
    .limit(MAX_ORDERS_PER_PARCEL);
}

export function dispatchOrder(
  context: StaffContext,
  request: TrackingRequest,
): Promise<Order> {
  const { orderId, carrier, trackingNumber } = request;
  const actor = toStaffActor(context.staffMember);
  return updateOrder(context, actor, orderId, async (order, transaction) => {
    if (hasSameTracking(order, request)) {
      return null;
    }
    const status = requireNextStatus(order, 'dispatch');
    assertTrackingFormatAccepted(request);
    await assertTrackingNumberAvailable(context, transaction, order, request);
    return {
      action: 'order_dispatched',
      detail: describeTracking(request),
      fields: {
        status,
        carrier,
        trackingNumber,
        dispatchedAt: context.clock.getNowMs(),
      },
    };
  });
}

export function correctTracking(
  context: StaffContext,
  request: TrackingRequest,
): Promise<Order> {
  const { orderId, carrier, trackingNumber } = request;
  const actor = toStaffActor(context.staffMember);
  return updateOrder(context, actor, orderId, async (order, transaction) => {
    // Also true of an anonymized order, which must not regain a tracking number.
    if (order.trackingNumber === null) {
      throw new CallableError(
        'invalid_transition',
        `order ${orderId} has no trackingNumber to correct`,
      );
    }
    if (hasSameTracking(order, request)) {
      return null;
    }
    assertTrackingFormatAccepted(request);
    await assertTrackingNumberAvailable(context, transaction, order, request);
    return {
      action: 'tracking_corrected',
      detail: describeTracking(request),
      fields: { carrier, trackingNumber },
    };
  });
}

export function markOrderDelivered(
  dependencies: ServerDependencies,
  actor: Actor,
  orderId: string,
): Promise<Order> {
  return updateOrder(dependencies, actor, orderId, order => {
    if (order.status === 'delivered') {
      return null;
    }
    return {
      action: 'order_delivered',
      fields: {
        status: requireNextStatus(order, 'deliver'),
        deliveredAt: dependencies.clock.getNowMs(),
      },
    };
  });
}

function hasSameTracking(order: Order, request: TrackingRequest): boolean {
  return (
    order.carrier === request.carrier &&
    order.trackingNumber === request.trackingNumber
  );
}

function assertTrackingFormatAccepted({
  carrier,
  trackingNumber,
  isFormatConfirmed,
}: TrackingRequest): void {
  if (!isFormatConfirmed && !isKnownTrackingFormat(carrier, trackingNumber)) {
    throw new CallableError(
      'tracking_format_unknown',
      `trackingNumber is not in the format of ${carrier} and isFormatConfirmed is false`,
      'trackingNumber',
    );
  }
}

/** One patient's orders can share a parcel; two patients' orders cannot. */
async function assertTrackingNumberAvailable(
  { firestore }: ServerDependencies,
  transaction: Transaction,
  order: Order,
  request: TrackingRequest,
): Promise<void> {
  const { docs } = await transaction.get(queryParcelOrders(firestore, request));
  if (docs.some(document => document.data().userId !== order.userId)) {
    throw new CallableError(
      'tracking_number_taken',
      'trackingNumber is on a dispatched order with another userId',
      'trackingNumber',
    );
  }
}

function describeTracking({
  carrier,
  trackingNumber,
}: TrackingRequest): string {
  return `${CARRIER_LABELS[carrier]} ${trackingNumber}`;
}
