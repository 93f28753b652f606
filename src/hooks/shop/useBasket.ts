import {
  applyCurrentPrices,
  MAX_BASKET_ITEM_COUNT,
  setBasketItem,
  type Basket,
  type OrderItem,
  type PricedItem,
} from '@sorrel/domain';
import { useStore } from 'zustand';
import { useOrderStores } from '../../context/OrdersContext';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { useStorageWrite } from '../useStorageWrite';
import { useSupplements } from './useSupplements';

interface BasketState extends Basket {
  pricedItems: PricedItem[];
  /** Sets the quantity of item.sku. A qty of 0 removes it. */
  saveItem: (item: OrderItem) => Promise<boolean>;
}

export function useBasket(): BasketState {
  const { haptics } = useServices();
  const { basketStore } = useOrderStores();
  const basket = useStore(basketStore.store);
  const { data: products = null } = useSupplements();
  const runStorageWrite = useStorageWrite();
  const showToast = useShowToast();

  async function saveItem(item: OrderItem): Promise<boolean> {
    if (setBasketItem(basket.items, item).length > MAX_BASKET_ITEM_COUNT) {
      showToast({
        isError: true,
        message: `Your basket holds up to ${MAX_BASKET_ITEM_COUNT} different products.`,
      });
      return false;
    }
    haptics.playEffect('selection');
    return runStorageWrite(() => basketStore.saveItem(item));
  }

  return {
    ...basket,
    pricedItems: applyCurrentPrices(basket.items, products),
    saveItem,
  };
}
