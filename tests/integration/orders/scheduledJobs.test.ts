import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@sorrel/domain';
import type { Order, OrderStatus } from '@sorrel/domain';
import { getFirestore } from 'firebase-admin/firestore';
import { FAKE_CARDS } from '../../../dev/functions/FakePaymentGateway';
import { TREATMENT_PRODUCT } from '../../../dev/seed/pharmacy/products';
import { buildSampleOrder } from '../../../dev/seed/pharmacy/sampleOrder';
import { getAuditEvents } from '../../../functions/src/core/auditLog';
import type { ServerDependencies } from '../../../functions/src/dependencies';
import { flagOverdueReviews } from '../../../functions/src/orders/flagOverdueReviews';
import { getOrders } from '../../../functions/src/orders/orderCollection';
import { readOrder } from '../../../functions/src/orders/orderGuards';
import { reconcilePayments } from '../../../functions/src/payments/reconcilePayments';
import { FaultyPaymentGateway } from './FaultyPaymentGateway';
import { createServerAt, gateway } from './orderTestSupport';

const NOW_MS = Date.parse('2027-01-08T10:00Z');
const PATIENT = { uid: 'patient', name: 'Alex Morgan' };
let dependencies: ServerDependencies;

// The jobs act on every order, so each test has a database of its own.
beforeEach(() => {
  const firestore = getFirestore(`jobs-${randomUUID()}`);
  dependencies = { ...createServerAt(NOW_MS).dependencies, firestore };
});

afterEach(() => dependencies.firestore.terminate());

async function saveOrder(status: OrderStatus, overrides: Partial<Order>) {
  const order = {
    ...buildSampleOrder(
      PATIENT,
      [TREATMENT_PRODUCT],
      status,
      NOW_MS - 48 * HOUR_MS,
    ),
    ...overrides,
  };
  await getOrders(dependencies.firestore).doc(order.id).set(order);
  return order;
}

function reloadOrder(order: Order) {
  return readOrder(dependencies.firestore, order.id);
}

describe('flagOverdueReviews', () => {
  it.each([
    ['in_review', 25, true],
    ['in_review', 24, false],
    ['approved', 25, false],
  ] as const)(
    'gives an order %s paid %i hours ago isOverdue %s',
    async (status, hourCount, expected) => {
      const order = await saveOrder(status, {
        paidAt: NOW_MS - hourCount * HOUR_MS,
      });

      await flagOverdueReviews(dependencies);

      expect((await reloadOrder(order)).isOverdue).toBe(expected);
    },
  );

  it('logs one event when run twice', async () => {
    await saveOrder('in_review', {});

    await flagOverdueReviews(dependencies);
    await flagOverdueReviews(dependencies);

    expect((await getAuditEvents(dependencies.firestore).get()).size).toBe(1);
  });

  it('flags orders beyond the first page', async () => {
    await Promise.all(
      Array.from({ length: 101 }, () => saveOrder('in_review', {})),
    );

    await flagOverdueReviews(dependencies);

    const flaggedOrders = await getOrders(dependencies.firestore)
      .where('isOverdue', '==', true)
      .get();
    expect(flaggedOrders.size).toBe(101);
  });
});

describe('reconcilePayments', () => {
  function savePendingOrder(chargeIdempotencyKey: string, ageMinutes: number) {
    return saveOrder('awaiting_payment', {
      paymentStatus: 'pending',
      chargeIdempotencyKey,
      chargeRequestedAt: NOW_MS - ageMinutes * MINUTE_MS,
    });
  }

  it.each([
    [FAKE_CARDS.succeeds.id, 'paid'],
    [FAKE_CARDS.declines.id, 'declined'],
  ])('settles a charge to %s as %s', async (cardId, expected) => {
    const idempotencyKey = randomUUID();
    await gateway.createCharge({
      idempotencyKey,
      cardId,
      customerId: 'customer',
      amountPence: 14900,
    });
    const order = await savePendingOrder(idempotencyKey, 1);

    await reconcilePayments(dependencies);

    expect((await reloadOrder(order)).paymentStatus).toBe(expected);
  });

  it.each([
    [4, 'pending'],
    [6, 'unpaid'],
  ])(
    'leaves a charge unknown to the gateway after %i minutes %s',
    async (ageMinutes, expected) => {
      const order = await savePendingOrder(randomUUID(), ageMinutes);

      await reconcilePayments(dependencies);

      expect((await reloadOrder(order)).paymentStatus).toBe(expected);
    },
  );

  it('keeps an old charge pending while the gateway is unreachable', async () => {
    const order = await savePendingOrder(randomUUID(), 60);

    await reconcilePayments({
      ...dependencies,
      paymentGateway: new FaultyPaymentGateway('request_lost'),
    });

    expect((await reloadOrder(order)).paymentStatus).toBe('pending');
  });

  it('refunds an order that follows a malformed document', async () => {
    jest
      .spyOn(jest.requireActual('firebase-functions/logger'), 'error')
      .mockImplementationOnce(() => undefined);
    await dependencies.firestore
      .doc('orders/0')
      .set({ paymentStatus: 'refund_failed' });
    const order = await saveOrder('rejected', {
      paymentStatus: 'refund_failed',
    });

    await reconcilePayments(dependencies);

    expect((await reloadOrder(order)).paymentStatus).toBe('refunded');
  });

  it.each(['refund_pending', 'refund_failed'] as const)(
    'refunds an order that is %s',
    async paymentStatus => {
      const order = await saveOrder('rejected', {
        paymentStatus,
        refundedAt: null,
      });

      await reconcilePayments(dependencies);

      expect(await reloadOrder(order)).toMatchObject({
        paymentStatus: 'refunded',
        refundedAt: NOW_MS,
      });
    },
  );
});
