import {
  createVersionSchema,
  foodEntrySchema,
  foodSchema,
  type Food,
  type RecordType,
  type RecordVersion,
} from '@sorrel/domain';
import * as v from 'valibot';

/** How the confirmed versions of one partition are stored. */
interface PartitionFormat<T extends RecordType> {
  schema: v.GenericSchema<unknown, RecordVersion<T>[]>;
  encodeVersions(versions: RecordVersion<T>[]): unknown;
}

// A month repeats the same foods. Each snapshot is stored once, so that launch
// parses and validates it once.
const storedMonthSchema = v.object({
  foods: v.array(foodSchema),
  versions: v.array(
    v.object({
      id: v.string(),
      partition: v.string(),
      updatedAt: v.number(),
      /** foodSnapshot is an index into foods. */
      record: v.nullable(
        v.object({ ...foodEntrySchema.entries, foodSnapshot: v.number() }),
      ),
    }),
  ),
});
type StoredMonth = v.InferOutput<typeof storedMonthSchema>;

function encodeMonth(versions: RecordVersion<'foodEntries'>[]): StoredMonth {
  const foods: Food[] = [];
  const indexesByJson = new Map<string, number>();

  function getFoodIndex(food: Food): number {
    const json = JSON.stringify(food);
    const index = indexesByJson.get(json) ?? foods.length;
    indexesByJson.set(json, index);
    foods[index] = food;
    return index;
  }

  const storedVersions = versions.map(({ record, ...metadata }) => ({
    ...metadata,
    record: record && {
      ...record,
      foodSnapshot: getFoodIndex(record.foodSnapshot),
    },
  }));
  return { foods, versions: storedVersions };
}

/** Returns null when an index is not in foods. */
function decodeMonth({
  foods,
  versions,
}: StoredMonth): RecordVersion<'foodEntries'>[] | null {
  const decodedVersions: RecordVersion<'foodEntries'>[] = [];
  for (const { id, partition, updatedAt, record } of versions) {
    if (record === null) {
      decodedVersions.push({ id, partition, updatedAt, record });
      continue;
    }
    const foodSnapshot = foods[record.foodSnapshot];
    if (foodSnapshot === undefined) {
      return null;
    }
    decodedVersions.push({
      id,
      partition,
      updatedAt,
      record: { ...record, foodSnapshot },
    });
  }
  return decodedVersions;
}

const COMPACT_FORMATS: { [T in RecordType]?: PartitionFormat<T> } = {
  foodEntries: {
    schema: v.nonNullable(v.pipe(storedMonthSchema, v.transform(decodeMonth))),
    encodeVersions: encodeMonth,
  },
};

export function getPartitionFormat<T extends RecordType>(
  type: T,
): PartitionFormat<T> {
  return (
    COMPACT_FORMATS[type] ?? {
      schema: v.array(createVersionSchema(type)),
      encodeVersions: versions => versions,
    }
  );
}
