import { DAY_MS, type Order, type OrderStatus } from '@sorrel/domain';
import { test } from '../browser/support/fixtures';
import {
  clickButton,
  openPreview,
  setOnline,
} from '../browser/support/preview';
import {
  createOrderHistory,
  createPendingPaymentOrder,
  createReorderPatient,
} from '../support/orderPatients';
import { createTestOrder } from '../support/testOrders';
import { createTestPatient } from '../support/testUsers';
import { captureScreen } from './support/captureScreen';
import { captureOrderScreen, openOrdersPage } from './support/orderPages';

const STATUS_CASES: [string, OrderStatus, Partial<Order>, string][] = [
  ['unpaid', 'awaiting_payment', {}, 'Awaiting payment'],
  ['declined', 'awaiting_payment', { paymentStatus: 'declined' }, 'declined'],
  ['in-review', 'in_review', {}, 'Awaiting review'],
  [
    'overdue',
    'in_review',
    { createdAt: Date.now() - 2 * DAY_MS },
    'longer than usual',
  ],
  ['approved', 'approved', {}, 'Being packed'],
  ['rejected', 'rejected', {}, 'refunded'],
  ['refunding', 'rejected', { paymentStatus: 'refund_pending' }, 'refunding'],
  ['delivered', 'delivered', {}, 'Delivered'],
  ['cancelled', 'cancelled', {}, 'Cancelled'],
];

for (const [name, status, overrides, expectedText] of STATUS_CASES) {
  test(`order status: ${name}`, async ({ page }) => {
    const patient = await createReorderPatient();
    await createTestOrder(patient, status, overrides);
    await openOrdersPage(page, patient);
    await captureOrderScreen(page, `status-${name}`, expectedText);
  });
}

test('order status: pending payment', async ({ page }) => {
  const patient = await createReorderPatient();
  await createPendingPaymentOrder(patient);
  await openOrdersPage(page, patient);
  await captureOrderScreen(page, 'status-pending', 'Confirming payment');
});

test('a dispatched order and the history', async ({ page }) => {
  const patient = await createTestPatient();
  await createOrderHistory(patient, 5);
  await createTestOrder(patient, 'dispatched');
  await openPreview(page, patient);
  await captureOrderScreen(page, 'today-card', 'Your parcel is on its way');
  await clickButton(page, /Your parcel/);
  await clickButton(page, 'Remind me at 8am');
  await captureOrderScreen(page, 'status-dispatched', "We'll remind you");
  await clickButton(page, /Past orders/);
  await page.getByText('Treatment · Delivered').nth(4).waitFor();
  await captureOrderScreen(page, 'history', 'Past orders');
  await page.getByText('Treatment · Delivered').last().click();
  await captureOrderScreen(page, 'details', 'Order details');
  await page.getByText('Message the pharmacy').scrollIntoViewIfNeeded();
  await captureOrderScreen(page, 'details-end', 'Your health check-in');
  await page.getByRole('tab', { name: 'Orders' }).click();
  await setOnline(page, false);
  await page.getByText('the last update').scrollIntoViewIfNeeded();
  await captureOrderScreen(page, 'offline', 'the last update');
});

test('two active orders and cancelling', async ({ page }) => {
  const patient = await createTestPatient();
  await createTestOrder(patient, 'in_review');
  await createTestOrder(patient, 'awaiting_payment', { kind: 'supplements' });
  await openOrdersPage(page, patient);
  await captureOrderScreen(page, 'two-active', 'Awaiting payment');
  await clickButton(page, 'Cancel order');
  await setOnline(page, false);
  await clickButton(page, 'Yes, cancel it');
  await captureOrderScreen(page, 'cancel-failed', "We couldn't cancel");
});

test('a patient without orders or addresses', async ({ page }) => {
  await openOrdersPage(page, await createTestPatient());
  await captureOrderScreen(page, 'no-date', 'No date yet');
  await clickButton(page, /Past orders/);
  await captureOrderScreen(page, 'history-empty', 'No orders yet');
  await clickButton(page, 'Back');
  await clickButton(page, /Delivery addresses/);
  await captureOrderScreen(page, 'addresses-empty', 'No saved addresses');
  await clickButton(page, 'Add an address');
  await page.getByLabel('Address line 1').fill('Flat 4, The Old Printworks');
  await page.getByLabel('Postcode').fill('N5');
  await clickButton(page, 'Save address');
  await captureOrderScreen(page, 'address-invalid', 'Enter a full UK postcode');
  await page.getByLabel('Town or city').fill('London');
  await page.getByLabel('Postcode').fill('n51aa');
  await clickButton(page, 'Save address');
  await captureOrderScreen(page, 'addresses', 'London, N5 1AA');
});

test('a phone that has not loaded any order', async ({ page }) => {
  // Sign-in reads one document, so only queries are blocked.
  await page.route(/Firestore\/Listen/, route =>
    route.request().postData()?.includes('structuredQuery')
      ? route.abort()
      : route.fallback(),
  );
  await openOrdersPage(page, await createTestPatient());
  await page.getByLabel('Loading your orders').waitFor();
  await captureScreen(page, 'orders/loading');
  await clickButton(page, /Supplements/);
  await captureOrderScreen(page, 'shop-loading', 'a pharmacist checks');
  await captureOrderScreen(page, 'shop-error', "We couldn't load the shop");
  await clickButton(page, 'Back');
  await setOnline(page, false);
  await captureOrderScreen(page, 'offline-empty', "We'll load your orders");
});
