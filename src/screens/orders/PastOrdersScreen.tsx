import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListCardSegment } from '../../components/ListCardSegment';
import { ListSkeleton } from '../../components/ListSkeleton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { OrderRow } from '../../components/orders/OrderRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CARD_GAP, SPACING } from '../../constants/layout';
import { useOrderHistory } from '../../hooks/orders/useOrderHistory';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { OrdersScreenProps } from '../../navigation/routes';
import { ORDER_PAGE_SIZE } from '../../services/order.service';

export function PastOrdersScreen({
  navigation,
}: OrdersScreenProps<'PastOrders'>): ReactNode {
  const { orders, isFetching, hasFailed, loadNextPage, retryLoad } =
    useOrderHistory();
  const isOnline = useIsOnline();

  function renderStatus(): ReactNode {
    if (!isOnline) {
      return (
        <OfflineBanner message="Any other orders will load when you're back online." />
      );
    }
    if (isFetching) {
      return <ListSkeleton accessibilityLabel="Loading past orders" />;
    }
    if (hasFailed) {
      return (
        <Banner
          tone="danger"
          title="We couldn't load all your orders"
          action={{ label: 'Try again', onPress: retryLoad }}
        />
      );
    }
    if (orders.length === 0) {
      return (
        <Card>
          <EmptyState
            illustration="parcel"
            title="No orders yet"
            message="Every order you place will be listed here."
            action={{
              label: 'Browse supplements',
              onPress: () => navigation.navigate('Supplements'),
            }}
          />
        </Card>
      );
    }
    return null;
  }

  return (
    <Screen>
      <ScreenHeader title="Past orders" />
      <FlatList
        aria-label="Order history"
        data={orders}
        renderItem={({ item, index }) => (
          <ListCardSegment
            isFirst={index === 0}
            isLast={index === orders.length - 1}
          >
            <OrderRow
              order={item}
              onPress={() =>
                navigation.navigate('OrderDetails', { orderId: item.id })
              }
            />
          </ListCardSegment>
        )}
        initialNumToRender={ORDER_PAGE_SIZE}
        onEndReached={loadNextPage}
        ListFooterComponent={
          <View style={orders.length > 0 && styles.status}>
            {renderStatus()}
          </View>
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md },
  status: { paddingVertical: CARD_GAP },
});
