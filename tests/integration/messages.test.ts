import { randomUUID } from 'node:crypto';
import {
  closeThreadCallable,
  markThreadReadCallable,
  sendStaffMessageCallable,
} from '@sorrel/domain';
import { getAccounts } from '../../functions/src/core/collections';
import {
  getMessages,
  getThreads,
} from '../../functions/src/messages/collections';
import { refreshThread } from '../../functions/src/messages/refreshThread';
import { listServerMessages, saveTestMessage } from '../support/testMessages';
import { listAuditEvents } from '../support/testOrders';
import { createTestServer } from '../support/testServer';
import { createTestPatient, createTestStaff } from '../support/testUsers';
import type { TestUser } from '../support/testUsers';

const server = createTestServer();
const { firestore } = server.dependencies;
let assistant: TestUser;
let userId: string;

beforeAll(async () => {
  assistant = await createTestStaff('assistant', 'Sam Carter');
});

beforeEach(async () => {
  userId = (await createTestPatient()).uid;
});

async function getRefreshedThread() {
  await refreshThread(firestore, userId);
  return (await getThreads(firestore).doc(userId).get()).data();
}

function sendReply(
  overrides: { body?: string; messageId?: string; lastMessageId?: string } = {},
) {
  return server.call(sendStaffMessageCallable, assistant, {
    userId,
    messageId: randomUUID(),
    lastMessageId: null,
    body: 'Of course',
    ...overrides,
  });
}

function closeThread(lastMessageId: string) {
  return server.call(closeThreadCallable, assistant, { userId, lastMessageId });
}

describe('refreshThread', () => {
  it('counts the wait from the first message after the last reply', async () => {
    await saveTestMessage(userId, { author: 'pharmacist', sentAt: 1000 });
    await saveTestMessage(userId, { sentAt: 2000 });
    await saveTestMessage(userId, { sentAt: 3000, body: 'Any news?' });

    expect(await getRefreshedThread()).toMatchObject({
      patientName: 'Alex Morgan',
      awaitingReplySince: 2000,
      lastMessageAt: 3000,
      lastMessagePreview: 'Any news?',
      lastSender: 'patient',
      staffUnreadCount: 2,
    });
  });

  it("uses the time of arrival, not the phone's sentAt", async () => {
    const messageId = await saveTestMessage(userId, { sentAt: 5000 });
    await getMessages(firestore, userId).doc(messageId).update({ sentAt: 1 });

    expect(await getRefreshedThread()).toMatchObject({
      awaitingReplySince: 5000,
    });
  });

  it('gives the same thread for a repeated event', async () => {
    await saveTestMessage(userId);
    const firstThread = await getRefreshedThread();

    expect(await getRefreshedThread()).toEqual(firstThread);
  });

  it('creates no thread while the account is being deleted', async () => {
    await getAccounts(firestore).doc(userId).update({ status: 'deleting' });
    await saveTestMessage(userId);

    expect(await getRefreshedThread()).toBeUndefined();
  });

  it('creates no thread after the account is deleted', async () => {
    await getAccounts(firestore).doc(userId).delete();
    await saveTestMessage(userId);

    expect(await getRefreshedThread()).toBeUndefined();
  });
});

describe('sendStaffMessage', () => {
  it("starts a thread with a trimmed message from the caller's role", async () => {
    await sendReply({ body: '  Hello from us\n' });

    expect(await listServerMessages(userId)).toMatchObject([
      {
        sender: 'pharmacy',
        senderRole: 'assistant',
        body: 'Hello from us',
        readAt: null,
      },
    ]);
  });

  it('leaves the thread answered and read', async () => {
    const lastMessageId = await saveTestMessage(userId, { sentAt: 1000 });

    await sendReply({ lastMessageId });

    expect(await getRefreshedThread()).toMatchObject({
      awaitingReplySince: null,
      staffUnreadCount: 0,
    });
  });

  it('refuses when the patient has written after lastMessageId', async () => {
    const lastMessageId = await saveTestMessage(userId, { sentAt: 1000 });
    await saveTestMessage(userId, { sentAt: 2000 });

    await expect(sendReply({ lastMessageId })).rejects.toMatchObject({
      reason: 'thread_changed',
    });
  });

  it('accepts a second reply before the first is displayed', async () => {
    await sendReply();
    await sendReply();

    expect(await listServerMessages(userId)).toHaveLength(2);
  });

  it('records who sent it, without the body', async () => {
    await sendReply();

    expect(await listAuditEvents('userId', userId)).toMatchObject([
      {
        action: 'message_sent',
        actorName: 'Sam Carter',
        detail: null,
        note: null,
      },
    ]);
  });

  it('has no second effect when repeated', async () => {
    await sendReply({ messageId: 'reply-1' });
    await sendReply({ messageId: 'reply-1' });

    expect(await listServerMessages(userId)).toHaveLength(1);
    expect(await listAuditEvents('userId', userId)).toHaveLength(1);
  });

  it('refuses a used messageId with a different body', async () => {
    await sendReply({ messageId: 'reply-1' });

    await expect(
      sendReply({ body: 'Sorry, no', messageId: 'reply-1' }),
    ).rejects.toMatchObject({
      reason: 'invalid_input',
      field: 'messageId',
    });
  });

  it.each([
    ['2,001 characters', 'a'.repeat(2001)],
    ['only spaces', '   '],
  ])('refuses a body of %s', async (_description, body) => {
    await expect(sendReply({ body })).rejects.toMatchObject({
      reason: 'invalid_input',
      field: 'body',
    });
  });

  it('refuses a patient as the caller', async () => {
    const request = {
      userId,
      messageId: 'reply-1',
      lastMessageId: null,
      body: 'Approved',
    };

    await expect(
      server.call(sendStaffMessageCallable, { uid: userId }, request),
    ).rejects.toMatchObject({ reason: 'forbidden' });
  });

  it('refuses a recipient whose account is being deleted', async () => {
    await getAccounts(firestore).doc(userId).update({ status: 'deleting' });

    await expect(sendReply()).rejects.toMatchObject({ reason: 'not_found' });
  });
});

describe('markThreadRead', () => {
  it("sets readAt on the patient's messages only", async () => {
    await saveTestMessage(userId, { author: 'pharmacist', sentAt: 1000 });
    await saveTestMessage(userId, { sentAt: 2000 });

    await server.call(markThreadReadCallable, assistant, { userId });

    expect(await listServerMessages(userId)).toMatchObject([
      { readAt: null },
      { readAt: expect.any(Number) },
    ]);
  });

  it('leaves the thread unanswered', async () => {
    await saveTestMessage(userId, { sentAt: 2000 });

    await server.call(markThreadReadCallable, assistant, { userId });

    expect(await getRefreshedThread()).toMatchObject({
      awaitingReplySince: 2000,
      staffUnreadCount: 0,
    });
  });

  it('records one audit event when repeated', async () => {
    await saveTestMessage(userId);

    await server.call(markThreadReadCallable, assistant, { userId });
    await server.call(markThreadReadCallable, assistant, { userId });

    expect(await listAuditEvents('userId', userId)).toMatchObject([
      { action: 'thread_read' },
    ]);
  });
});

describe('closeThread', () => {
  let messageId: string;

  beforeEach(async () => {
    messageId = await saveTestMessage(userId, { sentAt: 1000 });
    await refreshThread(firestore, userId);
  });

  it('marks the thread as answered', async () => {
    await closeThread(messageId);

    expect(await getRefreshedThread()).toMatchObject({
      awaitingReplySince: null,
    });
  });

  it('leaves a message after lastMessageId unanswered', async () => {
    await saveTestMessage(userId, { sentAt: 2000 });

    await closeThread(messageId);

    expect(await getRefreshedThread()).toMatchObject({
      awaitingReplySince: 2000,
    });
  });

  it('records one audit event when repeated', async () => {
    await closeThread(messageId);
    await closeThread(messageId);

    expect(await listAuditEvents('userId', userId)).toMatchObject([
      { action: 'thread_closed' },
    ]);
  });

  it('refuses an unknown lastMessageId', async () => {
    await expect(closeThread('unknown')).rejects.toMatchObject({
      reason: 'not_found',
    });
  });
});
