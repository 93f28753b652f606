import {
  formatDateWithYear,
  formatPrice,
  getLocalDate,
  ORDER_KIND_LABELS,
  type Order,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CARD_GAP } from '../../constants/layout';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { getOrderPresentation } from './orderPresentation';

interface OrderRowProps {
  order: Order;
  onPress: () => void;
}

export function OrderRow({ order, onPress }: OrderRowProps): ReactNode {
  const { headline, icon, tone } = getOrderPresentation(order);
  return (
    <Touchable feedback="fade" onPress={onPress}>
      <Row style={styles.row}>
        <IconDisc icon={icon} tone={tone} />
        <Column isFlexible>
          <Row canWrap justify="space-between" style={styles.line}>
            <AppText variant="label">
              {formatDateWithYear(getLocalDate(order.createdAt))}
            </AppText>
            <AppText variant="label">{formatPrice(order.totalPence)}</AppText>
          </Row>
          <AppText variant="caption" color="textMuted">
            {ORDER_KIND_LABELS[order.kind]} · {headline}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="textMuted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: CARD_GAP },
  line: { rowGap: 0 },
});
