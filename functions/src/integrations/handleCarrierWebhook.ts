import { CARRIERS, trackingNumberInputSchema } from '@sorrel/domain';
import * as yup from 'yup';
import { CARRIER_ACTOR } from '../core/auditLog';
import { parseRequest } from '../core/parseRequest';
import type { ServerDependencies } from '../dependencies';
import { markOrderDelivered, queryParcelOrders } from '../orders/shipping';

const carrierEventSchema = yup.object({
  carrier: yup.string().oneOf(CARRIERS).required(),
  trackingNumber: trackingNumberInputSchema,
  status: yup.string().trim().lowercase().max(100).required(),
});

/**
 * Marks the parcel's orders as delivered. Other statuses and unknown parcels
 * succeed with no effect, because a carrier resends every event that fails.
 */
export async function handleCarrierWebhook(
  dependencies: ServerDependencies,
  body: unknown,
): Promise<{ deliveredOrderCount: number }> {
  const { carrier, trackingNumber, status } = parseRequest(
    carrierEventSchema,
    body,
  );
  if (status !== 'delivered') {
    return { deliveredOrderCount: 0 };
  }
  const { docs } = await queryParcelOrders(dependencies.firestore, {
    carrier,
    trackingNumber,
  }).get();
  await Promise.all(
    docs.map(({ id }) => markOrderDelivered(dependencies, CARRIER_ACTOR, id)),
  );
  return { deliveredOrderCount: docs.length };
}
