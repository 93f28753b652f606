import {
  listAddressLines,
  type OrderKind,
  type SavedCard,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import type { CheckoutReview } from '../../hooks/checkout/useCheckoutReview';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { TextLink } from '../TextLink';
import { PaymentCardRow } from './PaymentCardRow';

interface CheckoutSummaryCardProps {
  kind: OrderKind;
  review: CheckoutReview;
  cards: SavedCard[];
  onEditCheckIn: () => void;
  onEditAddress: () => void;
}

export function CheckoutSummaryCard({
  kind,
  review,
  cards,
  onEditCheckIn,
  onEditAddress,
}: CheckoutSummaryCardProps): ReactNode {
  const { address, card, missingFields, selectCard } = review;
  return (
    <ListCard>
      {kind === 'treatment' && (
        <ListRow
          icon="clipboard-check-outline"
          title="Health check-in"
          subtitle={
            missingFields.some(({ step }) => step === 'checkIn')
              ? 'Not finished'
              : 'Complete'
          }
          trailing={
            <TextLink
              label="Edit"
              accessibilityLabel="Edit health check-in"
              onPress={onEditCheckIn}
            />
          }
        />
      )}
      <ListRow
        icon="map-marker-outline"
        title="Delivery address"
        subtitle={
          address === null
            ? 'Not added yet'
            : listAddressLines(address).join(', ')
        }
        trailing={
          <TextLink
            label="Edit"
            accessibilityLabel="Edit delivery address"
            onPress={onEditAddress}
          />
        }
      />
      {card !== null && (
        <PaymentCardRow
          cards={cards}
          selectedCard={card}
          onSelect={selectCard}
        />
      )}
    </ListCard>
  );
}
