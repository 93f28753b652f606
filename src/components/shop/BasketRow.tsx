import { formatPrice, type PricedItem } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CARD_GAP, MIN_TOUCH_SIZE } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { TextLink } from '../TextLink';
import { ItemQuantityControl } from './ItemQuantityControl';
import { ProductImage } from './ProductImage';

interface BasketRowProps {
  item: PricedItem;
  onChangeQuantity: (qty: number) => void;
}

export function BasketRow({
  item,
  onChangeQuantity,
}: BasketRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const { name, pricePence, previousPricePence, isAvailable } = item;
  return (
    <Row align="flex-start" style={styles.row}>
      {!hasLargeText && (
        <ProductImage
          imageId={item.imageId}
          isDimmed={!isAvailable}
          style={styles.image}
        />
      )}
      <Column isFlexible gap="xs">
        <Column>
          <AppText variant="label">{name}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatPrice(pricePence)} each
          </AppText>
          {isAvailable && previousPricePence !== null && (
            <AppText
              variant="caption"
              weight="semibold"
              color="onWarningSurface"
            >
              Price changed from {formatPrice(previousPricePence)}
            </AppText>
          )}
        </Column>
        {isAvailable ? (
          <Row canWrap justify="space-between">
            <ItemQuantityControl item={item} onChange={onChangeQuantity} />
            <AppText weight="bold">
              {formatPrice(item.qty * pricePence)}
            </AppText>
          </Row>
        ) : (
          <Row canWrap justify="space-between" style={styles.unavailable}>
            <Pill tone="danger" label="Out of stock" />
            <TextLink
              label="Remove"
              accessibilityLabel={`Remove ${name}`}
              onPress={() => onChangeQuantity(0)}
            />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: CARD_GAP, paddingVertical: 14 },
  image: { width: 68 },
  unavailable: { minHeight: MIN_TOUCH_SIZE },
});
