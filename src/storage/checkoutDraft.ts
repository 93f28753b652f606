import type { CheckInDraft, WeightInput } from '@sorrel/domain';

/** Checkout input. It outlives the checkout screens but is never written to disk. */
export interface CheckoutDraft {
  /** null until the patient changes an answer. */
  checkIn: CheckInDraft | null;
  /** The text from which checkIn.weightKg was parsed. */
  weightInput: WeightInput | null;
  addressId: string | null;
  cardId: string | null;
}

export const EMPTY_CHECKOUT_DRAFT: CheckoutDraft = {
  checkIn: null,
  weightInput: null,
  addressId: null,
  cardId: null,
};
