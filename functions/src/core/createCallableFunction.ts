import { CallableError } from '@sorrel/domain';
import { onCall } from 'firebase-functions/https';
import type {
  CallableFunction,
  CallableOptions,
  CallableRequest,
} from 'firebase-functions/https';
import type { ServerDependencies } from '../dependencies';
import type { Caller, Endpoint } from './endpoint';
import { getPeerAddress } from './getPeerAddress';
import { toHttpsError } from './toHttpsError';

export function createCallableFunction(
  dependencies: ServerDependencies,
  endpoint: Endpoint,
  options: CallableOptions,
): CallableFunction<unknown, Promise<unknown>> {
  return onCall<unknown>(options, async request => {
    try {
      return await endpoint.run(dependencies, {
        caller: getCaller(request),
        ipAddress: getPeerAddress(request.rawRequest.get('x-forwarded-for')),
        data: request.data,
      });
    } catch (error) {
      throw error instanceof CallableError ? toHttpsError(error) : error;
    }
  });
}

function getCaller({ auth }: CallableRequest<unknown>): Caller | null {
  if (auth === undefined) {
    return null;
  }
  return { uid: auth.uid, authTimeMs: auth.token.auth_time * 1000 };
}
