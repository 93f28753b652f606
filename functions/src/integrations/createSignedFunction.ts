import { CallableError } from '@sorrel/domain';
import { onRequest } from 'firebase-functions/https';
import type {
  HttpsFunction,
  HttpsOptions,
  Request,
} from 'firebase-functions/https';
import { toHttpsError } from '../core/toHttpsError';
import type { ServerDependencies } from '../dependencies';
import { isSignatureValid } from './signature';
import type { Integration } from './signature';

/** Creates an HTTP function that accepts JSON signed with integration's secret. */
export function createSignedFunction(
  dependencies: ServerDependencies,
  integration: Integration,
  handler: (dependencies: ServerDependencies, body: unknown) => Promise<object>,
  options: HttpsOptions = {},
): HttpsFunction {
  return onRequest(options, async (request, response) => {
    if (request.method !== 'POST') {
      response.set('Allow', 'POST').sendStatus(405);
      return;
    }
    try {
      assertSignature(dependencies, integration, request);
      response.json(await handler(dependencies, request.body));
    } catch (error) {
      if (!(error instanceof CallableError)) {
        throw error;
      }
      const { reason, field, message } = error;
      response
        .status(toHttpsError(error).httpErrorCode.status)
        .json({ error: { reason, field, message } });
    }
  });
}

function assertSignature(
  { clock, getSigningSecret }: ServerDependencies,
  integration: Integration,
  request: Request,
): void {
  const message = {
    timestamp: request.get('X-Sorrel-Timestamp') ?? '',
    signature: request.get('X-Sorrel-Signature') ?? '',
    // rawBody is undefined when the request has no body.
    body: request.rawBody ?? '',
  };
  if (
    !isSignatureValid(getSigningSecret(integration), message, clock.getNowMs())
  ) {
    throw new CallableError(
      'unauthenticated',
      'X-Sorrel-Signature does not match, or X-Sorrel-Timestamp is not within 5 minutes',
    );
  }
}
