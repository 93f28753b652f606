import type { Order } from './order';
import { ORDER_STATUS_LABELS } from './orderStatus';
import type { OrderStatus } from './orderStatus';

export interface OrderStage {
  status: OrderStatus;
  label: string;
  progress: 'complete' | 'current' | 'upcoming';
  /** null for the review, which is a period, and for a stage not yet reached. */
  timestampMs: number | null;
}

const DELIVERY_SEQUENCE: OrderStatus[] = [
  'awaiting_payment',
  'in_review',
  'approved',
  'dispatched',
  'delivered',
];

/** Lists the timeline of order. It ends early at a rejection or cancellation. */
export function listOrderStages(order: Order): OrderStage[] {
  const labels: Record<OrderStatus, string> = {
    ...ORDER_STATUS_LABELS,
    awaiting_payment: order.paidAt === null ? 'Started' : 'Paid',
    in_review: 'Pharmacist review',
  };
  const timestamps: Record<OrderStatus, number | null> = {
    awaiting_payment: order.paidAt ?? order.createdAt,
    in_review: null,
    approved: order.reviewedAt,
    rejected: order.reviewedAt,
    dispatched: order.dispatchedAt,
    delivered: order.deliveredAt,
    cancelled: order.cancelledAt,
  };
  const statuses = listStageStatuses(order.status);
  const currentIndex = statuses.indexOf(order.status);
  return statuses.map((status, index) => ({
    status,
    label: labels[status],
    progress: getStageProgress(index, currentIndex),
    timestampMs: timestamps[status],
  }));
}

function listStageStatuses(status: OrderStatus): OrderStatus[] {
  if (status === 'rejected') {
    return ['awaiting_payment', 'in_review', 'rejected'];
  }
  if (status === 'cancelled') {
    return ['awaiting_payment', 'cancelled'];
  }
  return DELIVERY_SEQUENCE;
}

function getStageProgress(
  index: number,
  currentIndex: number,
): OrderStage['progress'] {
  if (index === currentIndex) {
    return 'current';
  }
  return index < currentIndex ? 'complete' : 'upcoming';
}
