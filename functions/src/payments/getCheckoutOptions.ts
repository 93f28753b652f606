import type { CheckoutOptions } from '@sorrel/domain';
import type { PatientContext } from '../core/endpoint';
import { getProducts } from '../products/productCollection';
import { findSavedCards } from './savedCards';

export async function getCheckoutOptions(
  context: PatientContext,
): Promise<CheckoutOptions> {
  const [cards, treatment] = await Promise.all([
    findSavedCards(context),
    getProducts(context.firestore).doc(context.account.treatmentSku).get(),
  ]);
  return {
    isPaymentAvailable: cards !== null,
    cards: cards ?? [],
    treatment: treatment.data() ?? null,
  };
}
