import * as v from 'valibot';
import {
  RECORD_DEFINITIONS,
  type RecordByType,
  type RecordType,
} from './recordTypes';

export interface RecordVersion<T extends RecordType> {
  id: string;
  partition: string;
  updatedAt: number;
  /** null in a tombstone. */
  record: RecordByType[T] | null;
}

export interface RecordMutation<T extends RecordType> {
  /** Orders the pending mutations of one record type. */
  sequence: number;
  version: RecordVersion<T>;
  /** The fields to merge into an existing record; null replaces the record. */
  changedFields: string[] | null;
}

/**
 * The updatedAt of a create-only mutation. It supersedes nothing, not even a
 * tombstone, and any edit or deletion supersedes it.
 */
export const CREATE_ONLY_UPDATED_AT = 0;

export function createVersionSchema<T extends RecordType>(
  type: T,
): v.GenericSchema<unknown, RecordVersion<T>> {
  return v.object({
    id: v.string(),
    partition: v.string(),
    updatedAt: v.number(),
    record: v.nullable(RECORD_DEFINITIONS[type].schema),
  });
}

export function createMutationSchema<T extends RecordType>(
  type: T,
): v.GenericSchema<unknown, RecordMutation<T>> {
  return v.object({
    sequence: v.number(),
    version: createVersionSchema(type),
    changedFields: v.nullable(v.array(v.string())),
  });
}

/** Last write wins. Returns `current` itself when it supersedes `mutation`. */
export function applyMutation<T extends RecordType>(
  current: RecordVersion<T> | undefined,
  { version, changedFields }: RecordMutation<T>,
): RecordVersion<T> {
  if (current && current.updatedAt >= version.updatedAt) {
    return current;
  }
  if (!changedFields || !current?.record || !version.record) {
    return version;
  }
  const changes = Object.entries(version.record).filter(([field]) =>
    changedFields.includes(field),
  );
  return {
    ...version,
    record: { ...current.record, ...Object.fromEntries(changes) },
  };
}
