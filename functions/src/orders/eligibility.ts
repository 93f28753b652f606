import {
  CallableError,
  eligibilitySchema,
  findReorderRestriction,
  formatDateWithYear,
  getUkDate,
} from '@sorrel/domain';
import type { Eligibility, Order } from '@sorrel/domain';
import type {
  CollectionReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import { getTypedCollection } from '../core/collections';

export function getEligibilities(
  firestore: Firestore,
): CollectionReference<Eligibility> {
  return getTypedCollection(firestore, 'eligibility', eligibilitySchema);
}

export async function readEligibility(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<Eligibility> {
  const snapshot = await transaction.get(
    getEligibilities(firestore).doc(userId),
  );
  return (
    snapshot.data() ?? {
      userId,
      nextOrderOpensOn: null,
      lastApprovedOrderId: null,
      latestTreatmentOrderId: null,
    }
  );
}

export function writeEligibility(
  firestore: Firestore,
  transaction: Transaction,
  eligibility: Eligibility,
): void {
  transaction.set(
    getEligibilities(firestore).doc(eligibility.userId),
    eligibility,
  );
}

export function assertReorderAllowed(
  { nextOrderOpensOn }: Eligibility,
  latestOrder: Order | undefined,
  nowMs: number,
): void {
  const orders = latestOrder === undefined ? [] : [latestOrder];
  const restriction = findReorderRestriction(nextOrderOpensOn, orders, nowMs);
  if (restriction?.reason === 'in_review') {
    throw new CallableError(
      'order_in_review',
      'a treatment order has status in_review',
    );
  }
  if (restriction !== null) {
    throw new CallableError(
      'reorder_not_open',
      `nextOrderOpensOn is ${nextOrderOpensOn}`,
    );
  }
}

export function assertOpenDateNotPast(
  nextOrderOpensOn: string,
  nowMs: number,
): void {
  if (nextOrderOpensOn < getUkDate(nowMs)) {
    throw new CallableError(
      'invalid_input',
      'Choose today or a later date',
      'nextOrderOpensOn',
    );
  }
}

export function describeOpenDate(nextOrderOpensOn: string): string {
  return `Next order opens ${formatDateWithYear(nextOrderOpensOn)}`;
}
