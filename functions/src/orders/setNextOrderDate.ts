import { CallableError } from '@sorrel/domain';
import type { Eligibility } from '@sorrel/domain';
import { appendAuditEvent, toStaffActor } from '../core/auditLog';
import { getAccounts } from '../core/collections';
import type { StaffContext } from '../core/endpoint';
import {
  assertOpenDateNotPast,
  describeOpenDate,
  readEligibility,
  writeEligibility,
} from './eligibility';

interface NextOrderDateRequest {
  userId: string;
  nextOrderOpensOn: string;
  reason: string;
}

export async function setNextOrderDate(
  context: StaffContext,
  { userId, nextOrderOpensOn, reason }: NextOrderDateRequest,
): Promise<Eligibility> {
  const { firestore, clock, staffMember } = context;
  assertOpenDateNotPast(nextOrderOpensOn, clock.getNowMs());
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(getAccounts(firestore).doc(userId));
    const account = snapshot.data();
    if (account?.status !== 'active') {
      throw new CallableError(
        'not_found',
        `no active account has userId ${userId}`,
      );
    }
    const currentEligibility = await readEligibility(
      firestore,
      transaction,
      userId,
    );
    if (currentEligibility.nextOrderOpensOn === nextOrderOpensOn) {
      return currentEligibility;
    }
    const eligibility = { ...currentEligibility, nextOrderOpensOn };
    writeEligibility(firestore, transaction, eligibility);
    appendAuditEvent(context, transaction, {
      action: 'next_order_date_set',
      actor: toStaffActor(staffMember),
      userId,
      patientName: account.name,
      detail: describeOpenDate(nextOrderOpensOn),
      note: reason,
    });
    return eligibility;
  });
}
