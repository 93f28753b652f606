import { CallableError } from '@sorrel/domain';
import { onCall } from 'firebase-functions/https';
import type {
  CallableFunction,
  CallableOptions,
  CallableRequest,
} from 'firebase-functions/https';
import type { ServerDependencies } from '../dependencies';
import type { Caller, Endpoint } from './endpoint';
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
        ipAddress: getIpAddress(request),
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

/**
 * Google's front end appends the peer address to X-Forwarded-For. Earlier
 * entries come from the client and can be forged.
 */
function getIpAddress({ rawRequest }: CallableRequest<unknown>): string {
  const peerAddress = rawRequest.get('x-forwarded-for')?.split(',').pop();
  return peerAddress?.trim() ?? 'unknown';
}
