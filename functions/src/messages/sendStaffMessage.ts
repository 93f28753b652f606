import {
  CallableError,
  sendStaffMessageCallable,
  STAFF_ROLES,
} from '@sorrel/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Transaction } from 'firebase-admin/firestore';
import { appendAuditEvent, toStaffActor } from '../core/auditLog';
import { defineStaffEndpoint } from '../core/endpoint';
import type { StaffContext } from '../core/endpoint';
import { notifyPatient } from '../push/notifyPatient';
import { getMessages, queryUnreadPatientMessages } from './collections';
import { findLastMessage } from './deriveThread';
import { getActivePatient } from './getActivePatient';

interface StaffMessageRequest {
  userId: string;
  messageId: string;
  lastMessageId: string | null;
  body: string;
}

export const sendStaffMessage = defineStaffEndpoint(
  sendStaffMessageCallable,
  STAFF_ROLES,
  async (context, request) => {
    const wasCreated = await context.firestore.runTransaction(transaction =>
      createStaffMessage(context, transaction, request),
    );
    if (wasCreated) {
      await notifyPatient(context, request.userId, 'messageReceived');
    }
    return null;
  },
);

/** Returns false, without writing, when the request is a repeat. */
async function createStaffMessage(
  context: StaffContext,
  transaction: Transaction,
  { userId, messageId, lastMessageId, body }: StaffMessageRequest,
): Promise<boolean> {
  const { firestore, clock, staffMember } = context;
  const patient = await getActivePatient(firestore, transaction, userId);
  const messages = getMessages(firestore, userId);
  const reference = messages.doc(messageId);
  const existingMessage = (await transaction.get(reference)).data();
  if (existingMessage?.sender === 'pharmacy' && existingMessage.body === body) {
    return false;
  }
  if (existingMessage !== undefined) {
    throw new CallableError(
      'invalid_input',
      `messageId ${messageId} belongs to a different message`,
      'messageId',
    );
  }
  // A reply removes the thread from the inbox, which would hide an unseen message.
  const lastMessage = await findLastMessage(transaction, messages);
  if (lastMessage?.sender === 'patient' && lastMessage.id !== lastMessageId) {
    throw new CallableError(
      'thread_changed',
      `the thread ends with message ${lastMessage.id}, not lastMessageId ${lastMessageId}`,
    );
  }

  const nowMs = clock.getNowMs();
  const unreadMessages = await transaction.get(
    queryUnreadPatientMessages(firestore, userId),
  );
  unreadMessages.forEach(({ ref }) =>
    transaction.update(ref, { readAt: nowMs }),
  );
  transaction.create(reference, {
    id: messageId,
    userId,
    threadId: userId,
    sender: 'pharmacy',
    senderRole: staffMember.role,
    body,
    sentAt: nowMs,
    readAt: null,
    syncedAt: FieldValue.serverTimestamp(),
  });
  appendAuditEvent(context, transaction, {
    action: 'message_sent',
    actor: toStaffActor(staffMember),
    userId,
    patientName: patient.name,
  });
  return true;
}
