import {
  basketSchema,
  checkoutDraftSchema,
  orderOverviewSchema,
} from '@sorrel/domain';
import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import type { AppServices } from '../config/appServices';
import { logFailure } from '../helpers/logFailure';
import { subscribeToOrderOverview } from '../services/order.service';
import { BasketStore } from '../storage/BasketStore';
import { CheckoutDraftStore } from '../storage/CheckoutDraftStore';
import { createValueStore } from '../storage/valueStore';
import { OrderFeed } from '../sync/OrderFeed';
import { useServices } from './ServicesContext';
import { useUserId } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

interface OrderStores {
  orderFeed: OrderFeed;
  basketStore: BasketStore;
  draftStore: CheckoutDraftStore;
}

const OrdersContext = createContext<OrderStores | null>(null);

function createOrderStores(
  { firebase, keyValueStorage }: AppServices,
  userId: string,
): OrderStores {
  return {
    orderFeed: new OrderFeed(
      (onOverview, onError) =>
        subscribeToOrderOverview(
          firebase.firestore,
          userId,
          onOverview,
          onError,
        ),
      createValueStore(keyValueStorage, userId, {
        name: 'orderOverview',
        schema: orderOverviewSchema,
      }),
    ),
    basketStore: new BasketStore(
      createValueStore(keyValueStorage, userId, {
        name: 'basket',
        schema: basketSchema,
      }),
    ),
    draftStore: new CheckoutDraftStore(
      createValueStore(keyValueStorage, userId, {
        name: 'checkoutDraft',
        schema: checkoutDraftSchema,
      }),
    ),
  };
}

/** Follows the signed-in patient's orders, and holds the basket and checkout input. */
export function OrdersProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const services = useServices();
  const userId = useUserId();
  const stores = useMemo(
    () => createOrderStores(services, userId),
    [services, userId],
  );

  useEffect(() => {
    const { orderFeed, basketStore, draftStore } = stores;
    draftStore.restoreDraft().catch(error => logFailure('restoreDraft', error));
    basketStore
      .restoreBasket()
      .catch(error => logFailure('restoreBasket', error));
    void orderFeed.restoreCache();
    orderFeed.startListener();
    return () => orderFeed.stopListener();
  }, [stores]);

  return <OrdersContext value={stores}>{children}</OrdersContext>;
}

export function useOrderStores(): OrderStores {
  return useRequiredContext(OrdersContext, 'OrdersProvider');
}
