import { productSchema, type Product } from '@sorrel/domain';
import {
  collection,
  getDocsFromServer,
  limit,
  query,
  where,
  type Firestore,
} from 'firebase/firestore';
import * as v from 'valibot';

const MAX_SUPPLEMENT_COUNT = 200;

/** Returns the partner range by name, with products that are in stock first. */
export async function fetchSupplements(
  firestore: Firestore,
): Promise<Product[]> {
  const { docs } = await getDocsFromServer(
    query(
      collection(firestore, 'products'),
      where('kind', '==', 'supplement'),
      limit(MAX_SUPPLEMENT_COUNT),
    ),
  );
  return docs
    .map(document => v.parse(productSchema, document.data()))
    .sort(
      (first, second) =>
        Number(second.inStock) - Number(first.inStock) ||
        first.name.localeCompare(second.name),
    );
}
