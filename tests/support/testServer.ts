import { invokeCallable } from '@sorrel/domain';
import type { CallableDefinition } from '@sorrel/domain';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { getDevSigningSecret } from '../../dev/functions/devSigningSecret';
import { FakeMailer } from '../../dev/functions/FakeMailer';
import { FakeMediaStore } from '../../dev/functions/FakeMediaStore';
import { FakePaymentGateway } from '../../dev/functions/FakePaymentGateway';
import type { Endpoint } from '../../functions/src/core/endpoint';
import type { ServerDependencies } from '../../functions/src/dependencies';
import { FUNCTION_MODULES } from '../../functions/src/modules';

export const ALL_ENDPOINTS: Endpoint[] = FUNCTION_MODULES.flatMap(
  functionModule => functionModule.endpoints,
);

/** Runs the functions' handlers in this process, against the emulators. */
export interface TestServer {
  dependencies: ServerDependencies;
  /** Rejects with a CallableError, as a client's call does. */
  call<Request, Response>(
    definition: CallableDefinition<Request, Response>,
    user: { uid: string; authTimeMs?: number } | null,
    request: Request,
    ipAddress?: string,
  ): Promise<Response>;
}

export function createTestServer(
  overrides: Partial<ServerDependencies> = {},
): TestServer {
  const { auth, firestore } = getEmulatorAdmin();
  const dependencies: ServerDependencies = {
    firestore,
    auth,
    clock: { getNowMs: Date.now },
    mailer: new FakeMailer(),
    mediaStore: new FakeMediaStore(),
    getSigningSecret: getDevSigningSecret,
    paymentGateway: new FakePaymentGateway(firestore),
    pushSender: null,
    ...overrides,
  };
  return {
    dependencies,
    call(definition, user, request, ipAddress = '127.0.0.1') {
      const caller = user && {
        uid: user.uid,
        authTimeMs: user.authTimeMs ?? dependencies.clock.getNowMs(),
      };
      return invokeCallable(definition, request, (name, data) =>
        getEndpoint(name).run(dependencies, { caller, ipAddress, data }),
      );
    },
  };
}

function getEndpoint(name: string): Endpoint {
  const endpoint = ALL_ENDPOINTS.find(candidate => candidate.name === name);
  if (endpoint === undefined) {
    throw new Error(`FUNCTION_MODULES has no endpoint named ${name}`);
  }
  return endpoint;
}
