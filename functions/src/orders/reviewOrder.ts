import { calculateNextOrderDate, CallableError } from '@sorrel/domain';
import type { Order, ReviewOrderRequest } from '@sorrel/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { appendAuditEvent, toStaffActor } from '../core/auditLog';
import type { StaffContext } from '../core/endpoint';
import { sendDueRefund } from '../payments/refunds';
import {
  assertOpenDateNotPast,
  describeOpenDate,
  readEligibility,
  writeEligibility,
} from './eligibility';
import { getAuditSubject } from './orderCollection';
import { requireNextStatus } from './orderGuards';
import { updateOrder } from './updateOrder';
import type { OrderChange } from './updateOrder';

export async function reviewOrder(
  context: StaffContext,
  request: ReviewOrderRequest,
): Promise<Order> {
  const reviewedOrder = await updateOrder(
    context,
    toStaffActor(context.staffMember),
    request.orderId,
    (order, transaction) => planReview(context, transaction, order, request),
  );
  return sendDueRefund(context, reviewedOrder);
}

async function planReview(
  context: StaffContext,
  transaction: Transaction,
  order: Order,
  request: ReviewOrderRequest,
): Promise<OrderChange | null> {
  const { staffMember, clock } = context;
  const { decision, note, rejectionReason } = request;
  if (order.reviewerId !== null) {
    const storedDecision = order.status === 'rejected' ? 'reject' : 'approve';
    if (
      order.reviewerId === staffMember.userId &&
      storedDecision === decision
    ) {
      return null;
    }
    throw new CallableError(
      'already_reviewed',
      `order ${order.id} already has decision ${storedDecision}`,
    );
  }
  const fields: Partial<Order> = {
    status: requireNextStatus(order, decision),
    reviewerId: staffMember.userId,
    reviewerName: staffMember.name,
    reviewedAt: clock.getNowMs(),
    isOverdue: false,
  };
  if (decision === 'reject') {
    return {
      action: 'order_rejected',
      detail: rejectionReason,
      note,
      fields: { ...fields, rejectionReason, paymentStatus: 'refund_pending' },
    };
  }
  const opensOn = await advanceOpenDate(context, transaction, order, request);
  const detail = opensOn === null ? null : describeOpenDate(opensOn);
  return { action: 'order_approved', detail, note, fields };
}

/** Returns the new nextOrderOpensOn, or null for supplements, which never move it. */
async function advanceOpenDate(
  context: StaffContext,
  transaction: Transaction,
  order: Order,
  request: ReviewOrderRequest,
): Promise<string | null> {
  if (order.supplyDays === null || order.userId === null) {
    return null;
  }
  const { firestore, clock, staffMember } = context;
  const nowMs = clock.getNowMs();
  const eligibility = await readEligibility(
    firestore,
    transaction,
    order.userId,
  );
  const calculatedDate = calculateNextOrderDate(
    nowMs,
    order.supplyDays,
    eligibility.nextOrderOpensOn,
  );
  const nextOrderOpensOn = request.nextOrderOpensOn ?? calculatedDate;
  if (nextOrderOpensOn !== calculatedDate) {
    assertOpenDateNotPast(nextOrderOpensOn, nowMs);
    if (request.dateReason === null) {
      throw new CallableError(
        'date_reason_required',
        `dateReason is required when nextOrderOpensOn is not ${calculatedDate}`,
        'dateReason',
      );
    }
    appendAuditEvent(context, transaction, {
      ...getAuditSubject(order),
      action: 'next_order_date_set',
      actor: toStaffActor(staffMember),
      detail: describeOpenDate(nextOrderOpensOn),
      note: request.dateReason,
    });
  }
  writeEligibility(firestore, transaction, {
    ...eligibility,
    nextOrderOpensOn,
    lastApprovedOrderId: order.id,
  });
  return nextOrderOpensOn;
}
