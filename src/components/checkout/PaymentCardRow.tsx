import type { SavedCard } from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { Column } from '../Column';
import { ListRow } from '../ListRow';
import { IconNote } from '../orders/IconNote';
import { Sheet } from '../Sheet';
import { TextLink } from '../TextLink';
import { RadioOption } from './RadioOption';

interface PaymentCardRowProps {
  cards: SavedCard[];
  selectedCard: SavedCard;
  onSelect: (cardId: string) => void;
}

function formatCardName({ brand, last4 }: SavedCard): string {
  return `${brand} ending ${last4}`;
}

export function PaymentCardRow({
  cards,
  selectedCard,
  onSelect,
}: PaymentCardRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectCard(cardId: string): void {
    onSelect(cardId);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon="credit-card-outline"
        title={formatCardName(selectedCard)}
        subtitle="Saved on our website"
        trailing={
          cards.length > 1 && (
            <TextLink
              label="Change"
              accessibilityLabel="Change card"
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      <Sheet
        isOpen={isSheetOpen}
        title="Pay with"
        onClose={() => setIsSheetOpen(false)}
      >
        <Column role="radiogroup" aria-label="Saved cards" gap="sm">
          {cards.map(card => (
            <RadioOption
              key={card.id}
              label={formatCardName(card)}
              isSelected={card.id === selectedCard.id}
              onSelect={() => selectCard(card.id)}
            />
          ))}
        </Column>
        <IconNote
          icon="lock-outline"
          text="Your card number is never stored in this app."
        />
      </Sheet>
    </>
  );
}
