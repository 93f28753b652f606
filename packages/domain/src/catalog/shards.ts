export const FOOD_SHARDS_COLLECTION = 'foodShards';

const BARCODE_SHARD_COUNT = 100;
const NO_BARCODE_SHARD_ID = 'none';

export const FOOD_SHARD_IDS: readonly string[] = [
  NO_BARCODE_SHARD_ID,
  ...Array.from({ length: BARCODE_SHARD_COUNT }, (_, index) =>
    String(index).padStart(2, '0'),
  ),
];

/**
 * The two digits before the check digit, which are evenly distributed.
 * `barcode` is normalized, or empty for a food that has none.
 */
export function getFoodShardId(barcode: string): string {
  return barcode === '' ? NO_BARCODE_SHARD_ID : barcode.slice(-3, -1);
}
