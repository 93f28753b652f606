import {
  CallableError,
  CARRIER_LABELS,
  isKnownTrackingFormat,
} from '@sorrel/domain';
import type { Order, TrackingRequest } from '@sorrel/domain';
import { toStaffActor } from '../core/auditLog';
import type { Actor } from '../core/auditLog';
import type { StaffContext } from '../core/endpoint';
import type { ServerDependencies } from '../dependencies';
import { requireNextStatus } from './orderGuards';
import { updateOrder } from './updateOrder';

export function dispatchOrder(
  context: StaffContext,
  request: TrackingRequest,
): Promise<Order> {
  const { orderId, carrier, trackingNumber } = request;
  const actor = toStaffActor(context.staffMember);
  return updateOrder(context, actor, orderId, order => {
    if (hasSameTracking(order, request)) {
      return null;
    }
    const status = requireNextStatus(order, 'dispatch');
    assertTrackingFormatAccepted(request);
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
  return updateOrder(context, actor, orderId, order => {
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

function describeTracking({
  carrier,
  trackingNumber,
}: TrackingRequest): string {
  return `${CARRIER_LABELS[carrier]} ${trackingNumber}`;
}
