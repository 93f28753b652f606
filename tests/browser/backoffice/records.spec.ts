import { randomUUID } from 'node:crypto';
import { createTestOrder, readServerOpenDate } from '../../support/testOrders';
import { createTestPatient } from '../../support/testUsers';
import {
  getButton,
  getCard,
  getField,
  openAsStaff,
  openNewOrder,
  openPath,
  pickDateInNextMonth,
  searchList,
} from './support/actions';
import { expect, test } from './support/staffFixtures';

test.describe('All orders', () => {
  test('finds an order by a loosely typed reference', async ({
    assistantPage: page,
  }) => {
    const order = await createTestOrder(await createTestPatient(), 'delivered');
    await openPath(page, '/orders');

    await searchList(page, order.reference.replace('SR-', ' sr '));

    await expect(page.getByRole('table').getByRole('link')).toHaveText([
      order.reference,
    ]);
  });

  test('restores the filter and search after Back', async ({
    assistantPage: page,
  }) => {
    const patient = await createTestPatient();
    await createTestOrder(patient, 'delivered');
    const order = await createTestOrder(patient, 'cancelled');
    await openPath(page, '/orders');
    await page.getByLabel('Status').selectOption('Cancelled');
    await searchList(page, patient.email);

    await page.getByRole('link', { name: order.reference }).click();
    await getButton(page, 'Back').click();

    await expect(page.getByRole('table').getByRole('link')).toHaveText([
      order.reference,
    ]);
  });

  test('retries a failed refund', async ({ pharmacistPage: page }) => {
    await openNewOrder(page, '/orders', 'rejected', {
      paymentStatus: 'refund_failed',
      refundedAt: null,
    });

    await getButton(page, 'Retry refund').click();

    await expect(getCard(page, 'Items')).toContainText('Refunded');
  });

  test('shows a not-found state for a malformed order id', async ({
    assistantPage: page,
  }) => {
    await openPath(page, '/orders/a%2Fb');

    await expect(page.getByRole('heading')).toHaveText(
      "We couldn't find this order",
    );
  });
});

test.describe('Patients', () => {
  test('finds a patient by a surname typed without punctuation', async ({
    assistantPage: page,
  }) => {
    const suffix = randomUUID().slice(0, 8);
    await createTestPatient({ name: `Zoë O’Néill${suffix}` });
    await openPath(page, '/patients');

    await searchList(page, `ONEILL${suffix}`);

    await expect(page.getByRole('table').getByRole('link')).toHaveText([
      `Zoë O’Néill${suffix}`,
    ]);
  });

  test('lets a pharmacist change the next-order date', async ({
    pharmacistPage: page,
  }) => {
    const patient = await createTestPatient();
    await openPath(page, `/patients/${patient.uid}`);

    await getButton(page, 'Set date').click();
    await pickDateInNextMonth(page);
    await getField(page, 'Reason').fill('GP letter received');
    await getButton(page, 'Save date').click();

    await expect(getCard(page, 'Next order')).toContainText(/Opens on \w+ 15 /);
    expect(await readServerOpenDate(patient)).toMatch(/-15$/);
  });

  test('tells an assistant why the date cannot be changed', async ({
    assistantPage: page,
  }) => {
    await openPath(page, `/patients/${(await createTestPatient()).uid}`);

    await expect(getButton(page, 'Set date')).toBeDisabled();
    await expect(
      page.getByText('Only a pharmacist can change this date'),
    ).toBeVisible();
  });
});

test.describe('Audit log', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('shows who did what at which UK time', async ({ page }) => {
    const order = await createTestOrder(
      await createTestPatient(),
      'cancelled',
      { createdAt: Date.parse('2026-06-30T23:30:00Z') },
    );
    await openAsStaff(page, 'assistant', '/audit?filter=order_created');

    await searchList(page, order.reference);

    await expect(page.getByRole('cell')).toHaveText([
      '1 Jul 2026, 00:30',
      'Patient',
      'Order created',
      'Alex Morgan',
      order.reference,
    ]);
  });
});
