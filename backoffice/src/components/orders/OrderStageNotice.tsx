import { Alert } from '@mantine/core';
import { isReviewOverdue, type Order, type OrderStatus } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { formatTimestamp, formatWaitTime } from '../../helpers/formats';
import { useNowMs } from '../../hooks/useNowMs';
import { MultilineText } from '../MultilineText';
import { ORDER_STATUS_COLORS, STAFF_STATUS_LABELS } from './OrderStatusBadge';

function describeStage(order: Order): string {
  const timesByStatus: Partial<Record<OrderStatus, number | null>> = {
    approved: order.reviewedAt,
    rejected: order.reviewedAt,
    dispatched: order.dispatchedAt,
    delivered: order.deliveredAt,
    cancelled: order.cancelledAt,
  };
  const timestampMs = timesByStatus[order.status];
  const isDecision = order.status === 'approved' || order.status === 'rejected';
  const reviewer =
    isDecision && order.reviewerName ? ` by ${order.reviewerName}` : '';
  const time = timestampMs ? ` on ${formatTimestamp(timestampMs)}` : '';
  return STAFF_STATUS_LABELS[order.status] + reviewer + time;
}

export function OrderStageNotice({
  order,
}: {
  order: Order;
}): ReactElement | null {
  const nowMs = useNowMs();
  if (isReviewOverdue(order, nowMs)) {
    return (
      <Alert
        role="status"
        color="red"
        title={`Overdue: this order has waited ${formatWaitTime(nowMs - (order.paidAt ?? nowMs))} for review`}
      />
    );
  }
  if (order.status === 'in_review') {
    return null;
  }
  return (
    <Alert
      role="status"
      color={ORDER_STATUS_COLORS[order.status]}
      title={describeStage(order)}
    >
      {order.rejectionReason !== null && (
        <MultilineText fz="sm">{order.rejectionReason}</MultilineText>
      )}
    </Alert>
  );
}
