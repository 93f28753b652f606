import { formatLongDate, getLocalDate } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ListSkeleton } from '../../components/ListSkeleton';
import { CheckInSummaryCard } from '../../components/orders/CheckInSummaryCard';
import { DeliveryAddressRow } from '../../components/orders/DeliveryAddressRow';
import { MessagePharmacyButton } from '../../components/orders/MessagePharmacyButton';
import { OrderStatusCard } from '../../components/orders/OrderStatusCard';
import { OrderTotalCard } from '../../components/orders/OrderTotalCard';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useOrder } from '../../hooks/orders/useOrder';
import { useToday } from '../../hooks/useToday';
import type { OrdersScreenProps } from '../../navigation/routes';

export function OrderDetailsScreen({
  route,
}: OrdersScreenProps<'OrderDetails'>): ReactNode {
  const order = useOrder(route.params.orderId);
  const today = useToday();
  const header = <ScreenHeader title="Order details" />;
  if (order === null) {
    return (
      <ScrollScreen header={header}>
        <ListSkeleton accessibilityLabel="Loading your order" rowCount={5} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <OrderStatusCard order={order} />
      <OrderTotalCard items={order.items} />
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title="Ordered"
          subtitle={formatLongDate(getLocalDate(order.createdAt), today)}
        />
        {order.address && <DeliveryAddressRow address={order.address} />}
      </ListCard>
      {order.checkIn && <CheckInSummaryCard checkIn={order.checkIn} />}
      {order.status !== 'rejected' && <MessagePharmacyButton />}
    </ScrollScreen>
  );
}
