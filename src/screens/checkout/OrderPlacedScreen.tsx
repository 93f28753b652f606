import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ReviewReminderCard } from '../../components/checkout/ReviewReminderCard';
import { EmptyState } from '../../components/EmptyState';
import { OrderStatusCard } from '../../components/orders/OrderStatusCard';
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
        message="A pharmacist will review it within 24 hours."
      />
      <ReviewReminderCard />
      <OrderStatusCard order={order} />
    </ScrollScreen>
  );
}
