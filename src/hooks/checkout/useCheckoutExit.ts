import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { Order } from '@sorrel/domain';
import { useEffect, useRef } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { useOpenOrdersTab } from '../orders/useOpenOrdersTab';

interface CheckoutExitOptions {
  isSubmitting: boolean;
  paidOrder: Order | null;
  hasUnappliedChanges: boolean;
}

/** Blocks going back during a payment, and opens the confirmation after it. */
export function useCheckoutExit({
  isSubmitting,
  paidOrder,
  hasUnappliedChanges,
}: CheckoutExitOptions): void {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const openOrdersTab = useOpenOrdersTab();
  const hasExitedRef = useRef(false);

  // An edit on an earlier step would not reach the order that is being paid.
  usePreventRemove(isSubmitting && paidOrder === null, () =>
    showToast({ message: "One moment, we're taking your payment" }),
  );

  useEffect(() => {
    if (paidOrder === null || hasExitedRef.current) {
      return;
    }
    hasExitedRef.current = true;
    haptics.playEffect('success');
    // Removes the checkout steps, so that going back cannot reach them.
    openOrdersTab();
    navigation.navigate('OrderPlaced', {
      order: paidOrder,
      hasUnappliedChanges,
    });
  }, [paidOrder, hasUnappliedChanges, haptics, navigation, openOrdersTab]);
}
