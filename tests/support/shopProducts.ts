import type { Product } from '@sorrel/domain';
import { randomUUID } from 'node:crypto';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { getProducts } from '../../functions/src/products/productCollection';
import { saveTestProduct } from './testOrders';

const createdSkus = new Set<string>();

/** Saves a product that deleteShopProducts removes, since every patient's shop lists it. */
export async function saveShopProduct(
  overrides: Partial<Product>,
): Promise<Product> {
  // The prefix sorts before other tests' skus, so the shop's query limit includes it.
  const product = await saveTestProduct({
    sku: `APP-${randomUUID().toUpperCase()}`,
    ...overrides,
  });
  createdSkus.add(product.sku);
  return product;
}

export async function deleteShopProducts(): Promise<void> {
  const products = getProducts(getEmulatorAdmin().firestore);
  await Promise.all([...createdSkus].map(sku => products.doc(sku).delete()));
  createdSkus.clear();
}
