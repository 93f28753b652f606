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
import {
  formatPrice,
  ORDER_KIND_LABELS,
  ORDER_STATUS_LABELS,
  ORDER_STATUSES,
  PAYMENT_STATUS_LABELS,
  type Order,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { PageBody, PageFrame } from '../components/layout/PageFrame';
import { DataTable, type Column } from '../components/list/DataTable';
import { PagedContent } from '../components/list/PagedContent';
import { OrderStatusBadge } from '../components/orders/OrderStatusBadge';
import { SearchField } from '../components/SearchField';
import { StateMessage } from '../components/StateMessage';
import {
  formatQueueCount,
  formatTimestamp,
  getPatientName,
} from '../helpers/formats';
import { useListState } from '../hooks/useListState';
import { useOrders } from '../hooks/useOrders';
import { useQueueCounts } from '../hooks/useQueueCounts';
import type { OrderFilter } from '../services/order.service';

const FILTER_OPTIONS: { value: OrderFilter; label: string }[] = [
  { value: 'all', label: 'Any status' },
  ...ORDER_STATUSES.map(status => ({
    value: status,
    label: ORDER_STATUS_LABELS[status],
  })),
  { value: 'refund_failed', label: PAYMENT_STATUS_LABELS.refund_failed },
];

const COLUMNS: Column<Order>[] = [
  { header: 'Order', width: '12%', renderCell: order => order.reference },
  { header: 'Patient', renderCell: getPatientName },
  {
    header: 'Kind',
    width: '14%',
    renderCell: order => ORDER_KIND_LABELS[order.kind],
  },
  {
    header: 'Placed',
    width: '16%',
    renderCell: order => formatTimestamp(order.createdAt),
  },
  {
    header: 'Status',
    width: 160,
    renderCell: order => <OrderStatusBadge status={order.status} />,
  },
  {
    header: 'Payment',
    width: '13%',
    renderCell: ({ paymentStatus }) => (
      <Text
        inherit
        c={
          paymentStatus === 'refund_failed'
            ? 'var(--mantine-color-error)'
            : undefined
        }
      >
        {PAYMENT_STATUS_LABELS[paymentStatus]}
      </Text>
    ),
  },
  {
    header: 'Total',
    width: 90,
    align: 'right',
    renderCell: order => formatPrice(order.totalPence),
  },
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
            {orders => (
              <DataTable
                label="Orders"
                columns={COLUMNS}
                rows={orders}
                getRowId={order => order.id}
                basePath="/orders"
              />
            )}
          </PagedContent>
        </Card>
      </PageBody>
    </PageFrame>
  );
}
