import { CallableError } from '@sorrel/domain';
import type {
  Account,
  CallableDefinition,
  StaffMember,
  StaffRole,
} from '@sorrel/domain';
import type { ServerDependencies } from '../dependencies';
import { getAccounts, getStaff } from './collections';
import { parseRequest } from './parseRequest';

/** The verified claims of the caller's ID token. */
export interface Caller {
  uid: string;
  authTimeMs: number;
}

interface Call {
  caller: Caller | null;
  ipAddress: string;
  data: unknown;
}

/** A callable's checks and handler, independent of the Functions runtime. */
export interface Endpoint<Response = unknown> {
  name: string;
  access: 'public' | 'patient' | 'staff';
  run(dependencies: ServerDependencies, call: Call): Promise<Response>;
}

export interface PublicContext extends ServerDependencies {
  caller: Caller | null;
  ipAddress: string;
}

export interface PatientContext extends ServerDependencies {
  account: Account;
}

export interface StaffContext extends ServerDependencies {
  staffMember: StaffMember;
}

/** Defines a callable that anyone can call; handler does its own authorization. */
export function definePublicEndpoint<Request, Response>(
  definition: CallableDefinition<Request, Response>,
  handler: (context: PublicContext, request: Request) => Promise<Response>,
): Endpoint<Response> {
  return {
    name: definition.name,
    access: 'public',
    async run(dependencies, { caller, ipAddress, data }) {
      const request = parseCallableRequest(definition, data);
      return handler({ ...dependencies, caller, ipAddress }, request);
    },
  };
}

/** Defines a callable for patients whose account status is "active". */
export function definePatientEndpoint<Request, Response>(
  definition: CallableDefinition<Request, Response>,
  handler: (context: PatientContext, request: Request) => Promise<Response>,
): Endpoint<Response> {
  return {
    name: definition.name,
    access: 'patient',
    async run(dependencies, { caller, data }) {
      const { uid } = requireCaller(caller);
      const snapshot = await getAccounts(dependencies.firestore).doc(uid).get();
      const account = requireActiveAccount(snapshot.data());
      const request = parseCallableRequest(definition, data);
      return handler({ ...dependencies, account }, request);
    },
  };
}

/** Defines a callable for staff who hold one of roles. */
export function defineStaffEndpoint<Request, Response>(
  definition: CallableDefinition<Request, Response>,
  roles: readonly StaffRole[],
  handler: (context: StaffContext, request: Request) => Promise<Response>,
): Endpoint<Response> {
  return {
    name: definition.name,
    access: 'staff',
    async run(dependencies, { caller, data }) {
      const { uid } = requireCaller(caller);
      const snapshot = await getStaff(dependencies.firestore).doc(uid).get();
      const staffMember = snapshot.data();
      if (staffMember === undefined || !roles.includes(staffMember.role)) {
        throw new CallableError(
          'forbidden',
          `${definition.name} requires role ${roles.join(' or ')}`,
        );
      }
      const request = parseCallableRequest(definition, data);
      return handler({ ...dependencies, staffMember }, request);
    },
  };
}

export function requireCaller(caller: Caller | null): Caller {
  if (caller === null) {
    throw new CallableError('unauthenticated', 'request has no ID token');
  }
  return caller;
}

/** An ID token stays valid for an hour after its user is deleted. */
export function requireActiveAccount(account: Account | undefined): Account {
  if (account?.status !== 'active') {
    throw new CallableError('account_inactive', 'caller has no active account');
  }
  return account;
}

function parseCallableRequest<Request>(
  definition: CallableDefinition<Request, unknown>,
  data: unknown,
): Request {
  return parseRequest(
    definition.requestSchema,
    data,
    definition.maxRequestBytes,
  );
}
