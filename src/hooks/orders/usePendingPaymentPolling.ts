import { checkPaymentCallable, type Order } from '@sorrel/domain';
import { queryOptions, useQueries } from '@tanstack/react-query';
import { useOrderStores } from '../../context/OrdersContext';
import { useServices } from '../../context/ServicesContext';
import { callFunction } from '../../services/callable.service';

const INITIAL_POLL_INTERVAL_MS = 2_000;
const MAX_POLL_INTERVAL_MS = 30_000;

/** Asks for the outcome of each pending payment while the app is active and online. */
export function usePendingPaymentPolling(orders: Order[]): void {
  const { firebase } = useServices();
  const { orderFeed } = useOrderStores();
  const pendingOrders = orders.filter(
    order => order.paymentStatus === 'pending',
  );
  useQueries({
    queries: pendingOrders.map(({ id, chargeRequestedAt }) =>
      queryOptions({
        queryKey: ['paymentStatus', id, chargeRequestedAt],
        async queryFn() {
          const order = await callFunction(firebase, checkPaymentCallable, {
            orderId: id,
          });
          if (order.paymentStatus !== 'pending') {
            orderFeed.applyResponse(order);
          }
          return order.paymentStatus;
        },
        refetchInterval: ({ state }) =>
          Math.min(
            INITIAL_POLL_INTERVAL_MS * 2 ** state.dataUpdateCount,
            MAX_POLL_INTERVAL_MS,
          ),
        retry: false,
      }),
    ),
  });
}
