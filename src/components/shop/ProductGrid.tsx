import { useNavigation } from '@react-navigation/native';
import { createOrderItem, getItemQuantity, type Product } from '@sorrel/domain';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, RADII, SPACING } from '../../constants/layout';
import { useBasket } from '../../hooks/shop/useBasket';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { OfflineBanner } from '../OfflineBanner';
import { Row } from '../Row';
import { Skeleton } from '../Skeleton';
import { ProductTile } from './ProductTile';

const SKELETON_TILE_COUNT = 4;

/** Shows skeleton tiles while products is null. */
export function ProductGrid({
  products,
}: {
  products: Product[] | null;
}): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { items, saveItem } = useBasket();
  const columnCount = useHasLargeText() ? 1 : 2;

  function renderProduct({ item: product }: { item: Product }): ReactElement {
    const basketQuantity = getItemQuantity(items, product.sku);
    return (
      <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
        <ProductTile
          product={product}
          basketQuantity={basketQuantity}
          onOpen={() => navigation.navigate('Product', { sku: product.sku })}
          onAdd={() => saveItem(createOrderItem(product, basketQuantity + 1))}
        />
      </View>
    );
  }

  return (
    <FlatList
      // FlatList cannot change numColumns without remounting.
      key={columnCount}
      data={products}
      numColumns={columnCount}
      keyExtractor={product => product.sku}
      renderItem={renderProduct}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: SPACING.sm + insets.bottom },
      ]}
      ListHeaderComponent={
        <View style={styles.header}>
          {!isOnline && (
            <OfflineBanner message="Prices and stock may have changed." />
          )}
          <Card variant="brand">
            <Row>
              <Column isFlexible>
                <AppText variant="subheading" color="onBrand">
                  Our partner range
                </AppText>
                <AppText variant="caption" color="onBrandMuted">
                  Free tracked delivery, and a pharmacist checks every order.
                </AppText>
              </Column>
              <Icon name="truck-fast-outline" size={36} color="onBrandMuted" />
            </Row>
          </Card>
        </View>
      }
      ListEmptyComponent={
        products === null ? (
          <GridSkeleton />
        ) : (
          <Card style={styles.emptyCard}>
            <EmptyState
              illustration="basket"
              title="Nothing on the shelves yet"
              message="Please check back soon."
              action={{
                label: 'Back to Orders',
                onPress: navigation.goBack,
              }}
            />
          </Card>
        )
      }
    />
  );
}

function GridSkeleton(): ReactNode {
  return (
    <View
      accessible
      aria-busy
      role="progressbar"
      aria-label="Loading supplements"
      style={styles.skeleton}
    >
      {Array.from({ length: SKELETON_TILE_COUNT }, (_value, index) => (
        <View key={index} style={[styles.cell, styles.halfWidth]}>
          <Skeleton height={250} borderRadius={RADII.card} />
        </View>
      ))}
    </View>
  );
}

const CELL_PADDING = CARD_GAP / 2;

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md - CELL_PADDING },
  header: { gap: CARD_GAP, padding: CELL_PADDING, paddingTop: 2 },
  emptyCard: { margin: CELL_PADDING },
  cell: { padding: CELL_PADDING },
  halfWidth: { width: '50%' },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
});
