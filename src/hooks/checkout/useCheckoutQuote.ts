import {
  applyCurrentPrices,
  calculateTotalPence,
  createOrderItem,
  getCheckoutOptionsCallable,
  type OrderItem,
  type PricedItem,
  type Product,
  type SavedCard,
} from '@sorrel/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { callFunction } from '../../services/callable.service';
import { SUPPLEMENTS_QUERY_KEY, useSupplements } from '../shop/useSupplements';
import type { Checkout } from './useStartCheckout';

const CHECKOUT_OPTIONS_QUERY_KEY = ['checkoutOptions'];

export interface CheckoutQuote {
  /** Empty when the patient's treatment is no longer sold. */
  items: PricedItem[];
  totalPence: number;
  isPaymentAvailable: boolean;
  cards: SavedCard[];
}

interface CheckoutQuoteResult {
  quote: CheckoutQuote | null;
  hasFailed: boolean;
  refreshQuote: () => Promise<unknown>;
}

/** Loads the current prices and stock of checkout, and the saved cards. */
export function useCheckoutQuote(checkout: Checkout): CheckoutQuoteResult {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const isTreatment = checkout.kind === 'treatment';
  const supplements = useSupplements({ isEnabled: !isTreatment });
  const options = useQuery({
    queryKey: CHECKOUT_OPTIONS_QUERY_KEY,
    queryFn: () => callFunction(firebase, getCheckoutOptionsCallable, {}),
    retry: 1,
  });

  function buildQuote(): CheckoutQuote | null {
    if (!options.data || (!isTreatment && !supplements.data)) {
      return null;
    }
    const { treatment, cards, isPaymentAvailable } = options.data;
    const items = isTreatment
      ? priceTreatment(checkout.items, treatment)
      : applyCurrentPrices(checkout.items, supplements.data ?? null);
    return {
      items,
      totalPence: calculateTotalPence(items),
      cards,
      isPaymentAvailable,
    };
  }

  return {
    quote: buildQuote(),
    hasFailed: options.isError || (!isTreatment && supplements.isError),
    refreshQuote: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: CHECKOUT_OPTIONS_QUERY_KEY }),
        queryClient.invalidateQueries({ queryKey: SUPPLEMENTS_QUERY_KEY }),
      ]),
  };
}

function priceTreatment(
  unpaidItems: OrderItem[],
  treatment: Product | null,
): PricedItem[] {
  if (treatment === null) {
    return [];
  }
  const item =
    unpaidItems.find(({ sku }) => sku === treatment.sku) ??
    createOrderItem(treatment, 1);
  return applyCurrentPrices([item], [treatment]);
}
