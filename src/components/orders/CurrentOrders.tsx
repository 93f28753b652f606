import { listCurrentOrders } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { RADII } from '../../constants/layout';
import { useOrderOverview } from '../../hooks/orders/useOrderOverview';
import { useReorderStatus } from '../../hooks/orders/useReorderStatus';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNowMs } from '../../hooks/useNowMs';
import { Banner } from '../Banner';
import { ListSkeleton } from '../ListSkeleton';
import { OfflineBanner } from '../OfflineBanner';
import { Skeleton } from '../Skeleton';
import { LoadFailureCard } from './LoadFailureCard';
import { NextOrderCard } from './NextOrderCard';
import { OrderStatusCard } from './OrderStatusCard';

/** The Orders tab's status cards and next-order card, in each loading state. */
export function CurrentOrders({
  onOpenOrder,
}: {
  onOpenOrder: (orderId: string) => void;
}): ReactNode {
  const {
    orders,
    isKnown,
    isCacheRestored,
    hasListenerFailed,
    restartListener,
  } = useOrderOverview();
  const { canReorder, unpaidOrder } = useReorderStatus();
  const isOnline = useIsOnline();
  const nowMs = useNowMs();

  if (!isKnown) {
    return isCacheRestored && (!isOnline || hasListenerFailed) ? (
      <LoadFailureCard subject="your orders" onRetry={restartListener} />
    ) : (
      <>
        <ListSkeleton accessibilityLabel="Loading your orders" rowCount={5} />
        <Skeleton height={128} borderRadius={RADII.largeCard} />
      </>
    );
  }
  const isReorderFirst =
    canReorder && unpaidOrder === null && orders[0]?.status !== 'rejected';
  return (
    <>
      {!isOnline && <OfflineBanner message="This is the last update we had." />}
      {isOnline && hasListenerFailed && (
        <Banner
          tone="warning"
          title="This may be out of date"
          action={{ label: 'Refresh', onPress: restartListener }}
        />
      )}
      {isReorderFirst && <NextOrderCard />}
      {listCurrentOrders(orders, nowMs).map(order => (
        <OrderStatusCard
          key={order.id}
          order={order}
          onOpenDetails={() => onOpenOrder(order.id)}
        />
      ))}
      {!isReorderFirst && <NextOrderCard />}
    </>
  );
}
