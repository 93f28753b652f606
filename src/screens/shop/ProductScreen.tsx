import { formatPrice } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { IconNote } from '../../components/orders/IconNote';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { ProductActions } from '../../components/shop/ProductActions';
import { ProductImage } from '../../components/shop/ProductImage';
import { RADII } from '../../constants/layout';
import { useSupplements } from '../../hooks/shop/useSupplements';
import type { RootScreenProps } from '../../navigation/routes';

export function ProductScreen({
  navigation,
  route,
}: RootScreenProps<'Product'>): ReactNode {
  const product = useSupplements().data?.find(
    ({ sku }) => sku === route.params.sku,
  );
  const header = <ScreenHeader title="Supplements" />;
  if (product === undefined) {
    return (
      <ScrollScreen header={header}>
        <Card>
          <EmptyState
            illustration="search"
            title="No longer available"
            message="This product has left our range."
            action={{ label: 'Back to the shop', onPress: navigation.goBack }}
          />
        </Card>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header} footer={<ProductActions product={product} />}>
      <ProductImage imageId={product.imageId} style={styles.image} />
      <Column gap="xs">
        <AppText role="heading" variant="heading">
          {product.name}
        </AppText>
        <Row canWrap justify="space-between">
          <AppText variant="heading" color="primary">
            {formatPrice(product.pricePence)}
          </AppText>
          {product.inStock ? (
            <Pill icon="check" label="In stock" />
          ) : (
            <Pill tone="neutral" label="Out of stock" />
          )}
        </Row>
      </Column>
      <AppText>{product.description}</AppText>
      <Card>
        <IconNote
          icon="truck-outline"
          text="Free tracked delivery to UK addresses."
        />
        <IconNote
          icon="information-outline"
          text="Supplements don't replace a varied diet. Ask the pharmacy team if you're unsure whether one suits you."
        />
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1.15, borderRadius: RADII.largeCard },
});
