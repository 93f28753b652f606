import { createHmac } from 'node:crypto';
import { MINUTE_MS } from '@sorrel/domain';
import type { Order } from '@sorrel/domain';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { getFunctionUrl } from '../../dev/functionUrl';
import { readPorts } from '../../dev/nodeEnvironment';
import { SAMPLE_CHECK_IN } from '../../dev/seed/pharmacy/patients';
import {
  createTestOrder,
  listServerOrders,
  readServerOrder,
} from '../support/testOrders';
import {
  createTestPatient,
  createTestStaff,
  createTestUser,
} from '../support/testUsers';
import type { TestUser } from '../support/testUsers';

/** Signs as docs/integration.md describes, without the server's own code. */
async function postSigned(
  functionName: string,
  secret: string,
  payload: unknown,
  sentAtMs = Date.now(),
) {
  const body = JSON.stringify(payload);
  const timestamp = String(Math.floor(sentAtMs / 1000));
  const response = await fetch(getFunctionUrl(readPorts(), functionName), {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Sorrel-Timestamp': timestamp,
      'X-Sorrel-Signature': createHmac('sha256', secret)
        .update(`${timestamp}.${body}`)
        .digest('hex'),
    },
    body,
  });
  return { status: response.status, body: await response.json() };
}

describe('registerPatient', () => {
  const { firestore } = getEmulatorAdmin();
  const firstOrder = {
    treatmentSku: 'TREATMENT-4W',
    checkIn: SAMPLE_CHECK_IN,
    paymentId: 'website-payment',
  };
  let user: TestUser;

  beforeEach(async () => {
    user = await createTestUser('Siân O’Neill');
  });

  function buildRegistration(overrides: object = {}) {
    return {
      uid: user.uid,
      name: user.name,
      dateOfBirth: '1980-02-29',
      phone: '07700 900456',
      address: { line1: '1 High Street', town: 'London', postcode: 'n51aa' },
      gatewayCustomerId: 'customer',
      firstOrder,
      ...overrides,
    };
  }

  function registerPatient(overrides: object = {}) {
    return postSigned(
      'registerPatient',
      'dev-website-secret',
      buildRegistration(overrides),
    );
  }

  it('creates an active account with the Auth user’s email', async () => {
    await registerPatient();

    expect(
      (await firestore.doc(`accounts/${user.uid}`).get()).data(),
    ).toMatchObject({
      status: 'active',
      email: user.email,
      searchTokens: expect.arrayContaining(['sian', 'oneill']),
    });
  });

  it('puts the paid first order in review', async () => {
    await registerPatient();

    expect(await listServerOrders(user)).toMatchObject([
      { status: 'in_review', paymentId: 'website-payment', totalPence: 14900 },
    ]);
  });

  it('records the amount that the website charged', async () => {
    await registerPatient({ firstOrder: { ...firstOrder, totalPence: 9900 } });

    expect(await listServerOrders(user)).toMatchObject([{ totalPence: 9900 }]);
  });

  it('creates the default profile', async () => {
    await registerPatient();

    expect(
      (await firestore.doc(`users/${user.uid}`).get()).data(),
    ).toMatchObject({ displayName: 'Siân O’Neill', targets: { proteinG: 50 } });
  });

  it('creates the address as a synced record', async () => {
    await registerPatient();

    const { docs } = await firestore
      .collection(`users/${user.uid}/addresses`)
      .orderBy('syncedAt')
      .get();
    expect(docs.map(document => document.data())).toMatchObject([
      { postcode: 'N5 1AA', line2: null, country: 'GB' },
    ]);
  });

  it('has no second effect when repeated', async () => {
    const firstResponse = await registerPatient();

    expect(await registerPatient()).toEqual({
      status: 200,
      body: firstResponse.body,
    });
    expect(await listServerOrders(user)).toHaveLength(1);
  });

  it('refuses a second first order with another paymentId', async () => {
    await registerPatient();

    const response = await registerPatient({
      firstOrder: { ...firstOrder, paymentId: 'other' },
    });

    expect(response).toMatchObject({
      status: 409,
      body: { error: { reason: 'already_registered' } },
    });
  });

  it.each([
    [404, 'not_found', { uid: 'unknown' }],
    [400, 'invalid_input', { dateOfBirth: '29/02/1980' }],
    [400, 'input_too_large', { name: 'a'.repeat(40_000) }],
    [
      400,
      'product_unavailable',
      { firstOrder: { ...firstOrder, treatmentSku: 'LM-MULTI-90' } },
    ],
  ])(
    'responds %i %s to a bad registration',
    async (status, reason, overrides) => {
      expect(await registerPatient(overrides)).toMatchObject({
        status,
        body: { error: { reason } },
      });
      expect(await listServerOrders(user)).toEqual([]);
    },
  );

  it('refuses a staff member’s uid', async () => {
    const { uid } = await createTestStaff('pharmacist');

    expect((await registerPatient({ uid })).status).toBe(403);
  });

  it.each([
    ['the carrier’s secret', 'dev-carrier-secret', 0],
    ['a timestamp from 6 minutes ago', 'dev-website-secret', 6],
  ])('refuses %s', async (_description, secret, ageMinutes) => {
    const response = await postSigned(
      'registerPatient',
      secret,
      buildRegistration(),
      Date.now() - ageMinutes * MINUTE_MS,
    );

    expect(response.status).toBe(401);
    expect(await listServerOrders(user)).toEqual([]);
  });
});

describe('handleCarrierWebhook', () => {
  let order: Order;

  beforeEach(async () => {
    order = await createTestOrder(await createTestPatient(), 'dispatched');
  });

  function postEvent(overrides: object = {}, secret = 'dev-carrier-secret') {
    return postSigned('handleCarrierWebhook', secret, {
      carrier: 'royal_mail',
      trackingNumber: order.trackingNumber?.toLowerCase(),
      status: 'DELIVERED',
      ...overrides,
    });
  }

  it('marks the order delivered', async () => {
    await postEvent();

    expect((await readServerOrder(order.id)).status).toBe('delivered');
  });

  it('has no second effect when repeated', async () => {
    await postEvent();

    expect(await postEvent()).toEqual({
      status: 200,
      body: { deliveredOrderCount: 0 },
    });
  });

  it.each([
    { status: 'in_transit' },
    { trackingNumber: 'ZZ000000000GB' },
    { carrier: 'dpd' },
  ])('ignores an event with %j', async overrides => {
    expect(await postEvent(overrides)).toEqual({
      status: 200,
      body: { deliveredOrderCount: 0 },
    });
  });

  it('refuses the website’s secret', async () => {
    expect((await postEvent({}, 'dev-website-secret')).status).toBe(401);
  });

  it.each([
    ['GET', 405],
    ['POST', 401],
  ])('responds to an empty %s with %i', async (method, status) => {
    const response = await fetch(
      getFunctionUrl(readPorts(), 'handleCarrierWebhook'),
      { method },
    );

    expect(response.status).toBe(status);
  });
});
