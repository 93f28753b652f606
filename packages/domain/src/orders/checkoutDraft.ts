import * as v from 'valibot';
import { WEIGHT_UNITS } from '../weight';
import { checkInDraftSchema } from './checkIn';
import { CHECK_IN_VALIDITY_MS } from './order';
import type { Order } from './order';

const savedCheckInSchema = v.object({
  answers: checkInDraftSchema,
  /** The text from which answers.weightKg was parsed. */
  weightInput: v.nullable(
    v.object({
      unit: v.picklist(WEIGHT_UNITS),
      kgText: v.string(),
      stonesText: v.string(),
      poundsText: v.string(),
    }),
  ),
  savedAt: v.number(),
  /** The result of findLastPaidTreatmentId at savedAt. */
  lastPaidTreatmentId: v.nullable(v.string()),
});
export type SavedCheckIn = v.InferOutput<typeof savedCheckInSchema>;

/** The checkout input that is stored on the phone. */
export const checkoutDraftSchema = v.object({
  /** null until the patient changes or confirms an answer. */
  checkIn: v.nullable(savedCheckInSchema),
  addressId: v.nullable(v.string()),
  cardId: v.nullable(v.string()),
});
export type CheckoutDraft = v.InferOutput<typeof checkoutDraftSchema>;

type OrderPayment = Pick<Order, 'id' | 'kind' | 'paidAt'>;

/** orders must be newest first. */
export function findLastPaidTreatmentId(orders: OrderPayment[]): string | null {
  return (
    orders.find(({ kind, paidAt }) => kind === 'treatment' && paidAt !== null)
      ?.id ?? null
  );
}

/** Saved answers are valid for one paid order and for CHECK_IN_VALIDITY_MS. */
export function isSavedCheckInStale(
  checkIn: Pick<SavedCheckIn, 'savedAt' | 'lastPaidTreatmentId'>,
  orders: OrderPayment[],
  nowMs: number,
): boolean {
  const lastPaidTreatmentId = findLastPaidTreatmentId(orders);
  const isUsed =
    lastPaidTreatmentId !== null &&
    lastPaidTreatmentId !== checkIn.lastPaidTreatmentId;
  // The age is negative after the phone's clock is set back.
  return isUsed || Math.abs(nowMs - checkIn.savedAt) > CHECK_IN_VALIDITY_MS;
}
