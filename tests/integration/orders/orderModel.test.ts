import fc from 'fast-check';
import {
  cancelOrderCallable,
  createOrderCallable,
  dispatchOrderCallable,
  isRefusalReason,
  MINUTE_MS,
  payOrderCallable,
  reviewOrderCallable,
  toCallableError,
} from '@sorrel/domain';
import type { Order } from '@sorrel/domain';
import { FAKE_CARDS } from '../../../dev/functions/FakePaymentGateway';
import { anonymizePatientOrders } from '../../../functions/src/orders/anonymizePatientOrders';
import { reconcileOrderPayment } from '../../../functions/src/payments/reconcilePayments';
import { createTestOrder, readServerOrder } from '../../support/testOrders';
import { createTestServer } from '../../support/testServer';
import type { TestServer } from '../../support/testServer';
import { createTestPatient, createTestStaff } from '../../support/testUsers';
import type { TestUser } from '../../support/testUsers';
import { FaultyPaymentGateway, GATEWAY_FAULTS } from './FaultyPaymentGateway';
import type { GatewayFault } from './FaultyPaymentGateway';
import {
  buildApproval,
  buildBasketRequest,
  buildPayRequest,
  buildRejection,
  buildTrackingRequest,
  gateway,
  listCharges,
} from './orderTestSupport';

const SEED = 20270108;
const RUN_COUNT = Number(process.env.ORDER_MODEL_RUNS ?? 60);

interface Scenario {
  testServer: TestServer;
  patient: TestUser;
  pharmacist: TestUser;
  order: Order;
}

const ACTIONS = {
  pay: ({ testServer, patient, order }) =>
    testServer.call(payOrderCallable, patient, buildPayRequest(order)),
  payWithDeclinedCard: ({ testServer, patient, order }) =>
    testServer.call(
      payOrderCallable,
      patient,
      buildPayRequest(order, FAKE_CARDS.declines),
    ),
  changeBasket: ({ testServer, patient, order }) =>
    testServer.call(createOrderCallable, patient, {
      ...buildBasketRequest('LM-MULTI-90', 2),
      orderId: order.id,
    }),
  cancel: ({ testServer, patient, order }) =>
    testServer.call(cancelOrderCallable, patient, { orderId: order.id }),
  approve: ({ testServer, pharmacist, order }) =>
    testServer.call(reviewOrderCallable, pharmacist, buildApproval(order)),
  reject: ({ testServer, pharmacist, order }) =>
    testServer.call(reviewOrderCallable, pharmacist, buildRejection(order)),
  dispatch: ({ testServer, pharmacist, order }) =>
    testServer.call(
      dispatchOrderCallable,
      pharmacist,
      buildTrackingRequest(order),
    ),
  reconcile: ({ testServer, order }) =>
    reconcileOrderPayment(testServer.dependencies, order),
  deleteAccount: ({ testServer, patient }) =>
    anonymizePatientOrders(testServer.dependencies, patient.uid),
} satisfies Record<string, (scenario: Scenario) => Promise<unknown>>;
type ActionName = keyof typeof ACTIONS;

interface Step {
  action: ActionName;
  fault: GatewayFault;
  delayMinutes: number;
}

// Repeated values raise the frequency of the actions that move money.
const stepArbitrary = fc.record<Step>({
  action: fc.constantFrom<ActionName>(
    'pay',
    'pay',
    'pay',
    'pay',
    'payWithDeclinedCard',
    'changeBasket',
    'cancel',
    'approve',
    'reject',
    'reject',
    'reject',
    'dispatch',
    'reconcile',
    'deleteAccount',
  ),
  fault: fc.constantFrom(...GATEWAY_FAULTS),
  delayMinutes: fc.constantFrom(0, 6),
});

/** A refusal is a valid outcome of a random action; a server fault is not. */
async function runAction(
  action: ActionName,
  scenario: Scenario,
): Promise<void> {
  try {
    await ACTIONS[action](scenario);
  } catch (error) {
    if (!isRefusalReason(toCallableError(error).reason)) {
      throw error;
    }
  }
}

async function expectAtMostOneMatchingCharge(
  patient: TestUser,
  order: Order,
): Promise<void> {
  const charges = await listCharges(patient);
  if (order.paymentStatus === 'pending') {
    expect(charges.length).toBeLessThanOrEqual(1);
  } else {
    expect(charges).toMatchObject(
      order.paidAt === null ? [] : [{ amountPence: order.totalPence }],
    );
  }
}

async function expectSettledBalance(
  patient: TestUser,
  order: Order,
): Promise<void> {
  const [charge] = await listCharges(patient);
  const isChargeRetained =
    charge !== undefined && !(await gateway.isRefunded(charge.paymentId));

  expect(isChargeRetained).toBe(
    ['in_review', 'approved', 'dispatched'].includes(order.status),
  );
  expect(['unpaid', 'declined', 'paid', 'refunded']).toContain(
    order.paymentStatus,
  );
}

async function runSteps(pharmacist: TestUser, steps: Step[]): Promise<void> {
  const patient = await createTestPatient();
  let order = await createTestOrder(patient, 'awaiting_payment', {
    kind: 'supplements',
  });
  let nowMs = Date.now();
  const finalStep: Step = {
    action: 'reconcile',
    fault: 'none',
    delayMinutes: 6,
  };

  for (const { action, fault, delayMinutes } of [...steps, finalStep]) {
    nowMs += delayMinutes * MINUTE_MS;
    const testServer = createTestServer({
      clock: { getNowMs: () => nowMs },
      paymentGateway: new FaultyPaymentGateway(fault),
    });
    await runAction(action, { testServer, patient, pharmacist, order });
    order = await readServerOrder(order.id);
    await expectAtMostOneMatchingCharge(patient, order);
  }
  await expectSettledBalance(patient, order);
}

it(
  'keeps the gateway’s ledger equal to the order under random actions and faults',
  async () => {
    const pharmacist = await createTestStaff('pharmacist');

    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 3, maxLength: 8 }),
        steps => runSteps(pharmacist, steps),
      ),
      { seed: SEED, numRuns: RUN_COUNT },
    );
  },
  RUN_COUNT * 3000,
);
