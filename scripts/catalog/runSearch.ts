import {
  findCatalogFoodByBarcode,
  getFoodShardId,
  normalizeBarcode,
  type Food,
} from '@sorrel/domain';

import { createAddFoodSearch, readShardLines } from './builtCatalog';

function lookUpBarcode(barcode: string): Food[] {
  const food = findCatalogFoodByBarcode(
    readShardLines(getFoodShardId(barcode)),
    barcode,
  );
  return food === null ? [] : [food];
}

const queries = process.argv.slice(2);
if (queries.length === 0) {
  console.error('Usage: npm run foods:search -- QUERY...');
  process.exit(2);
}

const searchFoods = createAddFoodSearch();
for (const query of queries) {
  const barcode = normalizeBarcode(query);
  const foods = barcode === null ? searchFoods(query) : lookUpBarcode(barcode);
  console.log(JSON.stringify({ query, foods }));
}
