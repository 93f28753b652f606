import { useNavigation } from '@react-navigation/native';
import {
  calculateTotalPence,
  countItemUnits,
  formatCount,
  formatPrice,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useBasket } from '../../hooks/shop/useBasket';
import { Button } from '../Button';

export function ViewBasketButton(): ReactNode {
  const navigation = useNavigation();
  const { pricedItems } = useBasket();
  return (
    <Button
      icon="basket-outline"
      label={`Basket · ${formatCount(countItemUnits(pricedItems), 'item')} · ${formatPrice(calculateTotalPence(pricedItems))}`}
      onPress={() => navigation.navigate('Basket')}
    />
  );
}
