import { useCheckoutCleanup } from '../hooks/checkout/useCheckoutCleanup';
import { useReminderReconciliation } from '../hooks/notifications/useReminderReconciliation';
import { useOrderListenerRetry } from '../hooks/orders/useOrderListenerRetry';
import { useOrderOverview } from '../hooks/orders/useOrderOverview';
import { usePendingPaymentPolling } from '../hooks/orders/usePendingPaymentPolling';

/** Runs the work that follows from the orders, whichever screen is open. */
export function OrderEffects(): null {
  const { orders, eligibility, isKnown } = useOrderOverview();
  useReminderReconciliation({ orders, eligibility, isLoading: !isKnown });
  useOrderListenerRetry();
  usePendingPaymentPolling(orders);
  useCheckoutCleanup(orders);
  return null;
}
