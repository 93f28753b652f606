import { Badge, Table, Text, type MantineColor } from '@mantine/core';
import {
  calculateTotalPence,
  formatPrice,
  PAYMENT_STATUS_LABELS,
  type Order,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { SectionCard } from '../SectionCard';

const PAYMENT_STATUS_COLORS: Partial<
  Record<Order['paymentStatus'], MantineColor>
> = { paid: 'green', refund_failed: 'red' };

export function OrderItemsCard({ order }: { order: Order }): ReactElement {
  const paymentBadge = (
    <Badge color={PAYMENT_STATUS_COLORS[order.paymentStatus] ?? 'gray'}>
      {PAYMENT_STATUS_LABELS[order.paymentStatus]}
    </Badge>
  );
  return (
    <SectionCard title="Items" action={paymentBadge}>
      <Table horizontalSpacing={0} fz="md">
        <Table.Tbody>
          {order.items.map(item => (
            <Table.Tr key={item.sku}>
              <Table.Td w={44} fw={700}>
                {item.qty} ×
              </Table.Td>
              <Table.Td>
                {item.name}
                <Text fz="xs" c="dimmed">
                  {item.sku}
                </Text>
              </Table.Td>
              <Table.Td ta="right">
                {formatPrice(calculateTotalPence([item]))}
              </Table.Td>
            </Table.Tr>
          ))}
          <Table.Tr fw={700}>
            <Table.Td colSpan={2} pb={0}>
              Total
            </Table.Td>
            <Table.Td ta="right" pb={0}>
              {formatPrice(order.totalPence)}
            </Table.Td>
          </Table.Tr>
        </Table.Tbody>
      </Table>
    </SectionCard>
  );
}
