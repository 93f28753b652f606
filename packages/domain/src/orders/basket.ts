import * as v from 'valibot';
import type { Product } from '../products';
import { orderSchema } from './order';
import type { OrderItem } from './order';

export const basketSchema = v.object({
  /** Every checkout of this basket uses this id, so a retry cannot order twice. */
  orderId: v.string(),
  /** Each pricePence is the price at which the item was added. */
  items: orderSchema.entries.items,
});
export type Basket = v.InferOutput<typeof basketSchema>;

/** An item at its product's current name and price. */
export interface PricedItem extends OrderItem {
  imageId: string | null;
  /** null unless the price changed after the item was added. */
  previousPricePence: number | null;
  isAvailable: boolean;
}

export function createOrderItem(
  { sku, name, pricePence }: Product,
  qty: number,
): OrderItem {
  return { sku, name, qty, pricePence };
}

/** Adds newItem, or sets the qty of its sku. A qty of 0 removes the item. */
export function setBasketItem(
  items: OrderItem[],
  newItem: OrderItem,
): OrderItem[] {
  const { sku, name, qty, pricePence } = newItem;
  const updatedItems = items.some(item => item.sku === sku)
    ? items.map(item => (item.sku === sku ? { ...item, qty } : item))
    : [...items, { sku, name, qty, pricePence }];
  return updatedItems.filter(item => item.qty > 0);
}

export function subtractItems(
  items: OrderItem[],
  paidItems: OrderItem[],
): OrderItem[] {
  return items
    .map(item => ({
      ...item,
      qty: item.qty - getItemQuantity(paidItems, item.sku),
    }))
    .filter(item => item.qty > 0);
}

export function getItemQuantity(
  items: Pick<OrderItem, 'sku' | 'qty'>[],
  sku: string,
): number {
  return items.find(item => item.sku === sku)?.qty ?? 0;
}

export function countItemUnits(items: OrderItem[]): number {
  return items.reduce((unitCount, item) => unitCount + item.qty, 0);
}

/** While products is null (not loaded), each item keeps its stored price. */
export function applyCurrentPrices(
  items: OrderItem[],
  products: Product[] | null,
): PricedItem[] {
  return items.map(item => {
    const product = products?.find(({ sku }) => sku === item.sku);
    if (product === undefined) {
      return {
        ...item,
        imageId: null,
        previousPricePence: null,
        isAvailable: products === null,
      };
    }
    return {
      ...createOrderItem(product, item.qty),
      imageId: product.imageId,
      previousPricePence:
        product.pricePence === item.pricePence ? null : item.pricePence,
      isAvailable: product.inStock,
    };
  });
}
