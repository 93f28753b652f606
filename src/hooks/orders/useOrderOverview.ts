import type { OrderOverview } from '@sorrel/domain';
import { useStore } from 'zustand';
import { useOrderStores } from '../../context/OrdersContext';

interface OrderOverviewResult extends OrderOverview {
  /** False until the cache or the server has answered; orders is then empty. */
  isKnown: boolean;
  isCacheRestored: boolean;
  hasListenerFailed: boolean;
  restartListener: () => void;
}

const EMPTY_OVERVIEW: OrderOverview = { orders: [], eligibility: null };

export function useOrderOverview(): OrderOverviewResult {
  const { orderFeed } = useOrderStores();
  const { overview, ...feedStatus } = useStore(orderFeed.store);
  return {
    ...(overview ?? EMPTY_OVERVIEW),
    ...feedStatus,
    isKnown: overview !== null,
    restartListener: () => orderFeed.startListener(),
  };
}
