import { isSavedCheckInStale, type Order } from '@sorrel/domain';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useOrderStores } from '../../context/OrdersContext';
import { logFailure } from '../../helpers/logFailure';
import { useClockValue } from '../useClockValue';

/**
 * Clears the basket and the check-in once their order is paid, and a check-in
 * that has expired. It follows the orders because a payment can succeed after
 * checkout or the app has closed.
 */
export function useCheckoutCleanup(orders: Order[]): void {
  const { basketStore, draftStore } = useOrderStores();
  const basketOrderId = useStore(basketStore.store, basket => basket.orderId);
  const basketOrder = orders.find(({ id }) => id === basketOrderId);
  const checkIn = useStore(draftStore.store, draft => draft.checkIn);
  const isCheckInStale = useClockValue(
    nowMs => checkIn !== null && isSavedCheckInStale(checkIn, orders, nowMs),
  );

  useEffect(() => {
    if (basketOrder && basketOrder.status !== 'awaiting_payment') {
      basketStore
        .detachOrder(basketOrder)
        .catch(error => logFailure('detachOrder', error));
    }
  }, [basketStore, basketOrder]);

  useEffect(() => {
    if (isCheckInStale) {
      draftStore.updateDraft({ checkIn: null });
    }
  }, [draftStore, isCheckInStale]);
}
