import { formatTrackingNumber } from '@sorrel/domain';
import { readServerOrder } from '../../support/testOrders';
import { createTestTrackingNumber } from '../../support/testTracking';
import { getButton, getCard, getField, openNewOrder } from './support/actions';
import { expect, test } from './support/staffFixtures';

test('dispatches with a normalized tracking number', async ({
  assistantPage: page,
}) => {
  const order = await openNewOrder(page, '/dispatch', 'approved');
  const trackingNumber = createTestTrackingNumber();

  await getField(page, 'Tracking number').fill(
    formatTrackingNumber(trackingNumber).toLowerCase(),
  );
  await page.keyboard.press('Enter');

  await expect(
    page.getByText(`${order.reference} for Alex Morgan dispatched`),
  ).toBeVisible();
  expect(await readServerOrder(order.id)).toMatchObject({
    status: 'dispatched',
    carrier: 'royal_mail',
    trackingNumber,
  });
});

test('dispatches with an unknown tracking format only after confirmation', async ({
  assistantPage: page,
}) => {
  const order = await openNewOrder(page, '/orders', 'approved');

  const trackingNumber = `XYZ${createTestTrackingNumber()}`;
  await getField(page, 'Tracking number').fill(trackingNumber);
  await getButton(page, 'Dispatch').click();
  await expect(page.getByRole('alert')).toContainText(
    "doesn't look like a number from Royal Mail",
  );
  expect((await readServerOrder(order.id)).status).toBe('approved');
  await getButton(page, 'Use it anyway').click();

  await expect(getCard(page, 'Delivery')).toContainText(trackingNumber);
});

test('corrects the carrier and tracking number', async ({
  assistantPage: page,
}) => {
  await openNewOrder(page, '/dispatch', 'dispatched');

  await getButton(page, 'Correct tracking').click();
  await page.getByLabel('Carrier').selectOption('DPD');
  const dpdNumber = `1${Date.now()}`;
  await getField(page, 'Tracking number').fill(dpdNumber);
  await getButton(page, 'Save').click();

  await expect(getCard(page, 'History')).toContainText(`DPD ${dpdNumber}`);
});

test('marks an order delivered', async ({ assistantPage: page }) => {
  await openNewOrder(page, '/dispatch', 'dispatched');

  await getButton(page, 'Mark delivered').click();
  await getButton(page, 'Yes, it has arrived').click();

  await expect(page.getByText(/^Delivered on/)).toBeVisible();
});
