import { formatShortDate, getLocalDate } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { CurrentOrders } from '../../components/orders/CurrentOrders';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TabHeader } from '../../components/TabHeader';
import { useOrderOverview } from '../../hooks/orders/useOrderOverview';
import { useToday } from '../../hooks/useToday';
import type { OrdersScreenProps } from '../../navigation/routes';

export function OrdersScreen({
  navigation,
}: OrdersScreenProps<'Orders'>): ReactNode {
  const today = useToday();
  const lastDeliveredAt =
    useOrderOverview().orders.find(({ status }) => status === 'delivered')
      ?.deliveredAt ?? null;
  return (
    <ScrollScreen header={<TabHeader title="Orders" />}>
      <CurrentOrders
        onOpenOrder={orderId =>
          navigation.navigate('OrderDetails', { orderId })
        }
      />
      <ListCard>
        <ListRow
          icon="storefront-outline"
          title="Supplements"
          subtitle="From our partner range"
          onPress={() => navigation.navigate('Supplements')}
        />
        <ListRow
          icon="history"
          title="Past orders"
          subtitle={
            lastDeliveredAt === null
              ? "Everything you've ordered"
              : `Last delivered ${formatShortDate(getLocalDate(lastDeliveredAt), today)}`
          }
          onPress={() => navigation.navigate('PastOrders')}
        />
        <ListRow
          icon="map-marker-outline"
          title="Delivery addresses"
          subtitle="Where we send your orders"
          onPress={() => navigation.navigate('Addresses')}
        />
      </ListCard>
    </ScrollScreen>
  );
}
