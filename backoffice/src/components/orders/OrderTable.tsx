import { Text } from '@mantine/core';
import {
  formatPrice,
  ORDER_KIND_LABELS,
  PAYMENT_STATUS_LABELS,
  type Order,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { formatTimestamp, getPatientName } from '../../helpers/formats';
import { DataTable, type Column } from '../list/DataTable';
import { OrderStatusBadge } from './OrderStatusBadge';

const COLUMNS: Column<Order>[] = [
  { header: 'Order', width: '16%', renderCell: order => order.reference },
  {
    header: 'Patient',
    renderCell: order => (
      <>
        {getPatientName(order)}
        <Text fz="xs" c="dimmed">
          {ORDER_KIND_LABELS[order.kind]}
        </Text>
      </>
    ),
  },
  {
    header: 'Placed',
    width: '19%',
    renderCell: order => formatTimestamp(order.createdAt),
  },
  {
    header: 'Status',
    width: 160,
    renderCell: order => <OrderStatusBadge status={order.status} />,
  },
  {
    header: 'Payment',
    width: 150,
    align: 'right',
    renderCell: ({ totalPence, paymentStatus }) => (
      <>
        {formatPrice(totalPence)}
        <Text
          fz="xs"
          c={
            paymentStatus === 'refund_failed'
              ? 'var(--mantine-color-error)'
              : 'dimmed'
          }
        >
          {PAYMENT_STATUS_LABELS[paymentStatus]}
        </Text>
      </>
    ),
  },
];

export function OrderTable({ orders }: { orders: Order[] }): ReactElement {
  return (
    <DataTable
      label="Orders"
      columns={COLUMNS}
      rows={orders}
      getRowId={order => order.id}
      basePath="/orders"
    />
  );
}
