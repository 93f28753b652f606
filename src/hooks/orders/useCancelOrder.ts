import { cancelOrderCallable, type Order } from '@sorrel/domain';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useOrderStores } from '../../context/OrdersContext';
import { useServices } from '../../context/ServicesContext';
import { callFunction } from '../../services/callable.service';
import { ORDER_HISTORY_QUERY_KEY } from './useOrderHistory';

export function useCancelOrder(
  orderId: string,
): UseMutationResult<Order, Error, void> {
  const { firebase } = useServices();
  const { orderFeed } = useOrderStores();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => callFunction(firebase, cancelOrderCallable, { orderId }),
    onSuccess(order) {
      orderFeed.applyResponse(order);
      void queryClient.invalidateQueries({ queryKey: ORDER_HISTORY_QUERY_KEY });
    },
  });
}
