import { useNavigation } from '@react-navigation/native';
import { createOrderItem, getItemQuantity, type Product } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBasket } from '../../hooks/shop/useBasket';
import { Button } from '../Button';
import { Row } from '../Row';
import { ItemQuantityControl } from './ItemQuantityControl';

/** The product page's bottom bar. */
export function ProductActions({ product }: { product: Product }): ReactNode {
  const navigation = useNavigation();
  const { items, saveItem } = useBasket();
  const item = createOrderItem(product, getItemQuantity(items, product.sku));
  if (!product.inStock || item.qty === 0) {
    return (
      <Button
        icon="basket-plus-outline"
        label={product.inStock ? 'Add to basket' : 'Out of stock'}
        isDisabled={!product.inStock}
        onPress={() => saveItem({ ...item, qty: 1 })}
      />
    );
  }
  return (
    <Row canWrap>
      <ItemQuantityControl
        item={item}
        onChange={qty => saveItem({ ...item, qty })}
      />
      <Button
        label="View basket"
        onPress={() => navigation.navigate('Basket')}
        style={styles.basketButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ basketButton: { flexGrow: 1 } });
