import {
  checkInInputSchema,
  createOrderCallable,
  payOrderCallable,
  toCallableError,
  type Address,
  type CallableErrorReason,
  type CheckInDraft,
  type Order,
} from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useOrderStores } from '../../context/OrdersContext';
import { useServices } from '../../context/ServicesContext';
import { logFailure } from '../../helpers/logFailure';
import { callFunction } from '../../services/callable.service';
import { useOrderOverview } from '../orders/useOrderOverview';
import { useSingleFlight } from '../useSingleFlight';
import type { Checkout } from './useStartCheckout';

/** The patient cannot leave the payment step during a call, and a retry is safe. */
const CALL_OPTIONS = { timeoutMs: 30_000 };

export interface PaymentInput {
  checkIn: CheckInDraft | null;
  address: Address;
  cardId: string;
  expectedTotalPence: number;
}

/** "not_charged" is a pending charge that the gateway never received. */
export type PaymentFailure = CallableErrorReason | 'declined' | 'not_charged';

interface PaymentState {
  paidOrder: Order | null;
  isSubmitting: boolean;
  /** True while the outcome of a charge is unknown. */
  isConfirming: boolean;
  failure: PaymentFailure | null;
  submitPayment: (input: PaymentInput) => Promise<void>;
}

/** The outcome is read from the live order, so it also shows after a lost response. */
export function usePayment(
  checkout: Checkout,
  refreshQuote: () => void,
): PaymentState {
  const { firebase } = useServices();
  const { orderFeed } = useOrderStores();
  const runSingleFlight = useSingleFlight();
  const [orderId, setOrderId] = useState(checkout.orderId);
  const liveOrder = useOrderOverview().orders.find(({ id }) => id === orderId);

  const payment = useMutation({
    async mutationFn({
      checkIn,
      address,
      cardId,
      expectedTotalPence,
    }: PaymentInput) {
      const { line1, line2, town, postcode } = address;
      const { id, confirmedAt } = await callFunction(
        firebase,
        createOrderCallable,
        {
          orderId,
          kind: checkout.kind,
          items:
            checkout.kind === 'treatment'
              ? []
              : checkout.items.map(({ sku, qty }) => ({ sku, qty })),
          checkIn: checkIn && checkInInputSchema.validateSync(checkIn),
          addressId: address.id,
          address: { line1, line2, town, postcode },
        },
        CALL_OPTIONS,
      );
      setOrderId(id);
      return callFunction(
        firebase,
        payOrderCallable,
        {
          orderId: id,
          cardId,
          expectedTotalPence,
          expectedConfirmedAt: confirmedAt,
        },
        CALL_OPTIONS,
      );
    },
    onSuccess: response => orderFeed.applyResponse(response),
    onError() {
      // The server may have refused because of a new price, stock or card list.
      refreshQuote();
    },
  });
  const order = liveOrder ?? payment.data ?? null;

  function findFailure(): PaymentFailure | null {
    if (payment.isError) {
      return toCallableError(payment.error).reason;
    }
    if (payment.isSuccess && order?.paymentStatus === 'declined') {
      return 'declined';
    }
    return payment.data?.paymentStatus === 'pending' &&
      order?.paymentStatus === 'unpaid'
      ? 'not_charged'
      : null;
  }

  return {
    paidOrder: order !== null && order.paidAt !== null ? order : null,
    isSubmitting: payment.isPending,
    isConfirming: !payment.isPending && order?.paymentStatus === 'pending',
    failure: findFailure(),
    submitPayment: input =>
      runSingleFlight(() =>
        payment
          .mutateAsync(input)
          .catch(error => logFailure('submitPayment', error)),
      ),
  };
}
