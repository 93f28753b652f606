import {
  findCatalogFoodByBarcode,
  getFoodShardId,
  lookupBarcodeCallable,
  searchCatalog,
  searchFoodsCallable,
} from '@sorrel/domain';

import { definePatientEndpoint } from '../core/endpoint';
import type { FunctionModule } from '../core/functionModule';
import { getCatalogIndex } from './catalogIndex';
import { fetchShardLines } from './foodShards';

const searchFoods = definePatientEndpoint(
  searchFoodsCallable,
  async ({ firestore }, { query }) => ({
    foods: searchCatalog(await getCatalogIndex(firestore), query),
  }),
);

const lookupBarcode = definePatientEndpoint(
  lookupBarcodeCallable,
  async ({ firestore }, { barcode }) => {
    const lines = await fetchShardLines(firestore, getFoodShardId(barcode));
    return { food: findCatalogFoodByBarcode(lines, barcode) };
  },
);

export const foodsModule: FunctionModule = {
  endpoints: [searchFoods, lookupBarcode],
  // A cold instance reads and indexes the whole catalog before it can answer.
  endpointOptions: { [searchFoods.name]: { memory: '1GiB', minInstances: 1 } },
};
