import type { Order } from '@sorrel/domain';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useOrderStores } from '../../context/OrdersContext';
import { logFailure } from '../../helpers/logFailure';

/**
 * Clears the basket and the check-in once their order is paid. It follows the
 * orders because a payment can succeed after checkout or the app has closed.
 */
export function useCheckoutCleanup(orders: Order[]): void {
  const { basketStore, draftStore } = useOrderStores();
  const basketOrderId = useStore(basketStore.store, basket => basket.orderId);
  const basketOrder = orders.find(({ id }) => id === basketOrderId);
  const lastPaidTreatmentId = orders.find(
    ({ kind, paidAt }) => kind === 'treatment' && paidAt !== null,
  )?.id;

  useEffect(() => {
    if (basketOrder && basketOrder.status !== 'awaiting_payment') {
      basketStore
        .detachOrder(basketOrder)
        .catch(error => logFailure('detachOrder', error));
    }
  }, [basketStore, basketOrder]);

  useEffect(() => {
    if (lastPaidTreatmentId !== undefined) {
      draftStore.setState({ checkIn: null, weightInput: null });
    }
  }, [draftStore, lastPaidTreatmentId]);
}
