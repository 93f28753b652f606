import {
  EMPTY_CHECK_IN_DRAFT,
  listMissingCheckoutFields,
  type Address,
  type CheckInDraft,
  type MissingCheckoutField,
  type OrderKind,
  type SavedCard,
} from '@sorrel/domain';
import { useStore } from 'zustand';
import { useOrderStores } from '../../context/OrdersContext';
import { useAddresses } from '../addresses/useAddresses';
import type { CheckoutQuote } from './useCheckoutQuote';
import type { PaymentInput } from './usePayment';

export interface CheckoutReview {
  savedAnswers: CheckInDraft | null;
  address: Address | null;
  card: SavedCard | null;
  selectCard: (cardId: string) => void;
  missingFields: MissingCheckoutField[];
  /** null while anything blocks payment. */
  paymentInput: PaymentInput | null;
}

/** Gathers the input of every step and decides whether it can be paid for. */
export function useCheckoutReview(
  kind: OrderKind,
  quote: CheckoutQuote | null,
): CheckoutReview {
  const { draftStore } = useOrderStores();
  const selectedCardId = useStore(draftStore.store, draft => draft.cardId);
  const { selectedAddress: address, isLoading } = useAddresses();
  const savedAnswers = useStore(
    draftStore.store,
    draft => draft.checkIn?.answers ?? null,
  );
  const checkIn =
    kind === 'treatment' ? (savedAnswers ?? EMPTY_CHECK_IN_DRAFT) : null;
  const card =
    quote?.cards.find(({ id }) => id === selectedCardId) ??
    quote?.cards[0] ??
    null;
  // The first card is preselected, and the app has no field that adds one.
  const missingFields = listMissingCheckoutFields({
    checkIn,
    address,
    cardId: card?.id ?? null,
  }).filter(({ step }) => step !== 'payment');

  function buildPaymentInput(): PaymentInput | null {
    if (!quote || !address || !card || missingFields.length > 0) {
      return null;
    }
    const isInStock =
      quote.items.length > 0 && quote.items.every(item => item.isAvailable);
    return isInStock
      ? {
          checkIn,
          address,
          cardId: card.id,
          expectedTotalPence: quote.totalPence,
        }
      : null;
  }

  return {
    savedAnswers,
    address,
    card,
    selectCard: cardId => draftStore.updateDraft({ cardId }),
    missingFields: isLoading ? [] : missingFields,
    paymentInput: buildPaymentInput(),
  };
}
