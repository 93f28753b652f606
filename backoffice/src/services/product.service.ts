import { productSchema, type Product } from '@sorrel/domain';
import { collection, doc, type Firestore } from 'firebase/firestore';
import { observePage, type Cursor, type Page } from './paging';
import { observeDocument, type Subscribe } from './subscription';

export function observeProduct(
  firestore: Firestore,
  sku: string,
): Subscribe<Product | null> {
  return observeDocument(doc(firestore, 'products', sku), productSchema);
}

export function observeProducts(
  firestore: Firestore,
  cursor: Cursor | null,
): Subscribe<Page<Product>> {
  return observePage(collection(firestore, 'products'), {
    schema: productSchema,
    sort: { field: 'name', direction: 'asc' },
    cursor,
  });
}
