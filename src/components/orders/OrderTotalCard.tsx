import { formatPrice, type OrderItem } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Row } from '../Row';
import { TextColumn } from '../TextColumn';
import { TotalRow } from './TotalRow';

export function OrderTotalCard({ items }: { items: OrderItem[] }): ReactNode {
  return (
    <Card>
      {items.map(({ sku, name, qty, pricePence }) => (
        <Row key={sku} canWrap align="flex-start" justify="flex-end">
          <TextColumn minWidth={100}>
            <AppText>{qty === 1 ? name : `${name} × ${qty}`}</AppText>
          </TextColumn>
          <AppText>{formatPrice(qty * pricePence)}</AppText>
        </Row>
      ))}
      <Row>
        <AppText isFlexible>Tracked delivery</AppText>
        <AppText>Free</AppText>
      </Row>
      <Divider isDashed color="neutralSurface" />
      <TotalRow items={items} />
    </Card>
  );
}
