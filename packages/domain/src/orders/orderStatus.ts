export const ORDER_STATUSES = [
  'awaiting_payment',
  'in_review',
  'approved',
  'rejected',
  'dispatched',
  'delivered',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ORDER_STATUS_LABELS: Record<OrderStatus, string> = {
  awaiting_payment: 'Awaiting payment',
  in_review: 'Awaiting review',
  approved: 'Approved',
  rejected: 'Not approved',
  dispatched: 'Dispatched',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

export type OrderAction =
  | 'pay'
  | 'cancel'
  | 'approve'
  | 'reject'
  | 'dispatch'
  | 'deliver'
  | 'delete_account';

const TRANSITIONS: Record<
  OrderStatus,
  Partial<Record<OrderAction, OrderStatus>>
> = {
  awaiting_payment: {
    pay: 'in_review',
    cancel: 'cancelled',
    delete_account: 'cancelled',
  },
  in_review: {
    approve: 'approved',
    reject: 'rejected',
    delete_account: 'cancelled',
  },
  approved: { dispatch: 'dispatched', delete_account: 'cancelled' },
  dispatched: { deliver: 'delivered' },
  rejected: {},
  delivered: {},
  cancelled: {},
};

/** Returns null when status does not allow action. */
export function getNextOrderStatus(
  status: OrderStatus,
  action: OrderAction,
): OrderStatus | null {
  return TRANSITIONS[status][action] ?? null;
}
