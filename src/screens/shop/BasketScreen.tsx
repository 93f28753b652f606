import type { OrderItem } from '@sorrel/domain';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/FieldError';
import { ListCard } from '../../components/ListCard';
import { OfflineBanner } from '../../components/OfflineBanner';
import { IconNote } from '../../components/orders/IconNote';
import { TotalRow } from '../../components/orders/TotalRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { BasketRow } from '../../components/shop/BasketRow';
import { useToastControls } from '../../context/ToastContext';
import { useStartCheckout } from '../../hooks/checkout/useStartCheckout';
import { useBasket } from '../../hooks/shop/useBasket';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/routes';

export function BasketScreen({
  navigation,
}: RootScreenProps<'Basket'>): ReactNode {
  const { orderId, items, pricedItems, saveItem } = useBasket();
  const { startCheckout } = useStartCheckout();
  const { showToast, dismissActionToast } = useToastControls();
  useEffect(() => dismissActionToast, [dismissActionToast]);
  const isOnline = useIsOnline();
  const availableItems = pricedItems.filter(item => item.isAvailable);
  const hasUnavailableItem = availableItems.length < items.length;
  const header = <ScreenHeader title="Basket" />;

  async function changeQuantity(item: OrderItem, qty: number): Promise<void> {
    const isSaved = await saveItem({ ...item, qty });
    if (isSaved && qty === 0) {
      showToast({
        message: `${item.name} removed`,
        action: { label: 'Undo', onPress: () => saveItem(item) },
      });
    }
  }

  if (items.length === 0) {
    return (
      <ScrollScreen header={header}>
        <Card>
          <EmptyState
            illustration="basket"
            title="Your basket is empty"
            message="Anything you add waits here until you're ready."
            action={{
              label: 'Browse supplements',
              onPress: () => navigation.popTo('Supplements'),
            }}
          />
        </Card>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          <TotalRow items={availableItems} />
          {hasUnavailableItem && (
            <FieldError message="Remove what's out of stock to continue." />
          )}
          <Button
            label="Check out"
            isDisabled={hasUnavailableItem}
            onPress={() =>
              startCheckout({ orderId, kind: 'supplements', items })
            }
          />
        </>
      }
    >
      {!isOnline && (
        <OfflineBanner message="Your basket is saved. You can pay once you're back online." />
      )}
      <ListCard>
        {pricedItems.map(item => (
          <BasketRow
            key={item.sku}
            item={item}
            onChangeQuantity={qty => changeQuantity(item, qty)}
          />
        ))}
      </ListCard>
      <IconNote icon="truck-outline" text="Tracked delivery is free." />
    </ScrollScreen>
  );
}
