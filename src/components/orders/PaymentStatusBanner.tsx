import { formatPrice, type Order } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { Banner } from '../Banner';

/** Explains every payment status except "paid", which the timeline shows. */
export function PaymentStatusBanner({ order }: { order: Order }): ReactNode {
  const total = formatPrice(order.totalPence);
  if (order.status === 'cancelled' && order.paidAt === null) {
    return <Banner tone="neutral" title="You weren't charged for this order" />;
  }
  switch (order.paymentStatus) {
    case 'paid':
      return null;
    case 'unpaid':
      return (
        <Banner
          tone="warning"
          icon="information-outline"
          title="This order isn't placed yet"
          message="A pharmacist reviews it once you've paid."
        />
      );
    case 'declined':
      return (
        <Banner
          tone="warning"
          title="Your card was declined"
          message="You haven't been charged. Try another card, or check with your bank."
        />
      );
    case 'pending':
      return (
        <Banner
          tone="warning"
          icon="information-outline"
          title="We're checking with your bank"
          message="There's no need to pay again. This updates as soon as we hear back."
        />
      );
    case 'refund_pending':
    case 'refund_failed':
      // The server retries a failed refund, so the patient has nothing to do.
      return (
        <Banner
          tone="neutral"
          icon="cash-refund"
          title={`We're refunding ${total}`}
          message="It goes back to the card you paid with."
        />
      );
    case 'refunded':
      return (
        <Banner
          tone="primary"
          icon="cash-refund"
          title={`${total} refunded`}
          message="It can take a few working days to show on your card."
        />
      );
  }
}
