import { invokeCallable, type CallableDefinition } from '@sorrel/domain';
import { httpsCallable } from 'firebase/functions';
import type { FirebaseClient } from '../config/firebaseClient';

/** Rejects only with a `CallableError`; switch on its `reason`. */
export function callFunction<Request, Response>(
  { functions }: FirebaseClient,
  definition: CallableDefinition<Request, Response>,
  request: Request,
  { timeoutMs }: { timeoutMs?: number } = {},
): Promise<Response> {
  return invokeCallable(definition, request, async (name, data) => {
    const result = await httpsCallable(functions, name, { timeout: timeoutMs })(
      data,
    );
    return result.data;
  });
}
