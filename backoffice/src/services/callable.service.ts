import { invokeCallable, type CallableDefinition } from '@sorrel/domain';
import { httpsCallable, type Functions } from 'firebase/functions';

/** Rejects only with CallableError. */
export function callFunction<Request, Response>(
  functions: Functions,
  definition: CallableDefinition<Request, Response>,
  request: Request,
): Promise<Response> {
  return invokeCallable(
    definition,
    request,
    async (name, data) => (await httpsCallable(functions, name)(data)).data,
  );
}
