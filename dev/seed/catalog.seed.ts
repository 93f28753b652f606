import { loadFoodShards } from '../../scripts/catalog/loadFoodShards';
import type { SeedContext } from './seedContext';

export async function seedCatalog({ firestore }: SeedContext): Promise<void> {
  await loadFoodShards(firestore);
}
