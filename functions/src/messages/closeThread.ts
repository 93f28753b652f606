import {
  CallableError,
  closeThreadCallable,
  STAFF_ROLES,
} from '@sorrel/domain';
import { appendAuditEvent, toStaffActor } from '../core/auditLog';
import { defineStaffEndpoint } from '../core/endpoint';
import { getMessages, getThreads } from './collections';
import { deriveThread } from './deriveThread';
import { getActivePatient } from './getActivePatient';

export const closeThread = defineStaffEndpoint(
  closeThreadCallable,
  STAFF_ROLES,
  async (context, { userId, lastMessageId }) => {
    const { firestore, staffMember } = context;
    await firestore.runTransaction(async transaction => {
      const [patient, threadSnapshot, messageSnapshot] = await Promise.all([
        getActivePatient(firestore, transaction, userId),
        transaction.get(getThreads(firestore).doc(userId)),
        transaction.get(getMessages(firestore, userId).doc(lastMessageId)),
      ]);
      const thread = threadSnapshot.data();
      const closedUntilMs = messageSnapshot.data()?.syncedAt.toMillis();
      if (thread === undefined || closedUntilMs === undefined) {
        throw new CallableError(
          'not_found',
          `thread ${userId} has no message ${lastMessageId}`,
        );
      }
      const isAlreadyHandled =
        thread.awaitingReplySince === null ||
        thread.awaitingReplySince > closedUntilMs;
      if (isAlreadyHandled) {
        return;
      }
      const closedThread = await deriveThread(firestore, transaction, {
        ...thread,
        closedMessageId: lastMessageId,
      });
      transaction.update(threadSnapshot.ref, { ...closedThread });
      appendAuditEvent(context, transaction, {
        action: 'thread_closed',
        actor: toStaffActor(staffMember),
        userId,
        patientName: patient.name,
      });
    });
    return null;
  },
);
