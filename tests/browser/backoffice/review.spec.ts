import { DAY_MS, HOUR_MS } from '@sorrel/domain';
import { SAMPLE_CHECK_IN } from '../../../dev/seed/pharmacy/patients';
import {
  createTestOrder,
  listAuditEvents,
  readServerOpenDate,
  readServerOrder,
} from '../../support/testOrders';
import { createTestPatient, createTestStaff } from '../../support/testUsers';
import { openBackoffice } from '../support/backoffice';
import { expect, test } from '../support/fixtures';
import {
  failNextCall,
  getButton,
  getCard,
  getField,
  openAsStaff,
  openNewOrder,
  pickDateInNextMonth,
  searchList,
} from './support/actions';

test('adds an overdue order to the top of the open queue', async ({ page }) => {
  const patient = await createTestPatient();
  const recentOrder = await createTestOrder(patient, 'in_review', {
    kind: 'supplements',
  });
  await openAsStaff(page, 'pharmacist', '/review');
  await searchList(page, patient.email);

  await createTestOrder(patient, 'in_review', {
    createdAt: Date.now() - 26.5 * HOUR_MS,
  });

  await expect(page.getByRole('listitem')).toContainText([
    /26 h\s*Overdue/,
    recentOrder.reference,
  ]);
});

test('shows the check-in beside the previous one', async ({ page }) => {
  const patient = await createTestPatient();
  await createTestOrder(patient, 'delivered', {
    createdAt: Date.now() - 28 * DAY_MS,
    checkIn: { ...SAMPLE_CHECK_IN, weightKg: 94.5 },
  });
  const order = await createTestOrder(patient, 'in_review', {
    checkIn: { ...SAMPLE_CHECK_IN, weightKg: 92.1 },
  });

  await openAsStaff(page, 'pharmacist', `/review/${order.id}`);

  await expect(
    page.getByRole('row', { name: /^Weight/ }).getByRole('cell'),
  ).toHaveText(['92.1 kg', '94.5 kg']);
});

test('approves by keyboard and opens the next order', async ({ page }) => {
  const patient = await createTestPatient();
  const order = await createTestOrder(patient, 'in_review');
  const nextOrder = await createTestOrder(patient, 'in_review', {
    kind: 'supplements',
  });
  await openAsStaff(page, 'pharmacist', '/review');

  await page.keyboard.press('/');
  await page.keyboard.insertText(patient.email);
  await expect(page.getByRole('listitem')).toHaveCount(2);
  await page.keyboard.press('Escape');
  await page.keyboard.press('j');
  await expect(page.getByRole('row', { name: /^Weight/ })).toBeVisible();
  await page.keyboard.press('a');
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL(new RegExp(`/review/${nextOrder.id}$`));
  expect((await readServerOrder(order.id)).status).toBe('approved');
});

test('keeps the note after a failure and saves it on the retry', async ({
  page,
}) => {
  await openNewOrder(page, '/orders', 'in_review');
  await getField(page, 'Review note').fill('Spoke by phone');
  await failNextCall(page, 'reviewOrder');

  await getButton(page, 'Approve').click();
  await expect(page.getByRole('alert')).toContainText("couldn't confirm");
  await getButton(page, 'Approve').click();

  await expect(getCard(page, 'History')).toContainText('Spoke by phone');
});

test('approves with another date only once it has a reason', async ({
  page,
}) => {
  const patient = await createTestPatient();
  const order = await createTestOrder(patient, 'in_review');
  await openAsStaff(page, 'pharmacist', `/orders/${order.id}`);
  await pickDateInNextMonth(page);

  await getButton(page, 'Approve').click();
  await expect(
    page.getByText('Give a reason for changing the date'),
  ).toBeVisible();
  await getField(page, 'Reason for changing the date').fill('Has spare supply');
  await getButton(page, 'Approve').click();

  await expect(getCard(page, 'History')).toContainText('Has spare supply');
  expect(await readServerOpenDate(patient)).toMatch(/-15$/);
});

test('rejects and refunds only once there is a reason', async ({ page }) => {
  const order = await openNewOrder(page, '/orders', 'in_review');
  await getButton(page, 'Reject and refund').click();

  await getButton(page, 'Reject and refund £149.00').click();
  await expect(page.getByText('Give the patient a reason')).toBeVisible();
  await getField(page, 'Reason for the patient').fill(
    'Please see your GP first',
  );
  await getButton(page, 'Reject and refund £149.00').click();

  await expect(getCard(page, 'Items')).toContainText('Refunded');
  expect((await readServerOrder(order.id)).rejectionReason).toBe(
    'Please see your GP first',
  );
});

test('tells the second of two pharmacists who decide at once', async ({
  page,
  context,
}) => {
  const order = await openNewOrder(page, '/orders', 'in_review');
  const firstPage = await context.newPage();
  await openBackoffice(
    firstPage,
    await createTestStaff('pharmacist', 'Dev Patel'),
    `/orders/${order.id}`,
  );
  await page.route('**/reviewOrder', async route => {
    await firstPage.getByText(`${order.reference} approved`).waitFor();
    await route.continue();
  });
  await getField(page, 'Review note').fill('Second opinion');

  await getButton(page, 'Approve').click();
  await getButton(firstPage, 'Approve').click();

  await expect(page.getByRole('alert')).toContainText(
    'Another pharmacist decided this order first',
  );
  await expect(page.getByText('Approved by Dev Patel')).toBeVisible();
  await expect(getCard(page, 'Your draft note')).toContainText(
    'Second opinion',
  );
  const events = await listAuditEvents('orderId', order.id);
  expect(
    events.filter(event => event.action === 'order_approved'),
  ).toHaveLength(1);
});

test('tells an assistant why the decision buttons are disabled', async ({
  page,
}) => {
  const order = await createTestOrder(await createTestPatient(), 'in_review');

  await openAsStaff(page, 'assistant', `/review/${order.id}`);

  await expect(getButton(page, 'Approve and next')).toBeDisabled();
  await expect(getButton(page, 'Reject and refund')).toBeDisabled();
  await expect(page.getByText('Only a pharmacist can approve')).toBeVisible();
});
