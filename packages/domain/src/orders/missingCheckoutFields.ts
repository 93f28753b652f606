import type { Schema } from 'yup';
import { listFieldErrors } from '../validation';
import { checkInInputSchema } from './checkIn';
import type { CheckInDraft } from './checkIn';
import { addressInputSchema } from './deliveryAddress';
import type { DeliveryAddress } from './deliveryAddress';

export type CheckoutStep = 'checkIn' | 'address' | 'payment';

export interface CheckoutInput {
  /** null for supplements, which have no check-in. */
  checkIn: CheckInDraft | null;
  address: DeliveryAddress | null;
  cardId: string | null;
}

export interface MissingCheckoutField {
  step: CheckoutStep;
  /** The path within the step's form, such as "sideEffects.details". */
  field: string;
  message: string;
}

/** Lists the empty and invalid fields that block payment, in form order. */
export function listMissingCheckoutFields({
  checkIn,
  address,
  cardId,
}: CheckoutInput): MissingCheckoutField[] {
  const fields: MissingCheckoutField[] = [];
  if (checkIn !== null) {
    fields.push(...listInvalidFields('checkIn', checkInInputSchema, checkIn));
  }
  if (address === null) {
    fields.push({
      step: 'address',
      field: 'addressId',
      message: 'Add a delivery address',
    });
  } else {
    fields.push(...listInvalidFields('address', addressInputSchema, address));
  }
  if (cardId === null) {
    fields.push({ step: 'payment', field: 'cardId', message: 'Choose a card' });
  }
  return fields;
}

function listInvalidFields(
  step: CheckoutStep,
  schema: Schema,
  values: unknown,
): MissingCheckoutField[] {
  return listFieldErrors(schema, values).map(error => ({ step, ...error }));
}
