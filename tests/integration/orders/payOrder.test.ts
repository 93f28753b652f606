import {
  cancelOrderCallable,
  checkPaymentCallable,
  createOrderCallable,
  HOUR_MS,
  MINUTE_MS,
  payOrderCallable,
} from '@sorrel/domain';
import type { Order } from '@sorrel/domain';
import { FAKE_CARDS } from '../../../dev/functions/FakePaymentGateway';
import { SAMPLE_ADDRESS } from '../../../dev/seed/pharmacy/patients';
import { expectRefusal } from '../../support/expectRefusal';
import {
  createTestOrder,
  listServerOrders,
  readServerOrder,
  saveTestProduct,
  setTestOpenDate,
} from '../../support/testOrders';
import { createTestServer } from '../../support/testServer';
import { createTestPatient } from '../../support/testUsers';
import type { TestUser } from '../../support/testUsers';
import {
  buildBasketRequest,
  buildPayRequest,
  buildReorderRequest,
  createFaultyServer,
  createServerAt,
  createServerWithFailingCardList,
  gateway,
  listAuditActions,
  listCharges,
  server,
} from './orderTestSupport';

let patient: TestUser;
let order: Order;

beforeEach(async () => {
  patient = await createTestPatient();
  order = await createTestOrder(patient, 'awaiting_payment');
});

function payOrder(card = FAKE_CARDS.succeeds, testServer = server) {
  return testServer.call(
    payOrderCallable,
    patient,
    buildPayRequest(order, card),
  );
}

function cancelOrder(testServer = server) {
  return testServer.call(cancelOrderCallable, patient, { orderId: order.id });
}

describe('payOrder', () => {
  it('charges the total', async () => {
    await payOrder();

    expect(await listCharges(patient)).toMatchObject([{ amountPence: 14900 }]);
  });

  it('moves the order to in_review', async () => {
    await payOrder();

    expect(await readServerOrder(order.id)).toMatchObject({
      status: 'in_review',
      paymentStatus: 'paid',
      paidAt: expect.any(Number),
    });
  });

  it('makes one charge from twenty concurrent calls', async () => {
    await Promise.all(Array.from({ length: 20 }, () => payOrder()));

    expect(await listCharges(patient)).toHaveLength(1);
    expect(await listAuditActions(order.id)).toEqual([
      'order_created',
      'payment_started',
      'payment_succeeded',
    ]);
  });

  it('reports a declined card', async () => {
    expect(await payOrder(FAKE_CARDS.declines)).toMatchObject({
      status: 'awaiting_payment',
      paymentStatus: 'declined',
    });
  });

  it('accepts another card after a decline', async () => {
    await payOrder(FAKE_CARDS.declines);

    expect((await payOrder()).status).toBe('in_review');
  });

  it('refuses a card that the patient has not saved', async () => {
    await expectRefusal(
      payOrder({ ...FAKE_CARDS.succeeds, id: 'other-card' }),
      'card_not_found',
    );
  });

  it('is refused when there is no gateway', async () => {
    await expectRefusal(
      payOrder(FAKE_CARDS.succeeds, createTestServer({ paymentGateway: null })),
      'payments_unavailable',
    );
  });

  it('is refused when listCards fails', async () => {
    await expectRefusal(
      payOrder(FAKE_CARDS.succeeds, createServerWithFailingCardList()),
      'payments_unavailable',
    );
  });

  it('returns a paid order when its card is no longer saved', async () => {
    await payOrder();

    const response = await payOrder({ ...FAKE_CARDS.succeeds, id: 'removed' });

    expect(response.paymentStatus).toBe('paid');
  });

  it('is refused after another createOrder replaces the address', async () => {
    await server.call(
      createOrderCallable,
      patient,
      buildReorderRequest({ address: { ...SAMPLE_ADDRESS, town: 'York' } }),
    );

    await expectRefusal(payOrder(), 'order_changed');
  });

  it('is refused when the open date has moved into the future', async () => {
    await setTestOpenDate(patient, '2099-01-01');

    await expectRefusal(payOrder(), 'reorder_not_open');
  });

  it('is refused when the check-in is over a day old', async () => {
    await expectRefusal(
      payOrder(FAKE_CARDS.succeeds, createServerAt(Date.now() + 25 * HOUR_MS)),
      'check_in_expired',
    );
  });

  it('is accepted after an expired check-in is confirmed again', async () => {
    const laterServer = createServerAt(Date.now() + 25 * HOUR_MS);
    order = await laterServer.call(
      createOrderCallable,
      patient,
      buildReorderRequest(),
    );

    expect((await payOrder(FAKE_CARDS.succeeds, laterServer)).status).toBe(
      'in_review',
    );
  });

  it.each([
    [{ pricePence: 1300 }, 'price_changed'],
    [{ inStock: false }, 'out_of_stock'],
  ] as const)(
    'charges nothing after the product changes to %j',
    async (changes, reason) => {
      const product = await saveTestProduct({ pricePence: 1200 });
      order = await server.call(
        createOrderCallable,
        patient,
        buildBasketRequest(product.sku),
      );
      await saveTestProduct({ ...product, ...changes });

      await expectRefusal(payOrder(), reason);

      expect(await listCharges(patient)).toEqual([]);
    },
  );
});

describe('when the charge succeeds and its response times out', () => {
  beforeEach(() => payOrder(FAKE_CARDS.timesOut));

  it('leaves the payment pending', async () => {
    expect(await readServerOrder(order.id)).toMatchObject({
      status: 'awaiting_payment',
      paymentStatus: 'pending',
    });
  });

  it('ends with one charge and one order in review after a retry', async () => {
    await payOrder();

    expect(await listCharges(patient)).toHaveLength(1);
    expect(await listServerOrders(patient)).toMatchObject([
      { status: 'in_review' },
    ]);
  });

  it('is settled by checkPayment', async () => {
    const response = await server.call(checkPaymentCallable, patient, {
      orderId: order.id,
    });

    expect(response.paymentStatus).toBe('paid');
  });

  it('refuses cancelOrder because the order is paid', async () => {
    await expectRefusal(cancelOrder(), 'invalid_transition');
  });
});

describe('when the charge request never reaches the gateway', () => {
  function createServerAfterExpiry() {
    return createServerAt(Date.now() + 6 * MINUTE_MS);
  }

  beforeEach(() =>
    payOrder(FAKE_CARDS.succeeds, createFaultyServer('request_lost')),
  );

  it('sends no second charge before the first expires', async () => {
    await payOrder();

    expect(await listCharges(patient)).toEqual([]);
  });

  it('refuses cancelOrder before the charge expires', async () => {
    await expectRefusal(cancelOrder(), 'payment_pending');
  });

  it('accepts cancelOrder after the charge expires', async () => {
    expect((await cancelOrder(createServerAfterExpiry())).status).toBe(
      'cancelled',
    );
  });

  it('reuses the idempotency key after the charge expires', async () => {
    const { chargeIdempotencyKey } = await readServerOrder(order.id);

    await payOrder(FAKE_CARDS.succeeds, createServerAfterExpiry());

    expect(
      await gateway.findCharge(String(chargeIdempotencyKey)),
    ).toMatchObject({ status: 'succeeded' });
  });
});
