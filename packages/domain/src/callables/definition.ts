import * as v from 'valibot';
import * as yup from 'yup';
import { CallableError, toCallableError } from './errors';

export const FUNCTIONS_REGION = 'europe-west2';

/** The contract of one callable function, shared by the server and clients. */
export interface CallableDefinition<Request, Response> {
  name: string;
  requestSchema: yup.Schema<Request>;
  responseSchema: v.GenericSchema<unknown, Response>;
  /** The limit on the request's JSON size, when it exceeds the default. */
  maxRequestBytes?: number;
}

/** Infers Request and Response from the schemas. */
export function defineCallable<Request, Response>(
  definition: CallableDefinition<Request, Response>,
): CallableDefinition<Request, Response> {
  return definition;
}

export const emptyRequestSchema = yup.object({}).required();
export const emptyResponseSchema = v.null();

/** Excludes "/" and reserved "__name__" ids, so the value is one path segment. */
export const documentIdSchema = yup
  .string()
  .strict()
  .required()
  .matches(/^[A-Za-z0-9][\w-]{0,127}$/);

/**
 * Calls a function through sendRequest, which returns the response's data.
 * Every failure is thrown as a CallableError.
 */
export async function invokeCallable<Request, Response>(
  definition: CallableDefinition<Request, Response>,
  request: Request,
  sendRequest: (name: string, request: Request) => Promise<unknown>,
): Promise<Response> {
  let data: unknown;
  try {
    data = await sendRequest(definition.name, request);
  } catch (error) {
    throw toCallableError(error);
  }
  const response = v.safeParse(definition.responseSchema, data);
  if (!response.success) {
    throw new CallableError(
      'invalid_response',
      `${definition.name} response does not match its responseSchema`,
    );
  }
  return response.output;
}
