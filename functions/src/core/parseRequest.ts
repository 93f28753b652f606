import { CallableError } from '@sorrel/domain';
import { ValidationError } from 'yup';
import type { Schema } from 'yup';

const DEFAULT_MAX_REQUEST_BYTES = 32_000;

/** Returns the validated request, or throws input_too_large or invalid_input. */
export function parseRequest<Request>(
  schema: Schema<Request>,
  data: unknown,
  maxBytes: number = DEFAULT_MAX_REQUEST_BYTES,
): Request {
  if (typeof data !== 'object' || data === null || Array.isArray(data)) {
    throw new CallableError('invalid_input', 'request must be a JSON object');
  }
  const byteCount = Buffer.byteLength(JSON.stringify(data));
  if (byteCount > maxBytes) {
    throw new CallableError(
      'input_too_large',
      `request must be at most ${maxBytes} bytes, got ${byteCount}`,
    );
  }
  try {
    return schema.validateSync(data, { stripUnknown: true });
  } catch (error) {
    if (ValidationError.isError(error)) {
      throw new CallableError(
        'invalid_input',
        error.message,
        error.path || null,
      );
    }
    // yup runs transforms such as trim() before its type check.
    if (error instanceof TypeError) {
      throw new CallableError(
        'invalid_input',
        'a request field has the wrong type',
      );
    }
    throw error;
  }
}
