import {
  calculateTotalPence,
  formatPrice,
  type OrderItem,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { Row } from '../Row';

export function TotalRow({ items }: { items: OrderItem[] }): ReactNode {
  return (
    <Row accessible>
      <AppText isFlexible variant="subheading">
        Total
      </AppText>
      <AppText variant="subheading">
        {formatPrice(calculateTotalPence(items))}
      </AppText>
    </Row>
  );
}
