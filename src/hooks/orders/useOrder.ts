import type { Order } from '@sorrel/domain';
import { useOrderHistory } from './useOrderHistory';
import { useOrderOverview } from './useOrderOverview';

/** Finds orderId among the live orders, then among the loaded history pages. */
export function useOrder(orderId: string): Order | null {
  const liveOrder = useOrderOverview().orders.find(({ id }) => id === orderId);
  const history = useOrderHistory({ isEnabled: liveOrder === undefined });
  return liveOrder ?? history.orders.find(({ id }) => id === orderId) ?? null;
}
