import {
  cancelOrderCallable,
  checkPaymentCallable,
  correctTrackingCallable,
  createOrderCallable,
  dispatchOrderCallable,
  markOrderDeliveredCallable,
  payOrderCallable,
  retryRefundCallable,
  reviewOrderCallable,
} from '@sorrel/domain';
import type { Order, OrderStatus, RefusalReason } from '@sorrel/domain';
import { expectRefusal } from '../../support/expectRefusal';
import { createTestOrder, readServerOrder } from '../../support/testOrders';
import { createTestPatient, createTestStaff } from '../../support/testUsers';
import type { TestUser } from '../../support/testUsers';
import {
  buildApproval,
  buildPayRequest,
  buildRejection,
  buildReorderRequest,
  buildTrackingRequest,
  server,
} from './orderTestSupport';

type OrderCall = (user: TestUser | null, order: Order) => Promise<unknown>;

const PATIENT_CALLS = {
  create: (user, order) =>
    server.call(
      createOrderCallable,
      user,
      buildReorderRequest({ orderId: order.id }),
    ),
  pay: (user, order) =>
    server.call(payOrderCallable, user, buildPayRequest(order)),
  checkPayment: (user, order) =>
    server.call(checkPaymentCallable, user, { orderId: order.id }),
  cancel: (user, order) =>
    server.call(cancelOrderCallable, user, { orderId: order.id }),
} satisfies Record<string, OrderCall>;

const STAFF_CALLS = {
  approve: (user, order) =>
    server.call(reviewOrderCallable, user, buildApproval(order)),
  reject: (user, order) =>
    server.call(reviewOrderCallable, user, buildRejection(order)),
  dispatch: (user, order) =>
    server.call(dispatchOrderCallable, user, buildTrackingRequest(order)),
  correctTracking: (user, order) =>
    server.call(correctTrackingCallable, user, buildTrackingRequest(order)),
  deliver: (user, order) =>
    server.call(markOrderDeliveredCallable, user, { orderId: order.id }),
  refund: (user, order) =>
    server.call(retryRefundCallable, user, { orderId: order.id }),
} satisfies Record<string, OrderCall>;

const ORDER_CALLS = { ...PATIENT_CALLS, ...STAFF_CALLS };
type CallName = keyof typeof ORDER_CALLS;

const UNPAID: OrderStatus[] = ['awaiting_payment', 'cancelled'];
const REVIEWED: OrderStatus[] = [
  'approved',
  'rejected',
  'dispatched',
  'delivered',
];
const UNDISPATCHED: OrderStatus[] = [
  ...UNPAID,
  'in_review',
  'approved',
  'rejected',
];

let patient: TestUser;
let pharmacist: TestUser;

beforeAll(async () => {
  [patient, pharmacist] = await Promise.all([
    createTestPatient(),
    createTestStaff('pharmacist'),
  ]);
});

function callAsAuthorizedUser(name: CallName, order: Order) {
  return ORDER_CALLS[name](name in PATIENT_CALLS ? patient : pharmacist, order);
}

describe.each<[CallName, RefusalReason, OrderStatus[]]>([
  ['pay', 'invalid_transition', ['cancelled']],
  ['cancel', 'invalid_transition', ['in_review', ...REVIEWED]],
  ['approve', 'invalid_transition', UNPAID],
  ['approve', 'already_reviewed', REVIEWED],
  ['reject', 'invalid_transition', UNPAID],
  ['reject', 'already_reviewed', REVIEWED],
  [
    'dispatch',
    'invalid_transition',
    [...UNPAID, 'in_review', 'rejected', 'dispatched', 'delivered'],
  ],
  ['correctTracking', 'invalid_transition', UNDISPATCHED],
  ['deliver', 'invalid_transition', UNDISPATCHED],
  [
    'refund',
    'invalid_transition',
    [...UNPAID, 'in_review', 'approved', 'dispatched', 'delivered'],
  ],
])('%s is refused with %s', (name, reason, statuses) => {
  it.each(statuses)('when status is %s', async status => {
    const order = await createTestOrder(patient, status);

    await expectRefusal(callAsAuthorizedUser(name, order), reason);

    expect(await readServerOrder(order.id)).toEqual(order);
  });
});

describe.each<[CallName, OrderStatus[]]>([
  ['pay', ['in_review', ...REVIEWED]],
  ['cancel', ['cancelled']],
  ['deliver', ['delivered']],
  ['refund', ['rejected']],
])('a repeated %s returns the order unchanged', (name, statuses) => {
  it.each(statuses)('when status is %s', async status => {
    const order = await createTestOrder(patient, status);

    expect(await callAsAuthorizedUser(name, order)).toEqual(order);
  });
});

it.each(Object.entries(PATIENT_CALLS))(
  'refuses %s for another patient’s order',
  async (_name, callEndpoint) => {
    const order = await createTestOrder(patient, 'awaiting_payment');

    await expectRefusal(
      callEndpoint(await createTestPatient(), order),
      'not_found',
    );

    expect(await readServerOrder(order.id)).toEqual(order);
  },
);
