import {
  appendServerFoods,
  buildFoodIndex,
  buildOwnFoodIndex,
  decodeCatalogLine,
  FOOD_SHARD_IDS,
  isServerSearchText,
  parseFoodQuery,
  searchCatalog,
  searchLocalFoods,
  type Food,
  type FoodIndex,
} from '@sorrel/domain';
import { readFileSync } from 'node:fs';
import * as v from 'valibot';

import { decompressShard } from '../../functions/src/foods/shardCompression';
import { BUNDLED_CATALOG_PATH, getShardPath } from './paths';

const bundledCatalogSchema = v.object({
  lines: v.array(v.string()),
  termFrequencies: v.array(
    v.object({ term: v.string(), frequency: v.number() }),
  ),
});

function readBundledCatalog(): v.InferOutput<typeof bundledCatalogSchema> {
  return v.parse(
    bundledCatalogSchema,
    JSON.parse(readFileSync(BUNDLED_CATALOG_PATH, 'utf8')),
  );
}

function buildPhoneIndex(): FoodIndex {
  const { lines, termFrequencies } = readBundledCatalog();
  const index = buildFoodIndex(lines.map(decodeCatalogLine));
  termFrequencies.forEach(({ term, frequency }) =>
    index.setFrequency(term, frequency),
  );
  return index;
}

export function readBundledLines(): string[] {
  return readBundledCatalog().lines;
}

export function readShardLines(shardId: string): string[] {
  return decompressShard(readFileSync(getShardPath(shardId)));
}

/** Creates a search that lists foods as Add food does for a new patient who is online. */
export function createAddFoodSearch(): (query: string) => Food[] {
  const phoneIndex = buildPhoneIndex();
  const serverIndex = buildFoodIndex(
    FOOD_SHARD_IDS.flatMap(readShardLines).map(decodeCatalogLine),
  );
  const ownIndex = buildOwnFoodIndex([]);
  return query => {
    const { searchText } = parseFoodQuery(query);
    const localGroups = searchLocalFoods(phoneIndex, ownIndex, searchText);
    const serverFoods = isServerSearchText(searchText)
      ? searchCatalog(serverIndex, searchText)
      : [];
    return appendServerFoods(localGroups, serverFoods).flatMap(
      group => group.foods,
    );
  };
}
