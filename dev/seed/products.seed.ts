import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getProducts } from '../../functions/src/products/productCollection';
import { FakeMediaStore } from '../functions/FakeMediaStore';
import { SUPPLEMENTS, TREATMENT_PRODUCT } from './pharmacy/products';
import type { SeedContext } from './seedContext';

export async function seedProducts({ firestore }: SeedContext): Promise<void> {
  const mediaStore = new FakeMediaStore();
  for (const product of [TREATMENT_PRODUCT, ...Object.values(SUPPLEMENTS)]) {
    if (product.imageId !== null) {
      await mediaStore.saveFile(product.imageId, {
        contentType: 'image/png',
        bytes: await readFile(
          join(__dirname, 'productImages', `${product.sku}.png`),
        ),
      });
    }
    await getProducts(firestore).doc(product.sku).set(product);
  }
}
