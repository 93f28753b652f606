import { markThreadReadCallable, STAFF_ROLES } from '@sorrel/domain';
import { appendAuditEvent, toStaffActor } from '../core/auditLog';
import { defineStaffEndpoint } from '../core/endpoint';
import { queryUnreadPatientMessages } from './collections';
import { getActivePatient } from './getActivePatient';
import { refreshThread } from './refreshThread';

export const markThreadRead = defineStaffEndpoint(
  markThreadReadCallable,
  STAFF_ROLES,
  async (context, { userId }) => {
    const { firestore, clock, staffMember } = context;
    await firestore.runTransaction(async transaction => {
      const patient = await getActivePatient(firestore, transaction, userId);
      const unreadMessages = await transaction.get(
        queryUnreadPatientMessages(firestore, userId),
      );
      if (unreadMessages.empty) {
        return;
      }
      const readAt = clock.getNowMs();
      unreadMessages.forEach(({ ref }) => transaction.update(ref, { readAt }));
      appendAuditEvent(context, transaction, {
        action: 'thread_read',
        actor: toStaffActor(staffMember),
        userId,
        patientName: patient.name,
      });
    });
    await refreshThread(firestore, userId);
    return null;
  },
);
