import { calculateTotalPence, CallableError } from '@sorrel/domain';
import type {
  BasketItem,
  Order,
  OrderItem,
  OrderKind,
  Product,
  ProductKind,
} from '@sorrel/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getProducts } from '../products/productCollection';

export type OrderPricing = Pick<Order, 'items' | 'totalPence' | 'supplyDays'>;

const PRODUCT_KINDS_BY_ORDER_KIND: Record<OrderKind, ProductKind> = {
  treatment: 'treatment',
  supplements: 'supplement',
};

/** Prices basket from the stored products. Throws if one cannot be ordered. */
export async function priceItems(
  firestore: Firestore,
  transaction: Transaction,
  orderKind: OrderKind,
  basket: BasketItem[],
): Promise<OrderPricing> {
  const snapshots = await transaction.getAll(
    ...basket.map(({ sku }) => getProducts(firestore).doc(sku)),
  );
  const products = snapshots.map(snapshot => snapshot.data());
  const items = basket.map(({ sku, qty }, index): OrderItem => {
    const { name, pricePence, inStock } = requireProduct(
      products[index],
      sku,
      orderKind,
    );
    if (!inStock) {
      throw new CallableError('out_of_stock', `product ${sku} is out of stock`);
    }
    return { sku, name, qty, pricePence };
  });
  return {
    items,
    totalPence: calculateTotalPence(items),
    supplyDays: products[0]?.supplyDays ?? null,
  };
}

export function requireProduct(
  product: Product | undefined,
  sku: string,
  orderKind: OrderKind,
): Product {
  const productKind = PRODUCT_KINDS_BY_ORDER_KIND[orderKind];
  if (product?.kind !== productKind) {
    throw new CallableError(
      'product_unavailable',
      `no ${productKind} product has sku ${sku}`,
    );
  }
  return product;
}
