import { useEffect } from 'react';
import { useOrderStores } from '../../context/OrdersContext';
import { useIsAppActive } from '../useIsAppActive';
import { useIsOnline } from '../useIsOnline';

/** Restarts a failed listener when the app next becomes active or goes online. */
export function useOrderListenerRetry(): void {
  const { orderFeed } = useOrderStores();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (
      isOnline &&
      isAppActive &&
      orderFeed.store.getState().hasListenerFailed
    ) {
      orderFeed.startListener();
    }
  }, [orderFeed, isOnline, isAppActive]);
}
