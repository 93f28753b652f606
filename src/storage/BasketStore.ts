import {
  setBasketItem,
  subtractItems,
  type Basket,
  type Order,
  type OrderItem,
} from '@sorrel/domain';
import { v4 as generateUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { ValueStore } from './valueStore';

/** The supplement basket. A change that cannot be stored is undone and rejects. */
export class BasketStore {
  readonly store = createStore<Basket>(() => ({
    orderId: generateUuid(),
    items: [],
  }));

  constructor(private readonly storage: ValueStore<Basket>) {}

  async restoreBasket(): Promise<void> {
    const basket = await this.storage.readValue();
    if (basket !== null) {
      this.store.setState(basket);
    }
  }

  saveItem(item: OrderItem): Promise<void> {
    const { orderId, items } = this.store.getState();
    return this.saveBasket({ orderId, items: setBasketItem(items, item) });
  }

  /** Detaches the basket from its paid or cancelled order, and removes what was paid for. */
  detachOrder(order: Order): Promise<void> {
    const { items } = this.store.getState();
    const paidItems = order.paidAt === null ? [] : order.items;
    const basket = {
      orderId: generateUuid(),
      items: subtractItems(items, paidItems),
    };
    // Not undone on failure: the next launch detaches the stored basket again.
    this.store.setState(basket);
    return this.storage.writeValue(basket);
  }

  private async saveBasket(basket: Basket): Promise<void> {
    const previousBasket = this.store.getState();
    this.store.setState(basket);
    try {
      await this.storage.writeValue(basket);
    } catch (error) {
      this.store.setState(previousBasket);
      throw error;
    }
  }
}
