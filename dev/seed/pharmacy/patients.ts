import { randomUUID } from 'node:crypto';
import { createSearchTokens } from '@sorrel/domain';
import type { Account, CheckIn, DeliveryAddress } from '@sorrel/domain';
import { TREATMENT_PRODUCT } from './products';

export interface SamplePatient {
  uid: string;
  name: string;
  email: string;
}

export const SAMPLE_ADDRESS_ID = 'home';

export const SAMPLE_ADDRESS: DeliveryAddress = {
  line1: '12 Example Road',
  line2: null,
  town: 'Leeds',
  postcode: 'LS1 4AP',
};

const NO_ANSWER = { isYes: false, details: null };

export const SAMPLE_CHECK_IN: CheckIn = {
  weightKg: 92.1,
  sideEffects: NO_ANSWER,
  missedDoses: NO_ANSWER,
  newMedicines: NO_ANSWER,
  newConditions: NO_ANSWER,
  pregnancy: NO_ANSWER,
  plannedSurgery: NO_ANSWER,
  note: null,
};

export function buildSampleAccount(
  { uid, name, email }: SamplePatient,
  createdAt: number,
): Account {
  return {
    userId: uid,
    status: 'active',
    email,
    name,
    dateOfBirth: '1984-03-12',
    phone: '07700 900123',
    gatewayCustomerId: `customer-${randomUUID()}`,
    treatmentSku: TREATMENT_PRODUCT.sku,
    searchTokens: createSearchTokens(name, email),
    createdAt,
  };
}
