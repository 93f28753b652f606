import { formatPrice, type PricedItem } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useOpenWebsite } from '../../hooks/account/useOpenWebsite';
import type { CheckoutQuote } from '../../hooks/checkout/useCheckoutQuote';
import { Banner } from '../Banner';
import { MessagePharmacyButton } from '../orders/MessagePharmacyButton';
import { PaymentFailureBanner } from './PaymentFailureBanner';

interface QuoteNoticesProps {
  quote: CheckoutQuote;
  onRemoveItem: (sku: string) => void;
}

/** Reports what the patient cannot fix in a field: the gateway, stock and prices. */
export function QuoteNotices({
  quote,
  onRemoveItem,
}: QuoteNoticesProps): ReactNode {
  const openWebsite = useOpenWebsite();
  const { items, cards, isPaymentAvailable } = quote;
  const hasAvailableItem = items.some(item => item.isAvailable);

  function renderItemNotice({
    sku,
    name,
    isAvailable,
    pricePence,
    previousPricePence,
  }: PricedItem): ReactNode {
    if (!isAvailable) {
      return (
        <Banner
          key={sku}
          tone="danger"
          title={`${name} is out of stock`}
          message={
            hasAvailableItem
              ? 'Remove it to pay for the rest.'
              : 'Please check again later.'
          }
          action={
            hasAvailableItem
              ? { label: 'Remove', onPress: () => onRemoveItem(sku) }
              : undefined
          }
        />
      );
    }
    return (
      previousPricePence !== null && (
        <Banner
          key={sku}
          tone="warning"
          icon="tag-outline"
          title={`${name} is now ${formatPrice(pricePence)}`}
          message={`It was ${formatPrice(previousPricePence)} when you added it.`}
        />
      )
    );
  }

  return (
    <>
      {!isPaymentAvailable && (
        <PaymentFailureBanner failure="payments_unavailable" />
      )}
      {isPaymentAvailable && cards.length === 0 && (
        <Banner
          tone="danger"
          title="You have no saved card"
          message="Add one on our website, then come back here."
          action={{ label: 'Website', onPress: openWebsite }}
        />
      )}
      {items.length === 0 && (
        <PaymentFailureBanner failure="product_unavailable" />
      )}
      {items.map(renderItemNotice)}
      {(!isPaymentAvailable || !hasAvailableItem) && <MessagePharmacyButton />}
    </>
  );
}
