import {
  Alert,
  Box,
  Button,
  Card,
  Group,
  NativeSelect,
  Text,
} from '@mantine/core';
import { mdiPackageVariantClosed } from '@mdi/js';
import { ORDER_STATUSES, PAYMENT_STATUS_LABELS } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { PageBody, PageFrame } from '../components/layout/PageFrame';
import { PagedContent } from '../components/list/PagedContent';
import { STAFF_STATUS_LABELS } from '../components/orders/OrderStatusBadge';
import { OrderTable } from '../components/orders/OrderTable';
import { SearchField } from '../components/SearchField';
import { StateMessage } from '../components/StateMessage';
import { formatQueueCount } from '../helpers/formats';
import { useListState } from '../hooks/useListState';
import { useOrders } from '../hooks/useOrders';
import { useQueueCounts } from '../hooks/useQueueCounts';
import type { OrderFilter } from '../services/order.service';

const FILTER_OPTIONS: { value: OrderFilter; label: string }[] = [
  { value: 'all', label: 'Any status' },
  ...ORDER_STATUSES.map(status => ({
    value: status,
    label: STAFF_STATUS_LABELS[status],
  })),
  { value: 'refund_failed', label: PAYMENT_STATUS_LABELS.refund_failed },
];

export function OrdersPage(): ReactElement {
  const listState = useListState();
  const { searchText, setSearchText, setFilter, paging } = listState;
  const filter =
    FILTER_OPTIONS.find(option => option.value === listState.filter)?.value ??
    'all';
  const result = useOrders(filter, 'newestFirst', listState);
  const failedRefundCount = useQueueCounts()?.failedRefunds ?? 0;

  return (
    <PageFrame
      title="All orders"
      subtitle="Newest first"
      actions={
        <>
          <Box w={280}>
            <SearchField
              label="Search orders"
              placeholder="Name, email or order"
              searchText={searchText}
              onSearch={setSearchText}
            />
          </Box>
          <NativeSelect
            aria-label="Status"
            size="md"
            data={FILTER_OPTIONS}
            value={filter}
            onChange={event => setFilter(event.currentTarget.value)}
          />
        </>
      }
    >
      <PageBody>
        {failedRefundCount > 0 && filter !== 'refund_failed' && (
          <Alert role="status" color="yellow">
            <Group justify="space-between">
              <Text>
                {formatQueueCount(failedRefundCount)}{' '}
                {failedRefundCount === 1 ? 'refund has' : 'refunds have'}{' '}
                failed, so money is still owed.
              </Text>
              <Button
                variant="default"
                onClick={() => setFilter('refund_failed')}
              >
                Show failed refunds
              </Button>
            </Group>
          </Alert>
        )}
        <Card>
          <PagedContent
            result={result}
            paging={paging}
            subject="the orders"
            searchText={searchText}
            emptyState={
              <StateMessage
                iconPath={mdiPackageVariantClosed}
                title="No orders here"
                description={
                  filter === 'all'
                    ? 'Orders appear here as patients place them.'
                    : 'No order has this status at the moment.'
                }
              />
            }
          >
            {orders => <OrderTable orders={orders} />}
          </PagedContent>
        </Card>
      </PageBody>
    </PageFrame>
  );
}
