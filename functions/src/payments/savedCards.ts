import type { SavedCard } from '@sorrel/domain';
import type { PatientContext } from '../core/endpoint';
import { logGatewayError } from './logGatewayError';

/** Returns null when the gateway is missing or unreachable. */
export async function findSavedCards({
  paymentGateway,
  account,
}: PatientContext): Promise<SavedCard[] | null> {
  if (paymentGateway === null) {
    return null;
  }
  try {
    return await paymentGateway.listCards(account.gatewayCustomerId);
  } catch (error) {
    logGatewayError('listCards', null, error);
    return null;
  }
}
