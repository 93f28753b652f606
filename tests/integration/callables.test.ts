import * as domain from '@sorrel/domain';
import { ObjectSchema } from 'yup';
import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { EMULATOR_FIREBASE_OPTIONS } from '../../dev/emulatorProject';
import { getFunctionUrl } from '../../dev/functionUrl';
import { readPorts } from '../../dev/nodeEnvironment';
import type { Endpoint } from '../../functions/src/core/endpoint';
import { expectRefusal } from '../support/expectRefusal';
import { ALL_ENDPOINTS, createTestServer } from '../support/testServer';
import { createTestPatient, createTestStaff } from '../support/testUsers';
import type { TestUser } from '../support/testUsers';

const PHARMACIST_ENDPOINT_NAMES = ['reviewOrder', 'setNextOrderDate'];

const users: Record<string, TestUser> = {};

beforeAll(async () => {
  users.patient = await createTestPatient();
  users.deletingPatient = await createTestPatient({ status: 'deleting' });
  users.pharmacist = await createTestStaff('pharmacist');
  users.assistant = await createTestStaff('assistant');
});

function runEndpoint(
  endpoint: Endpoint,
  user: TestUser | undefined,
  data: unknown,
) {
  const caller = user ? { uid: user.uid, authTimeMs: Date.now() } : null;
  return endpoint.run(createTestServer().dependencies, {
    caller,
    ipAddress: '127.0.0.1',
    data,
  });
}

function listRequestFields(endpoint: Endpoint): string[] {
  const definition = Reflect.get(domain, `${endpoint.name}Callable`);
  if (!(definition?.requestSchema instanceof ObjectSchema)) {
    throw new Error(
      `the domain must export ${endpoint.name}Callable with an object requestSchema`,
    );
  }
  return Object.keys(definition.requestSchema.fields);
}

function listEndpoints(access: Endpoint['access']): Endpoint[] {
  return ALL_ENDPOINTS.filter(endpoint => endpoint.access === access);
}

describe.each(ALL_ENDPOINTS)('input of $name', endpoint => {
  const fields = listRequestFields(endpoint);
  const wrongValues: unknown[] =
    fields.length === 0
      ? []
      : [null, { nested: {} }, [null], [[1]], { toString: 1 }];

  function sendRequest(data: unknown) {
    return runEndpoint(
      endpoint,
      endpoint.access === 'staff' ? users.pharmacist : users.patient,
      data,
    );
  }

  it.each([
    { data: null },
    { data: 'text' },
    { data: 7 },
    { data: [] },
    ...wrongValues.map(value => ({
      data: Object.fromEntries(fields.map(field => [field, value])),
    })),
  ])('is refused when it is $data', async ({ data }) => {
    await expectRefusal(sendRequest(data), 'invalid_input');
  });

  it('is refused when it is 2 MB', async () => {
    await expectRefusal(
      sendRequest({ [fields[0] ?? 'text']: 'a'.repeat(2_000_000) }),
      'input_too_large',
    );
  });
});

describe.each(listEndpoints('patient'))('access to $name', endpoint => {
  it.each([
    ['signedOut', 'unauthenticated'],
    ['pharmacist', 'account_inactive'],
    ['deletingPatient', 'account_inactive'],
  ] as const)('is refused to %s', async (userKey, reason) => {
    await expectRefusal(runEndpoint(endpoint, users[userKey], {}), reason);
  });
});

describe.each(listEndpoints('staff'))('access to $name', endpoint => {
  it.each([
    ['signedOut', 'unauthenticated'],
    ['patient', 'forbidden'],
  ] as const)('is refused to %s', async (userKey, reason) => {
    await expectRefusal(runEndpoint(endpoint, users[userKey], {}), reason);
  });
});

it('forbids exactly the pharmacist’s callables to an assistant', async () => {
  const forbiddenNames: string[] = [];
  for (const endpoint of listEndpoints('staff')) {
    const error = await runEndpoint(endpoint, users.assistant, null).catch(
      domain.toCallableError,
    );
    if (error instanceof domain.CallableError && error.reason === 'forbidden') {
      forbiddenNames.push(endpoint.name);
    }
  }

  expect(forbiddenNames).toEqual(PHARMACIST_ENDPOINT_NAMES);
});

it('carries a refusal’s reason over HTTP to the client SDK', async () => {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, randomUUID());

  const response = domain.invokeCallable(
    domain.cancelOrderCallable,
    { orderId: 'order' },
    (name, data) =>
      httpsCallableFromURL(
        getFunctions(app),
        getFunctionUrl(readPorts(), name),
      )(data),
  );

  await expectRefusal(response, 'unauthenticated');
  await deleteApp(app);
});
