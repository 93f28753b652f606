import { randomUUID } from 'node:crypto';
import {
  markOrderDeliveredCallable,
  registerPushTokenCallable,
  reviewOrderCallable,
  sendStaffMessageCallable,
  unregisterPushTokenCallable,
} from '@sorrel/domain';
import type {
  PushPayload,
  PushSender,
} from '../../functions/src/push/pushSender';
import {
  listPushTokens,
  savePushToken,
} from '../../functions/src/push/pushTokens';
import { listServerMessages } from '../support/testMessages';
import { createTestOrder } from '../support/testOrders';
import { createTestServer } from '../support/testServer';
import { createTestPatient, createTestStaff } from '../support/testUsers';
import type { TestUser } from '../support/testUsers';

const server = createTestServer();
const { firestore } = server.dependencies;
let pharmacist: TestUser;
let patient: TestUser;
let token: string;
let sentPushes: { token: string; payload: PushPayload }[];

const recordingSender: PushSender = {
  async sendPush(recipientToken, payload) {
    sentPushes.push({ token: recipientToken, payload });
    return 'sent';
  },
};

beforeAll(async () => {
  pharmacist = await createTestStaff('pharmacist');
});

beforeEach(async () => {
  sentPushes = [];
  token = `provider/${randomUUID()}`;
  patient = await createTestPatient();
  await server.call(registerPushTokenCallable, patient, { token });
});

function sendReply(pushSender: PushSender = recordingSender) {
  return createTestServer({ pushSender }).call(
    sendStaffMessageCallable,
    pharmacist,
    {
      userId: patient.uid,
      messageId: 'reply-1',
      lastMessageId: null,
      body: 'Your Wegovy pen is 0.5 mg',
    },
  );
}

describe('push tokens', () => {
  it('moves a token to the account that registered it last', async () => {
    const otherPatient = await createTestPatient();

    await server.call(registerPushTokenCallable, otherPatient, { token });

    expect(await listPushTokens(firestore, patient.uid)).toEqual([]);
    expect(await listPushTokens(firestore, otherPatient.uid)).toEqual([token]);
  });

  it('unregisters a token without a session', async () => {
    await server.call(unregisterPushTokenCallable, null, { token });

    expect(await listPushTokens(firestore, patient.uid)).toEqual([]);
  });

  it('deletes the oldest of eleven tokens', async () => {
    for (let registeredAt = 1; registeredAt <= 10; registeredAt++) {
      await savePushToken(firestore, {
        token: `${token}-${registeredAt}`,
        userId: patient.uid,
        registeredAt,
      });
    }

    const tokens = await listPushTokens(firestore, patient.uid);
    expect(tokens).toHaveLength(10);
    expect(tokens).not.toContain(`${token}-1`);
  });
});

describe('the push for a reply', () => {
  it('has the fixed template and nothing from the message', async () => {
    await sendReply();

    expect(sentPushes).toEqual([
      {
        token,
        payload: {
          title: 'Sorrel',
          body: 'You have a new message',
          data: { type: 'messageReceived' },
        },
      },
    ]);
  });

  it('is sent once when the call is repeated', async () => {
    await sendReply();
    await sendReply();

    expect(sentPushes).toHaveLength(1);
  });

  it('is not sent while notificationsEnabled is false', async () => {
    await firestore
      .doc(`users/${patient.uid}`)
      .set({ notificationsEnabled: false }, { merge: true });

    await sendReply();

    expect(sentPushes).toEqual([]);
  });

  it('deletes a token that the provider reports as expired', async () => {
    await sendReply({ sendPush: async () => 'token_expired' });

    expect(await listPushTokens(firestore, patient.uid)).toEqual([]);
  });

  it.each<[string, PushSender['sendPush']]>([
    ['rejects', () => Promise.reject(new Error('provider is unavailable'))],
    ['never responds', () => new Promise(() => undefined)],
  ])(
    'does not fail the reply when the provider %s',
    async (_description, sendPush) => {
      await sendReply({ sendPush });

      expect(await listServerMessages(patient.uid)).toHaveLength(1);
    },
  );
});

describe('the push for an order change', () => {
  async function decideOrder(
    decision: 'approve' | 'reject',
    pushSender: PushSender,
  ) {
    const order = await createTestOrder(patient, 'in_review');
    return createTestServer({ pushSender }).call(
      reviewOrderCallable,
      pharmacist,
      {
        orderId: order.id,
        decision,
        note: null,
        rejectionReason: 'Wegovy is not suitable',
        nextOrderOpensOn: null,
        dateReason: null,
      },
    );
  }

  it.each(['approve', 'reject'] as const)(
    'does not reveal the decision to %s',
    async decision => {
      await decideOrder(decision, recordingSender);

      expect(sentPushes.map(push => push.payload)).toEqual([
        {
          title: 'Sorrel',
          body: "There's an update on your order",
          data: { type: 'orderUpdated' },
        },
      ]);
    },
  );

  it('reports a delivery', async () => {
    const order = await createTestOrder(patient, 'dispatched');

    await createTestServer({ pushSender: recordingSender }).call(
      markOrderDeliveredCallable,
      pharmacist,
      { orderId: order.id },
    );

    expect(sentPushes).toMatchObject([
      { payload: { data: { type: 'orderDelivered' } } },
    ]);
  });

  it('does not fail the change when the provider rejects', async () => {
    const order = await decideOrder('approve', {
      sendPush: () => Promise.reject(new Error('provider is unavailable')),
    });

    expect(order.status).toBe('approved');
  });
});
