import { getItemQuantity } from './basket';
import type { CheckInDraft } from './checkIn';
import { checkInInputSchema } from './checkIn';
import { CHECK_IN_QUESTION_KEYS } from './checkInQuestions';
import { addressInputSchema, listAddressLines } from './deliveryAddress';
import type { DeliveryAddress } from './deliveryAddress';
import type { Order, OrderItem } from './order';

interface CheckoutDetails {
  items: Pick<OrderItem, 'sku' | 'qty'>[];
  checkIn: CheckInDraft | null;
  address: DeliveryAddress | null;
}

/**
 * Returns true when the checkout details differ from order. That happens when
 * the patient edits after a payment whose response was lost.
 */
export function hasUnappliedChanges(
  order: Pick<Order, 'kind' | 'items' | 'checkIn' | 'address'>,
  { items, checkIn, address }: CheckoutDetails,
): boolean {
  if (serializeAddress(address) !== serializeAddress(order.address)) {
    return true;
  }
  if (order.kind === 'treatment') {
    return (
      checkIn !== null &&
      order.checkIn !== null &&
      serializeCheckIn(checkIn) !== serializeCheckIn(order.checkIn)
    );
  }
  return [...items, ...order.items].some(
    ({ sku }) =>
      getItemQuantity(items, sku) !== getItemQuantity(order.items, sku),
  );
}

function serializeAddress(address: DeliveryAddress | null): string {
  return JSON.stringify(
    address &&
      listAddressLines(addressInputSchema.cast(address, { assert: false })),
  );
}

function serializeCheckIn(draft: CheckInDraft): string {
  const checkIn = checkInInputSchema.cast(draft, { assert: false });
  const answers = CHECK_IN_QUESTION_KEYS.map(key => [
    checkIn[key].isYes,
    checkIn[key].details,
  ]);
  return JSON.stringify([checkIn.weightKg, answers, checkIn.note]);
}
