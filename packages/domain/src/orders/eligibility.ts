import * as v from 'valibot';
import { addDaysToDate, formatLongDate, getUkDate } from '../calendar';
import type { Order } from './order';

/** Reordering opens this long before the supply ends, to allow for delivery. */
const REORDER_LEAD_DAYS = 7;

/** eligibility/{uid} */
export const eligibilitySchema = v.object({
  userId: v.string(),
  /** null until a first order is approved or a pharmacist sets a date. */
  nextOrderOpensOn: v.nullable(v.string()),
  lastApprovedOrderId: v.nullable(v.string()),
  /** The only treatment order that can be unpaid or in review. */
  latestTreatmentOrderId: v.nullable(v.string()),
});
export type Eligibility = v.InferOutput<typeof eligibilitySchema>;

export interface ReorderRestriction {
  reason: 'in_review' | 'no_date' | 'not_open';
  /** The explanation shown beside the disabled Reorder button. */
  message: string;
}

/** Returns null when the patient can reorder, which resumes any unpaid order. */
export function findReorderRestriction(
  nextOrderOpensOn: string | null,
  orders: Pick<Order, 'kind' | 'status'>[],
  nowMs: number,
): ReorderRestriction | null {
  if (
    orders.some(
      ({ kind, status }) => kind === 'treatment' && status === 'in_review',
    )
  ) {
    return {
      reason: 'in_review',
      message: 'A pharmacist is reviewing your current order.',
    };
  }
  if (nextOrderOpensOn === null) {
    return {
      reason: 'no_date',
      message: 'Message the pharmacy team to arrange your next order.',
    };
  }
  const today = getUkDate(nowMs);
  if (today < nextOrderOpensOn) {
    return {
      reason: 'not_open',
      message: `You can reorder from ${formatLongDate(nextOrderOpensOn, today)}.`,
    };
  }
  return null;
}

/**
 * Returns the open date that an approval sets by default. Counting from
 * previousOpensOn as well stops prompt reorders from building a surplus.
 */
export function calculateNextOrderDate(
  approvedAtMs: number,
  supplyDays: number,
  previousOpensOn: string | null,
): string {
  const dateFromApproval = addDaysToDate(
    getUkDate(approvedAtMs),
    supplyDays - REORDER_LEAD_DAYS,
  );
  if (previousOpensOn === null) {
    return dateFromApproval;
  }
  const dateFromPrevious = addDaysToDate(previousOpensOn, supplyDays);
  return dateFromPrevious > dateFromApproval
    ? dateFromPrevious
    : dateFromApproval;
}
