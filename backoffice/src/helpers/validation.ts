import { ValidationError, type Schema } from 'yup';

/** Returns the first message for each invalid field of values. */
export function findFieldErrors(
  schema: Schema,
  values: object,
): Partial<Record<string, string>> {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return Object.fromEntries(
      error.inner.toReversed().map(({ path = '', message }) => [path, message]),
    );
  }
}
