import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ReviewReminderCard } from '../../components/checkout/ReviewReminderCard';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { DeliveryAddressRow } from '../../components/orders/DeliveryAddressRow';
import { MessagePharmacyButton } from '../../components/orders/MessagePharmacyButton';
import { OrderStatusCard } from '../../components/orders/OrderStatusCard';
import { OrderTotalCard } from '../../components/orders/OrderTotalCard';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useOrder } from '../../hooks/orders/useOrder';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { RootScreenProps } from '../../navigation/routes';

export function OrderPlacedScreen({
  navigation,
  route,
}: RootScreenProps<'OrderPlaced'>): ReactNode {
  const order = useOrder(route.params.order.id) ?? route.params.order;
  const title = 'Thank you, your order is in';
  useAnnouncement(title);
  return (
    <ScrollScreen
      header={null}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <EmptyState
        illustration="success"
        title={title}
        message="A pharmacist will review it within 24&nbsp;hours."
      />
      {route.params.hasUnappliedChanges && (
        <>
          <Banner
            tone="warning"
            title="Your latest changes aren't in this order"
            message="Your earlier payment had already gone through. Check the details below, and tell the pharmacy team what's changed."
          />
          <MessagePharmacyButton />
        </>
      )}
      <ReviewReminderCard />
      <OrderStatusCard order={order} />
      {order.address && (
        <ListCard>
          <DeliveryAddressRow address={order.address} />
        </ListCard>
      )}
      <OrderTotalCard items={order.items} />
    </ScrollScreen>
  );
}
