import { DAY_MS, getUkDate, type Address, type Order } from '@sorrel/domain';
import { randomUUID } from 'node:crypto';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { FakePaymentGateway } from '../../dev/functions/FakePaymentGateway';
import {
  SAMPLE_ADDRESS,
  SAMPLE_ADDRESS_ID,
} from '../../dev/seed/pharmacy/patients';
import { writeSeedRecords } from '../../dev/seed/writeSeedRecords';
import { getAccounts } from '../../functions/src/core/collections';
import { createTestOrder, setTestOpenDate } from './testOrders';
import { createTestPatient, type TestUser } from './testUsers';

export function saveTestAddress(
  patient: TestUser,
  overrides: Partial<Address> = {},
): Promise<void> {
  const address: Address = {
    id: SAMPLE_ADDRESS_ID,
    ...SAMPLE_ADDRESS,
    country: 'GB',
    ...overrides,
  };
  return writeSeedRecords(
    getEmulatorAdmin().firestore,
    patient.uid,
    'addresses',
    [address],
  );
}

/** Creates a patient who has one saved address and can reorder today. */
export async function createReorderPatient(
  addressOverrides: Partial<Address> = {},
): Promise<TestUser> {
  const patient = await createTestPatient();
  await saveTestAddress(patient, addressOverrides);
  await setTestOpenDate(patient, getUkDate(Date.now()));
  return patient;
}

/** Creates an order whose charge the gateway has not received yet. */
export function createPendingPaymentOrder(patient: TestUser): Promise<Order> {
  return createTestOrder(patient, 'awaiting_payment', {
    paymentStatus: 'pending',
    chargeIdempotencyKey: randomUUID(),
    chargeRequestedAt: Date.now(),
  });
}

/** Creates one delivered order every 28 days, and returns them oldest first. */
export async function createOrderHistory(
  patient: TestUser,
  orderCount: number,
): Promise<Order[]> {
  const orders: Order[] = [];
  for (let index = orderCount; index > 0; index -= 1) {
    orders.push(
      await createTestOrder(patient, 'delivered', {
        createdAt: Date.now() - index * 28 * DAY_MS,
      }),
    );
  }
  return orders;
}

export async function listChargedAmounts(patient: TestUser): Promise<number[]> {
  const { firestore } = getEmulatorAdmin();
  const account = await getAccounts(firestore).doc(patient.uid).get();
  const charges = await new FakePaymentGateway(firestore).listSucceededCharges(
    account.get('gatewayCustomerId'),
  );
  return charges.map(charge => charge.amountPence);
}
