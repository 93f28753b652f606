import { calculateNextOrderDate } from '@sorrel/domain';
import type { Eligibility, Order } from '@sorrel/domain';

/** Returns eligibility as the server leaves it after order. */
export function applyOrderToEligibility(
  eligibility: Eligibility,
  order: Order,
): Eligibility {
  const { id, status, reviewedAt, supplyDays } = order;
  if (supplyDays === null) {
    return eligibility;
  }
  if (reviewedAt === null || status === 'rejected') {
    return { ...eligibility, latestTreatmentOrderId: id };
  }
  return {
    userId: eligibility.userId,
    nextOrderOpensOn: calculateNextOrderDate(
      reviewedAt,
      supplyDays,
      eligibility.nextOrderOpensOn,
    ),
    lastApprovedOrderId: id,
    latestTreatmentOrderId: id,
  };
}
