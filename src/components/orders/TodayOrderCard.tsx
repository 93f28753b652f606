import { memo, type ReactNode } from 'react';
import { useOpenOrdersTab } from '../../hooks/orders/useOpenOrdersTab';
import { useOrderOverview } from '../../hooks/orders/useOrderOverview';
import { useReorderStatus } from '../../hooks/orders/useReorderStatus';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

/** Today's shortcut to an open reorder or a parcel. It names no treatment. */
export const TodayOrderCard = memo(function TodayOrderCard(): ReactNode {
  const openOrdersTab = useOpenOrdersTab();
  const { canReorder, unpaidOrder } = useReorderStatus();
  const dispatchedOrder = useOrderOverview().orders.find(
    ({ status }) => status === 'dispatched',
  );

  if (!canReorder && dispatchedOrder === undefined) {
    return null;
  }
  return (
    <ListCard>
      {dispatchedOrder && (
        <ListRow
          icon="truck-fast-outline"
          title="Your parcel is on its way"
          subtitle="Track it in Orders"
          onPress={openOrdersTab}
        />
      )}
      {canReorder && (
        <ListRow
          icon="package-variant-closed"
          title={
            unpaidOrder === null
              ? 'Your next order is open'
              : 'Finish your order'
          }
          subtitle="It takes about two minutes"
          onPress={openOrdersTab}
        />
      )}
    </ListCard>
  );
});
