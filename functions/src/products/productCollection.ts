import { productSchema } from '@sorrel/domain';
import type { Product } from '@sorrel/domain';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { getTypedCollection } from '../core/collections';

export function getProducts(
  firestore: Firestore,
): CollectionReference<Product> {
  return getTypedCollection(firestore, 'products', productSchema);
}
