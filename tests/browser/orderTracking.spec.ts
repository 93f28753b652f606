import { formatTrackingNumber } from '@sorrel/domain';
import { createTestOrder, readServerOrder } from '../support/testOrders';
import { createTestTrackingNumber } from '../support/testTracking';
import { createTestPatient, createTestStaff } from '../support/testUsers';
import { openBackoffice } from './support/backoffice';
import { expect, test } from './support/fixtures';
import { getFakePlatform, openPreview } from './support/preview';

test('acceptance 10: a dispatch in the back office shows the stage and a copyable number within 5 s', async ({
  page,
  context,
}) => {
  const patient = await createTestPatient();
  const order = await createTestOrder(patient, 'approved');
  const trackingNumber = createTestTrackingNumber();
  await openPreview(page, patient);
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByText('Being packed')).toBeVisible();
  const staffPage = await context.newPage();
  await openBackoffice(
    staffPage,
    await createTestStaff('assistant'),
    `/dispatch/${order.id}`,
  );

  await staffPage.getByLabel('Tracking number').fill(trackingNumber);
  await staffPage.getByRole('button', { name: /^Dispatch/ }).click();
  // The 5 s start at the status change, after the emulator's cold start.
  await expect
    .poll(async () => (await readServerOrder(order.id)).status, {
      intervals: [50],
    })
    .toBe('dispatched');

  await expect(
    page.getByText(formatTrackingNumber(trackingNumber)),
  ).toBeVisible({
    timeout: 5_000,
  });
  await expect(
    page.getByRole('listitem', { name: 'Dispatched, current stage' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Copy tracking number' }).click();
  const fakes = await getFakePlatform(page);
  expect(await fakes.evaluate(({ clipboard }) => clipboard.copiedText)).toBe(
    trackingNumber,
  );
});
