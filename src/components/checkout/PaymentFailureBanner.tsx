import type { ReactNode } from 'react';
import type { PaymentFailure } from '../../hooks/checkout/usePayment';
import { Banner } from '../Banner';

interface FailureText {
  title: string;
  message: string;
}

const UNKNOWN_OUTCOME_TEXT: FailureText = {
  title: "We couldn't confirm your payment",
  message: "Check your connection and try again. You won't be charged twice.",
};

const FAILURE_TEXTS: Partial<Record<PaymentFailure, FailureText>> = {
  declined: {
    title: 'Your card was declined',
    message:
      "You haven't been charged. Try another card, or check with your bank.",
  },
  not_charged: {
    title: "Your payment didn't go through",
    message: "You haven't been charged, so it's safe to try again.",
  },
  payments_unavailable: {
    title: 'Payments are unavailable right now',
    message:
      "You haven't been charged. Try again later, or message the pharmacy team.",
  },
  card_not_found: {
    title: 'That card is no longer saved',
    message: "You haven't been charged. Choose another card.",
  },
  price_changed: {
    title: 'The price has changed',
    message: "You haven't been charged. Check the new total before you pay.",
  },
  order_changed: {
    title: 'This order has just changed',
    message: "You haven't been charged. Check the details, then pay again.",
  },
  out_of_stock: {
    title: 'Something has just sold out',
    message: "You haven't been charged.",
  },
  product_unavailable: {
    title: "We can't supply this order right now",
    message: "You haven't been charged. The pharmacy team can help.",
  },
  reorder_not_open: {
    title: "Your next order isn't open yet",
    message: "You haven't been charged. The Orders tab shows your date.",
  },
  order_in_review: {
    title: 'You already have an order in review',
    message: "You haven't been charged again. Follow it in the Orders tab.",
  },
  payment_pending: {
    title: "We're still confirming an earlier payment",
    message: "There's no need to pay again. Follow it in the Orders tab.",
  },
  invalid_transition: {
    title: 'This order has been cancelled',
    message: "You haven't been charged. Go back to Orders to start a new one.",
  },
};

export function PaymentFailureBanner({
  failure,
}: {
  failure: PaymentFailure;
}): ReactNode {
  return (
    <Banner
      tone="danger"
      {...(FAILURE_TEXTS[failure] ?? UNKNOWN_OUTCOME_TEXT)}
    />
  );
}
