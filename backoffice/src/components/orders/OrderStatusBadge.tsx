import { Badge, type MantineColor } from '@mantine/core';
import { ORDER_STATUS_LABELS, type OrderStatus } from '@sorrel/domain';
import type { ReactElement } from 'react';

/** Patients read "Not approved", which staff could take to mean "not yet". */
export const STAFF_STATUS_LABELS: Record<OrderStatus, string> = {
  ...ORDER_STATUS_LABELS,
  rejected: 'Rejected',
};

export const ORDER_STATUS_COLORS: Record<OrderStatus, MantineColor> = {
  awaiting_payment: 'gray',
  in_review: 'yellow',
  approved: 'blue',
  rejected: 'red',
  dispatched: 'blue',
  delivered: 'green',
  cancelled: 'gray',
};

export function OrderStatusBadge({
  status,
}: {
  status: OrderStatus;
}): ReactElement {
  return (
    <Badge color={ORDER_STATUS_COLORS[status]}>
      {STAFF_STATUS_LABELS[status]}
    </Badge>
  );
}
