import { getNextOrderStatus, ORDER_STATUSES } from './orderStatus';
import type { OrderAction } from './orderStatus';

it.each<[OrderAction, object]>([
  ['pay', { awaiting_payment: 'in_review' }],
  ['cancel', { awaiting_payment: 'cancelled' }],
  ['approve', { in_review: 'approved' }],
  ['reject', { in_review: 'rejected' }],
  ['dispatch', { approved: 'dispatched' }],
  ['deliver', { dispatched: 'delivered' }],
  [
    'delete_account',
    {
      awaiting_payment: 'cancelled',
      in_review: 'cancelled',
      approved: 'cancelled',
    },
  ],
])('allows %s only for %j', (action, expected) => {
  const transitions = ORDER_STATUSES.map(status => [
    status,
    getNextOrderStatus(status, action),
  ]).filter(([, nextStatus]) => nextStatus !== null);

  expect(Object.fromEntries(transitions)).toEqual(expected);
});
