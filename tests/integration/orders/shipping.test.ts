import { randomUUID } from 'node:crypto';
import {
  correctTrackingCallable,
  dispatchOrderCallable,
  formatTrackingNumber,
  markOrderDeliveredCallable,
  registerPushTokenCallable,
} from '@sorrel/domain';
import type { Order } from '@sorrel/domain';
import { anonymizePatientOrders } from '../../../functions/src/orders/anonymizePatientOrders';
import { expectRefusal } from '../../support/expectRefusal';
import {
  createTestOrder,
  listAuditEvents,
  readServerOrder,
} from '../../support/testOrders';
import { createTestServer } from '../../support/testServer';
import { createTestTrackingNumber } from '../../support/testTracking';
import { createTestPatient, createTestStaff } from '../../support/testUsers';
import type { TestUser } from '../../support/testUsers';
import {
  buildTrackingRequest,
  createServerAt,
  server,
} from './orderTestSupport';

let assistant: TestUser;
let patient: TestUser;

beforeEach(async () => {
  [assistant, patient] = await Promise.all([
    createTestStaff('assistant'),
    createTestPatient(),
  ]);
});

describe('dispatchOrder', () => {
  let order: Order;

  beforeEach(async () => {
    order = await createTestOrder(patient, 'approved');
  });

  function dispatchOrder(trackingNumber: string, isFormatConfirmed = false) {
    return server.call(dispatchOrderCallable, assistant, {
      ...buildTrackingRequest(order, trackingNumber),
      isFormatConfirmed,
    });
  }

  it('normalizes the tracking number', async () => {
    const trackingNumber = createTestTrackingNumber();
    const typedText = formatTrackingNumber(trackingNumber).toLowerCase();

    expect(await dispatchOrder(typedText)).toMatchObject({
      status: 'dispatched',
      trackingNumber,
    });
  });

  it("refuses the number of another patient's parcel", async () => {
    const otherOrder = await createTestOrder(
      await createTestPatient(),
      'dispatched',
    );

    await expectRefusal(
      dispatchOrder(otherOrder.trackingNumber),
      'tracking_number_taken',
    );
  });

  it("accepts the number of the same patient's other order", async () => {
    const otherOrder = await createTestOrder(patient, 'dispatched');

    expect((await dispatchOrder(otherOrder.trackingNumber)).status).toBe(
      'dispatched',
    );
  });

  it('asks for confirmation of an unknown format', async () => {
    await expectRefusal(dispatchOrder('XYZ12345'), 'tracking_format_unknown');
  });

  it('accepts an unknown format once confirmed', async () => {
    const trackingNumber = `XYZ${createTestTrackingNumber()}`;

    expect(await dispatchOrder(trackingNumber, true)).toMatchObject({
      trackingNumber,
    });
  });

  it('logs one event when repeated', async () => {
    const trackingNumber = createTestTrackingNumber();
    await dispatchOrder(trackingNumber);
    await dispatchOrder(trackingNumber);

    expect(await listAuditEvents('actorId', assistant.uid)).toMatchObject([
      { action: 'order_dispatched' },
    ]);
  });

  it('sends one push when repeated', async () => {
    const pushTypes: string[] = [];
    const pushServer = createTestServer({
      pushSender: {
        async sendPush(_token, payload) {
          pushTypes.push(payload.data.type);
          return 'sent';
        },
      },
    });
    await pushServer.call(registerPushTokenCallable, patient, {
      token: randomUUID(),
    });
    const request = buildTrackingRequest(order);

    await pushServer.call(dispatchOrderCallable, assistant, request);
    await pushServer.call(dispatchOrderCallable, assistant, request);

    expect(pushTypes).toEqual(['orderDispatched']);
  });
});

describe('correctTracking', () => {
  it('changes only the tracking number', async () => {
    const order = await createTestOrder(patient, 'dispatched');

    await server.call(
      correctTrackingCallable,
      assistant,
      buildTrackingRequest(order, 'AB000000028GB'),
    );

    expect(await readServerOrder(order.id)).toEqual({
      ...order,
      trackingNumber: 'AB000000028GB',
    });
  });

  it('refuses an anonymized order', async () => {
    const order = await createTestOrder(patient, 'dispatched');
    await anonymizePatientOrders(server.dependencies, patient.uid);

    await expectRefusal(
      server.call(
        correctTrackingCallable,
        assistant,
        buildTrackingRequest(order),
      ),
      'invalid_transition',
    );
  });
});

describe('markOrderDelivered', () => {
  it('records the delivery time', async () => {
    const order = await createTestOrder(patient, 'dispatched');

    const response = await createServerAt(1_800_000_000_000).call(
      markOrderDeliveredCallable,
      assistant,
      { orderId: order.id },
    );

    expect(response).toMatchObject({
      status: 'delivered',
      deliveredAt: 1_800_000_000_000,
    });
  });
});
