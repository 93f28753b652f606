import { ValidationError, type Schema } from 'yup';

interface FieldError {
  /** A path such as "sideEffects.details". */
  field: string;
  message: string;
}

/** Lists every failure of values against schema. A field can occur more than once. */
export function listFieldErrors(schema: Schema, values: unknown): FieldError[] {
  try {
    schema.validateSync(values, { abortEarly: false });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return error.inner.map(({ path = '', message }) => ({
      field: path,
      message,
    }));
  }
}
