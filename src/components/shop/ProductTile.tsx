import { formatPrice, MAX_ITEM_QUANTITY, type Product } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { ProductImage } from './ProductImage';

interface ProductTileProps {
  product: Product;
  basketQuantity: number;
  onOpen: () => void;
  onAdd: () => void;
}

function getBadgeLabel(
  inStock: boolean,
  basketQuantity: number,
): string | null {
  if (!inStock) {
    return 'Out of stock';
  }
  if (basketQuantity >= MAX_ITEM_QUANTITY) {
    return `${basketQuantity} in basket (max)`;
  }
  return basketQuantity > 0 ? `${basketQuantity} in basket` : null;
}

export function ProductTile({
  product,
  basketQuantity,
  onOpen,
  onAdd,
}: ProductTileProps): ReactNode {
  const { name, imageId, inStock, pricePence } = product;
  const badgeLabel = getBadgeLabel(inStock, basketQuantity);
  return (
    <Card style={styles.tile}>
      <Touchable
        feedback="fade"
        aria-label={
          badgeLabel === null ? name : `${name}, ${badgeLabel.toLowerCase()}`
        }
        onPress={onOpen}
        style={styles.link}
      >
        <ProductImage imageId={imageId} isDimmed={!inStock} />
        <AppText variant="label" style={styles.name}>
          {name}
        </AppText>
        {badgeLabel !== null && (
          <Row style={styles.badge}>
            <Pill tone={inStock ? 'primary' : 'neutral'} label={badgeLabel} />
          </Row>
        )}
      </Touchable>
      <Row canWrap justify="space-between" style={styles.priceRow}>
        <AppText variant="subheading" color={inStock ? 'text' : 'textMuted'}>
          {formatPrice(pricePence)}
        </AppText>
        {inStock && (
          <IconButton
            variant="tonal"
            icon="plus"
            accessibilityLabel={`Add ${name} to basket`}
            isDisabled={basketQuantity >= MAX_ITEM_QUANTITY}
            onPress={onAdd}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 4, padding: SPACING.xs },
  link: { flexGrow: 1, gap: SPACING.sm },
  name: { paddingHorizontal: SPACING.xs },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.xs,
    right: SPACING.xs,
  },
  priceRow: {
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: SPACING.xs,
    marginRight: 2,
    marginBottom: 2,
  },
});
