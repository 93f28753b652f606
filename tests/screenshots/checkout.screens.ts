import type { Page } from '@playwright/test';
import type { Order } from '@sorrel/domain';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { TREATMENT_PRODUCT } from '../../dev/seed/pharmacy/products';
import { getOrders } from '../../functions/src/orders/orderCollection';
import { test } from '../browser/support/fixtures';
import { clickButton, setOnline } from '../browser/support/preview';
import {
  createReorderPatient,
  saveTestAddress,
} from '../support/orderPatients';
import { createTestOrder } from '../support/testOrders';
import { captureOrderScreen, openOrdersPage } from './support/orderPages';

async function openPaymentStep(page: Page): Promise<Order> {
  const patient = await createReorderPatient();
  const order = await createTestOrder(patient, 'awaiting_payment');
  await openOrdersPage(page, patient);
  await clickButton(page, 'Finish and pay');
  await captureOrderScreen(page, 'checkout-resumed', 'still right?');
  await clickButton(page, 'Confirm and continue');
  await clickButton(page, 'Continue');
  return order;
}

test('checkout steps', async ({ page }) => {
  const patient = await createReorderPatient({ postcode: '' });
  await saveTestAddress(patient, {
    id: 'work',
    line1: 'Northgate House',
    line2: '48 Wellington Street',
  });
  await openOrdersPage(page, patient);
  await clickButton(page, 'Reorder');
  await captureOrderScreen(page, 'checkout-check-in', 'Health check-in');
  await page.getByRole('radio', { name: 'Side effects: Yes' }).click();
  await clickButton(page, 'Continue');
  await captureOrderScreen(page, 'checkout-check-in-errors', 'answers to go');
  await page.getByLabel('Your current weight').fill('92.1');
  for (const radio of await page.getByRole('radio', { name: /: No$/ }).all()) {
    await radio.click();
  }
  await clickButton(page, 'Continue');
  await captureOrderScreen(page, 'checkout-address', 'Northgate House');
  await clickButton(page, 'Continue');
  await captureOrderScreen(page, 'checkout-blocked', 'Pay £149.00');
});

test('payment outcomes', async ({ page }) => {
  await openPaymentStep(page);
  await captureOrderScreen(page, 'checkout-ready', 'Pay £149.00');
  await setOnline(page, false);
  await captureOrderScreen(page, 'checkout-offline', "We've kept");
  await setOnline(page, true);
  await clickButton(page, 'Change card');
  await captureOrderScreen(page, 'checkout-cards', 'Pay with');
  await page.getByRole('radio', { name: 'Visa ending 0002' }).click();
  await clickButton(page, 'Pay £149.00');
  await captureOrderScreen(page, 'checkout-declined', 'Try another card');

  await page.route('**/checkPayment', route => route.abort());
  await clickButton(page, 'Change card');
  await page.getByRole('radio', { name: 'Mastercard ending 0408' }).click();
  await clickButton(page, 'Pay £149.00');
  await captureOrderScreen(page, 'checkout-confirming', 'Your bank is taking');
  await page.unroute('**/checkPayment');
  await captureOrderScreen(page, 'checkout-placed', 'Turn on reminders');
});

test('order paid with earlier details', async ({ page }) => {
  const order = await openPaymentStep(page);
  await page.getByRole('button', { name: 'Pay £149.00' }).waitFor();
  await getOrders(getEmulatorAdmin().firestore).doc(order.id).update({
    status: 'in_review',
    paymentStatus: 'paid',
    paidAt: Date.now(),
    'address.town': 'York',
  });
  await captureOrderScreen(page, 'checkout-placed-earlier', 'latest changes');
});

test('payments unavailable', async ({ page }) => {
  await page.route('**/getCheckoutOptions', route =>
    route.fulfill({
      json: {
        result: {
          isPaymentAvailable: false,
          cards: [],
          treatment: TREATMENT_PRODUCT,
        },
      },
    }),
  );
  await openPaymentStep(page);
  await captureOrderScreen(page, 'checkout-unavailable', 'are unavailable');
});

test('total fails to load', async ({ page }) => {
  await page.route('**/getCheckoutOptions', route => route.abort());
  await openPaymentStep(page);
  await captureOrderScreen(page, 'checkout-error', "couldn't load your total");
});
