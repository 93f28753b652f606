import { createOrderCallable, createOrderItem } from '@sorrel/domain';
import type { CreateOrderRequest } from '@sorrel/domain';
import {
  SAMPLE_ADDRESS,
  SAMPLE_CHECK_IN,
} from '../../../dev/seed/pharmacy/patients';
import { expectRefusal } from '../../support/expectRefusal';
import {
  createTestOrder,
  listServerOrders,
  readServerOrder,
  saveTestProduct,
  setTestOpenDate,
} from '../../support/testOrders';
import { createTestPatient } from '../../support/testUsers';
import type { TestUser } from '../../support/testUsers';
import {
  buildBasketRequest,
  buildReorderRequest,
  createServerAt,
  listAuditActions,
  server,
} from './orderTestSupport';

let patient: TestUser;

beforeEach(async () => {
  patient = await createTestPatient();
  await setTestOpenDate(patient, '2020-01-01');
});

describe('createOrder for a treatment', () => {
  function placeReorder(
    overrides: Partial<CreateOrderRequest> = {},
    testServer = server,
  ) {
    return testServer.call(
      createOrderCallable,
      patient,
      buildReorderRequest(overrides),
    );
  }

  it('takes the product and price from the server', async () => {
    expect(await placeReorder()).toMatchObject({
      status: 'awaiting_payment',
      reference: expect.stringMatching(/^SR-\d{8}$/),
      items: [{ sku: 'TREATMENT-4W', qty: 1, pricePence: 14900 }],
      totalPence: 14900,
    });
  });

  it('stores the address with a normalized postcode', async () => {
    const order = await placeReorder({
      address: { ...SAMPLE_ADDRESS, postcode: 'ec1a1bb' },
    });

    expect((await readServerOrder(order.id)).address?.postcode).toBe(
      'EC1A 1BB',
    );
  });

  it.each<[string, Partial<CreateOrderRequest>]>([
    ['address.postcode', { address: { ...SAMPLE_ADDRESS, postcode: '' } }],
    ['checkIn', { checkIn: null }],
    ['items', { items: [{ sku: 'TREATMENT-4W', qty: 2 }] }],
    ['orderId', { orderId: 'a/b/c' }],
  ])('names the invalid field %s', async (field, overrides) => {
    await expect(placeReorder(overrides)).rejects.toMatchObject({
      reason: 'invalid_input',
      field,
    });
  });

  it('is refused one minute before the open date in UK time', async () => {
    await setTestOpenDate(patient, '2027-07-01');

    await expectRefusal(
      placeReorder({}, createServerAt('2027-06-30T22:59Z')),
      'reorder_not_open',
    );
  });

  it('is accepted at the start of the open date in UK time', async () => {
    await setTestOpenDate(patient, '2027-07-01');

    const order = await placeReorder({}, createServerAt('2027-06-30T23:00Z'));

    expect(order.status).toBe('awaiting_payment');
  });

  it('is refused when there is no open date', async () => {
    await setTestOpenDate(patient, null);

    await expectRefusal(placeReorder(), 'reorder_not_open');
  });

  it('is refused while a treatment order is in review', async () => {
    await createTestOrder(patient, 'in_review');

    await expectRefusal(placeReorder(), 'order_in_review');
  });

  it('is accepted while a supplement order is in review', async () => {
    await createTestOrder(patient, 'in_review', { kind: 'supplements' });

    expect((await placeReorder()).status).toBe('awaiting_payment');
  });

  it('resumes an unpaid order with the new check-in', async () => {
    const unpaidOrder = await placeReorder();

    await placeReorder({ checkIn: { ...SAMPLE_CHECK_IN, weightKg: 90 } });

    expect(await listServerOrders(patient)).toMatchObject([
      { id: unpaidOrder.id, checkIn: { weightKg: 90 } },
    ]);
  });

  it('refuses to change an order whose payment is pending', async () => {
    await createTestOrder(patient, 'awaiting_payment', {
      paymentStatus: 'pending',
    });

    await expectRefusal(
      placeReorder({ address: { ...SAMPLE_ADDRESS, town: 'York' } }),
      'payment_pending',
    );
  });

  it('has no second effect when repeated', async () => {
    const order = await placeReorder();

    await placeReorder({ orderId: order.id });

    expect(await listAuditActions(order.id)).toEqual(['order_created']);
  });

  it('makes one order from twenty concurrent reorders', async () => {
    await Promise.all(Array.from({ length: 20 }, () => placeReorder()));

    expect(await listServerOrders(patient)).toHaveLength(1);
  });
});

describe('createOrder for supplements', () => {
  function orderBasket(sku: string, qty = 1) {
    return server.call(
      createOrderCallable,
      patient,
      buildBasketRequest(sku, qty),
    );
  }

  it('multiplies the stored price by the quantity', async () => {
    const product = await saveTestProduct({ pricePence: 750 });

    expect((await orderBasket(product.sku, 3)).totalPence).toBe(2250);
  });

  it('needs no open date', async () => {
    await setTestOpenDate(patient, null);

    expect((await orderBasket('LM-MULTI-90')).status).toBe('awaiting_payment');
  });

  it('updates the basket of the unpaid order with the same orderId', async () => {
    const order = await orderBasket('LM-MULTI-90');

    await server.call(createOrderCallable, patient, {
      ...buildBasketRequest('LM-MULTI-90', 2),
      orderId: order.id,
    });

    expect(await listServerOrders(patient)).toMatchObject([
      { totalPence: 2400 },
    ]);
  });

  it('returns a paid order unchanged', async () => {
    const order = await createTestOrder(patient, 'in_review', {
      kind: 'supplements',
    });

    const response = await server.call(createOrderCallable, patient, {
      ...buildBasketRequest('LM-MULTI-90', 9),
      orderId: order.id,
    });

    expect(response).toEqual(order);
  });

  it.each([
    ['a treatment sku', 'TREATMENT-4W', 'product_unavailable'],
    ['an unknown sku', 'UNKNOWN', 'product_unavailable'],
    ['a product that is out of stock', 'LM-PLANT-600', 'out_of_stock'],
  ] as const)('refuses %s', async (_description, sku, reason) => {
    await expectRefusal(orderBasket(sku), reason);

    expect(await listServerOrders(patient)).toEqual([]);
  });

  it.each([0, -1, 1.5, 11])('refuses quantity %s', async qty => {
    await expectRefusal(orderBasket('LM-MULTI-90', qty), 'invalid_input');
  });

  it('refuses a basket that repeats a sku', async () => {
    const request = buildBasketRequest('LM-MULTI-90', 10);
    const items = [...request.items, ...request.items];

    await expectRefusal(
      server.call(createOrderCallable, patient, { ...request, items }),
      'invalid_input',
    );
  });
});

it('returns an order with a pending charge after its product sells out', async () => {
  const product = await saveTestProduct({ inStock: false });
  const order = await createTestOrder(patient, 'awaiting_payment', {
    kind: 'supplements',
    items: [createOrderItem(product, 1)],
    paymentStatus: 'pending',
  });

  const response = await server.call(createOrderCallable, patient, {
    ...buildBasketRequest(product.sku),
    orderId: order.id,
  });

  expect(response).toEqual(order);
});
