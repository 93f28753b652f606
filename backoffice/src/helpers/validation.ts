import { listFieldErrors } from '@sorrel/domain';
import type { Schema } from 'yup';

/** Returns the first message for each invalid field of values. */
export function findFieldErrors(
  schema: Schema,
  values: object,
): Partial<Record<string, string>> {
  return Object.fromEntries(
    listFieldErrors(schema, values)
      .toReversed()
      .map(({ field, message }) => [field, message]),
  );
}
