import { Box, Text } from '@mantine/core';
import { formatShortDate, getUkDate, type Order } from '@sorrel/domain';
import { useMemo, type ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { formatOrderLabel } from '../../helpers/formats';
import { usePaging } from '../../hooks/usePaging';
import { useSubscription } from '../../hooks/useSubscription';
import { useUkToday } from '../../hooks/useUkToday';
import { observePatientOrders } from '../../services/order.service';
import { ListRow, RowList } from '../list/ListRow';
import { PagedContent } from '../list/PagedContent';
import { SectionCard } from '../SectionCard';
import { OrderStatusBadge } from './OrderStatusBadge';

interface PatientOrdersCardProps {
  userId: string;
  /** Limits the list to the orders that precede it. */
  currentOrder?: Order;
}

export function PatientOrdersCard({
  userId,
  currentOrder,
}: PatientOrdersCardProps): ReactElement {
  const { firestore } = useServices();
  const today = useUkToday();
  const paging = usePaging();
  const createdBeforeMs = currentOrder?.createdAt ?? Number.MAX_SAFE_INTEGER;
  const result = useSubscription(
    useMemo(
      () =>
        observePatientOrders(firestore, userId, createdBeforeMs, paging.cursor),
      [firestore, userId, createdBeforeMs, paging.cursor],
    ),
  );
  const title = currentOrder ? 'Earlier orders' : 'Orders';
  const emptyText = currentOrder
    ? "This is the patient's first order."
    : 'No orders yet.';

  return (
    <SectionCard title={title}>
      <PagedContent
        result={result}
        paging={paging}
        subject="the orders"
        skeletonRowCount={3}
        emptyState={<Text c="dimmed">{emptyText}</Text>}
      >
        {orders => (
          <Box mx="-sm" my="-xs">
            <RowList label={title}>
              {orders.map(order => (
                <ListRow
                  key={order.id}
                  to={`/orders/${order.id}`}
                  title={formatShortDate(getUkDate(order.createdAt), today)}
                  subtitle={formatOrderLabel(order)}
                  badge={<OrderStatusBadge status={order.status} />}
                />
              ))}
            </RowList>
          </Box>
        )}
      </PagedContent>
    </SectionCard>
  );
}
