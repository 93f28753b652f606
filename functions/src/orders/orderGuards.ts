import { CallableError, getNextOrderStatus } from '@sorrel/domain';
import type { Order, OrderAction, OrderStatus } from '@sorrel/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { PatientContext } from '../core/endpoint';
import { getOrders } from './orderCollection';

export function requireOrder(order: Order | undefined, orderId: string): Order {
  if (order === undefined) {
    throw createNotFoundError(orderId);
  }
  return order;
}

/** Reports another patient's order as absent, so the error discloses nothing. */
export function assertOrderOwner(order: Order, userId: string): void {
  if (order.userId !== userId) {
    throw createNotFoundError(order.id);
  }
}

export function requireNextStatus(
  order: Order,
  action: OrderAction,
): OrderStatus {
  const nextStatus = getNextOrderStatus(order.status, action);
  if (nextStatus === null) {
    throw new CallableError(
      'invalid_transition',
      `action ${action} is not allowed when status is ${order.status}`,
    );
  }
  return nextStatus;
}

export async function readOrder(
  firestore: Firestore,
  orderId: string,
): Promise<Order> {
  const snapshot = await getOrders(firestore).doc(orderId).get();
  return requireOrder(snapshot.data(), orderId);
}

export async function readOwnOrder(
  { firestore, account }: PatientContext,
  orderId: string,
): Promise<Order> {
  const order = await readOrder(firestore, orderId);
  assertOrderOwner(order, account.userId);
  return order;
}

function createNotFoundError(orderId: string): CallableError {
  return new CallableError('not_found', `order ${orderId} does not exist`);
}
