import {
  dispatchOrderCallable,
  payOrderCallable,
  reviewOrderCallable,
} from '@sorrel/domain';
import type { Order } from '@sorrel/domain';
import { FAKE_CARDS } from '../../../dev/functions/FakePaymentGateway';
import { anonymizePatientOrders } from '../../../functions/src/orders/anonymizePatientOrders';
import { reconcileOrderPayment } from '../../../functions/src/payments/reconcilePayments';
import {
  createTestOrder,
  listAuditEvents,
  readServerOpenDate,
  readServerOrder,
} from '../../support/testOrders';
import { createTestPatient, createTestStaff } from '../../support/testUsers';
import type { TestUser } from '../../support/testUsers';
import {
  buildApproval,
  buildPayRequest,
  buildTrackingRequest,
  createFaultyServer,
  server,
} from './orderTestSupport';

let patient: TestUser;

beforeEach(async () => {
  patient = await createTestPatient();
});

async function anonymizeAndReload(order: Order, testServer = server) {
  await anonymizePatientOrders(testServer.dependencies, patient.uid);
  return readServerOrder(order.id);
}

it.each([
  ['awaiting_payment', 'cancelled', 'unpaid'],
  ['in_review', 'cancelled', 'refunded'],
  ['approved', 'cancelled', 'refunded'],
  ['rejected', 'rejected', 'refunded'],
  ['dispatched', 'dispatched', 'paid'],
  ['delivered', 'delivered', 'paid'],
] as const)(
  'leaves an order that was %s as %s and %s',
  async (initialStatus, status, paymentStatus) => {
    const order = await createTestOrder(patient, initialStatus);

    expect(await anonymizeAndReload(order)).toMatchObject({
      status,
      paymentStatus,
      paymentId: null,
    });
  },
);

it.each(['delivered', 'rejected'] as const)(
  'clears exactly the personal fields of a %s order',
  async status => {
    const order = await createTestOrder(patient, status);

    expect(await anonymizeAndReload(order)).toEqual({
      ...order,
      userId: null,
      patientName: null,
      checkIn: null,
      addressId: null,
      address: null,
      trackingNumber: null,
      rejectionReason: null,
      paymentId: null,
    });
  },
);

it('leaves no personal value in the audit events', async () => {
  const order = await createTestOrder(patient, 'in_review');
  const pharmacist = await createTestStaff('pharmacist');
  await server.call(
    reviewOrderCallable,
    pharmacist,
    buildApproval(order, { note: 'Spoke to the GP' }),
  );
  await server.call(
    dispatchOrderCallable,
    pharmacist,
    buildTrackingRequest(order, 'AB000000031GB'),
  );

  await anonymizeAndReload(order);

  expect(
    JSON.stringify(await listAuditEvents('orderId', order.id)),
  ).not.toMatch(
    new RegExp(`${patient.uid}|${patient.name}|Spoke to the GP|AB000000031GB`),
  );
});

it('deletes the open date', async () => {
  await anonymizeAndReload(await createTestOrder(patient, 'delivered'));

  expect(await readServerOpenDate(patient)).toBeNull();
});

it('leaves another patient’s order unchanged', async () => {
  const otherOrder = await createTestOrder(
    await createTestPatient(),
    'in_review',
  );

  expect(await anonymizeAndReload(otherOrder)).toEqual(otherOrder);
});

it('has no second effect when repeated', async () => {
  const order = await anonymizeAndReload(
    await createTestOrder(patient, 'in_review'),
  );

  expect(await anonymizeAndReload(order)).toEqual(order);
});

it('keeps paymentId while the refund has failed', async () => {
  const order = await createTestOrder(patient, 'in_review');

  expect(
    await anonymizeAndReload(order, createFaultyServer('request_lost')),
  ).toMatchObject({
    userId: null,
    paymentStatus: 'refund_failed',
    paymentId: order.paymentId,
  });
});

it('refunds a pending charge that is confirmed after the deletion', async () => {
  const order = await createTestOrder(patient, 'awaiting_payment');
  await server.call(
    payOrderCallable,
    patient,
    buildPayRequest(order, FAKE_CARDS.timesOut),
  );
  const anonymizedOrder = await anonymizeAndReload(
    order,
    createFaultyServer('request_lost'),
  );

  expect(
    await reconcileOrderPayment(server.dependencies, anonymizedOrder),
  ).toMatchObject({
    status: 'cancelled',
    paymentStatus: 'refunded',
    paymentId: null,
    chargeIdempotencyKey: null,
  });
});
