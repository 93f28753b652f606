import {
  RECORD_DEFINITIONS,
  type RecordType,
  type RecordVersion,
} from '@sorrel/domain';
import {
  serverTimestamp,
  Timestamp,
  type DocumentData,
} from 'firebase/firestore';
import * as v from 'valibot';

const tombstoneSchema = v.object({
  deleted: v.literal(true),
  partition: v.string(),
  updatedAt: v.number(),
});

// Badges, messages and documents that the server created have no updatedAt.
const updatedAtSchema = v.optional(v.number(), 0);

export function getSyncedAt(data: DocumentData): Timestamp {
  return v.parse(v.instance(Timestamp), data.syncedAt);
}

export function encodeVersion(
  type: RecordType,
  userId: string,
  { id, partition, updatedAt, record }: RecordVersion<RecordType>,
): DocumentData {
  const metadata = { id, userId, syncedAt: serverTimestamp() };
  if (!record) {
    return { ...metadata, updatedAt, deleted: true, partition };
  }
  if (type === 'badges') {
    return metadata;
  }
  if (type === 'messages') {
    return { ...record, ...metadata };
  }
  return { ...record, ...metadata, updatedAt };
}

/** Returns null when `data` does not match the schema of `type`. */
export function decodeVersion<T extends RecordType>(
  type: T,
  id: string,
  data: DocumentData,
): RecordVersion<T> | null {
  if (v.is(tombstoneSchema, data)) {
    const { partition, updatedAt } = data;
    return { id, partition, updatedAt, record: null };
  }
  const { schema, getPartition } = RECORD_DEFINITIONS[type];
  const fields =
    type === 'badges' ? { earnedAt: getSyncedAt(data).toMillis() } : data;
  const record = v.safeParse(schema, { ...fields, id });
  const updatedAt = v.safeParse(updatedAtSchema, data.updatedAt);
  if (!record.success || !updatedAt.success) {
    console.warn(`A document in ${type} does not match its schema`);
    return null;
  }
  return {
    id,
    partition: getPartition(record.output),
    updatedAt: updatedAt.output,
    record: record.output,
  };
}
