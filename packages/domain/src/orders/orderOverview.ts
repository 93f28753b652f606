import * as v from 'valibot';
import { DAY_MS } from '../calendar';
import { eligibilitySchema } from './eligibility';
import { ORDER_KINDS, orderSchema } from './order';
import type { Order } from './order';

const CANCELLED_DISPLAY_MS = DAY_MS;
const DELIVERED_DISPLAY_MS = 3 * DAY_MS;
const REJECTED_DISPLAY_MS = 28 * DAY_MS;

/** What the app follows live and caches on the phone. */
export const orderOverviewSchema = v.object({
  /** The latest few orders of each kind, newest first. */
  orders: v.array(orderSchema),
  eligibility: v.nullable(eligibilitySchema),
});
export type OrderOverview = v.InferOutput<typeof orderOverviewSchema>;

/** Returns each order once, newest first. preferredOrders wins on an equal id. */
export function mergeOrders(
  preferredOrders: Order[],
  otherOrders: Order[],
): Order[] {
  const preferredIds = new Set(preferredOrders.map(({ id }) => id));
  return [
    ...preferredOrders,
    ...otherOrders.filter(({ id }) => !preferredIds.has(id)),
  ].sort((first, second) => second.createdAt - first.createdAt);
}

/**
 * Lists every unfinished order, and the latest order of a kind if it finished
 * recently, with treatments first. orders must be newest first.
 */
export function listCurrentOrders(orders: Order[], nowMs: number): Order[] {
  return ORDER_KINDS.flatMap(kind =>
    orders
      .filter(order => order.kind === kind)
      .filter((order, index) => {
        const displayEndMs = getDisplayEndMs(order);
        return displayEndMs === null || (index === 0 && nowMs < displayEndMs);
      }),
  );
}

/** Returns null for an unfinished order. */
function getDisplayEndMs(order: Order): number | null {
  switch (order.status) {
    case 'cancelled':
      return (order.cancelledAt ?? order.createdAt) + CANCELLED_DISPLAY_MS;
    case 'delivered':
      return (order.deliveredAt ?? order.createdAt) + DELIVERED_DISPLAY_MS;
    case 'rejected':
      return (order.reviewedAt ?? order.createdAt) + REJECTED_DISPLAY_MS;
    default:
      return null;
  }
}
