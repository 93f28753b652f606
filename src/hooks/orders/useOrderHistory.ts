import { mergeOrders, MINUTE_MS, type Order } from '@sorrel/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useUserId } from '../../context/SessionContext';
import { fetchOrderPage, type OrderPage } from '../../services/order.service';
import { useOrderOverview } from './useOrderOverview';

export const ORDER_HISTORY_QUERY_KEY = ['orderHistory'];

interface OrderHistory {
  /** Newest first. Until a page loads, these are the orders cached on the phone. */
  orders: Order[];
  isFetching: boolean;
  hasFailed: boolean;
  loadNextPage: () => void;
  retryLoad: () => void;
}

export function useOrderHistory(
  { isEnabled } = { isEnabled: true },
): OrderHistory {
  const { firebase } = useServices();
  const userId = useUserId();
  const { orders: liveOrders } = useOrderOverview();
  const history = useInfiniteQuery({
    queryKey: ORDER_HISTORY_QUERY_KEY,
    queryFn: ({ pageParam }: { pageParam: OrderPage['nextCursor'] }) =>
      fetchOrderPage(firebase.firestore, userId, pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    staleTime: MINUTE_MS,
    enabled: isEnabled,
  });
  const fetchedOrders = history.data?.pages.flatMap(page => page.orders) ?? [];
  // A live order beyond the loaded pages is withheld, so the list has no gap.
  const minCreatedAt = history.hasNextPage
    ? (fetchedOrders.at(-1)?.createdAt ?? 0)
    : 0;

  return {
    orders: mergeOrders(liveOrders, fetchedOrders).filter(
      order => order.createdAt >= minCreatedAt,
    ),
    isFetching: history.isFetching,
    hasFailed: history.isError,
    loadNextPage() {
      if (history.hasNextPage && !history.isFetching && !history.isError) {
        void history.fetchNextPage();
      }
    },
    retryLoad: () =>
      history.isFetchNextPageError
        ? history.fetchNextPage()
        : history.refetch(),
  };
}
