import type { Page } from '@playwright/test';
import {
  DAY_MS,
  HOUR_MS,
  reviewOrderCallable,
  type Order,
} from '@sorrel/domain';
import { getEmulatorAdmin } from '../../../dev/emulatorAdmin';
import { SAMPLE_CHECK_IN } from '../../../dev/seed/pharmacy/patients';
import {
  createTestOrder,
  listAuditEvents,
  readServerOpenDate,
  readServerOrder,
} from '../../support/testOrders';
import { createTestServer } from '../../support/testServer';
import { createTestPatient, createTestStaff } from '../../support/testUsers';
import {
  failNextCall,
  getButton,
  getCard,
  getField,
  interceptCall,
  openNewOrder,
  openPath,
  pickDateInNextMonth,
  searchList,
} from './support/actions';
import { expect, test } from './support/staffFixtures';

/** Lists orderCount new orders in the queue and returns them, oldest first. */
async function openQueue(page: Page, orderCount: number): Promise<Order[]> {
  const patient = await createTestPatient();
  const orders: Order[] = [];
  for (let index = 0; index < orderCount; index += 1) {
    orders.push(
      await createTestOrder(patient, 'in_review', { kind: 'supplements' }),
    );
  }
  await openPath(page, '/review');
  await searchList(page, patient.email);
  return orders;
}

async function selectOrder(page: Page, { reference }: Order): Promise<void> {
  await page.getByRole('list', { name: 'Review' }).getByText(reference).click();
  await expect(page.getByText(`Order ${reference}`)).toBeVisible();
}

test('adds an overdue order to the top of the open queue', async ({
  pharmacistPage: page,
}) => {
  const patient = await createTestPatient();
  const recentOrder = await createTestOrder(patient, 'in_review', {
    kind: 'supplements',
  });
  await openPath(page, '/review');
  await searchList(page, patient.email);

  await createTestOrder(patient, 'in_review', {
    createdAt: Date.now() - 26.5 * HOUR_MS,
  });

  await expect(page.getByRole('listitem')).toContainText([
    /26 h\s*Overdue/,
    recentOrder.reference,
  ]);
});

test('shows the check-in beside the previous one', async ({
  pharmacistPage: page,
}) => {
  const patient = await createTestPatient();
  await createTestOrder(patient, 'delivered', {
    createdAt: Date.now() - 28 * DAY_MS,
    checkIn: { ...SAMPLE_CHECK_IN, weightKg: 94.5 },
  });
  const order = await createTestOrder(patient, 'in_review', {
    checkIn: { ...SAMPLE_CHECK_IN, weightKg: 92.1 },
  });

  await openPath(page, `/review/${order.id}`);

  await expect(
    page.getByRole('row', { name: /^Weight/ }).getByRole('cell'),
  ).toHaveText(['92.1 kg', '94.5 kg']);
});

test('counts the Yes answers and the note above the check-in', async ({
  pharmacistPage: page,
}) => {
  await openNewOrder(page, '/orders', 'in_review', {
    checkIn: {
      ...SAMPLE_CHECK_IN,
      sideEffects: { isYes: true, details: 'Headache' },
      note: 'Please call me',
    },
  });

  await expect(getCard(page, 'Check-in')).toContainText('2 answers to read');
});

test('approves by keyboard and opens the next order', async ({
  pharmacistPage: page,
}) => {
  const patient = await createTestPatient();
  const order = await createTestOrder(patient, 'in_review');
  const nextOrder = await createTestOrder(patient, 'in_review', {
    kind: 'supplements',
  });
  await openPath(page, '/review');

  await page.keyboard.press('/');
  await page.keyboard.insertText(patient.email);
  await expect(page.getByRole('listitem')).toHaveCount(2);
  await page.keyboard.press('Escape');
  await page.keyboard.press('j');
  await expect(getButton(page, 'Approve and next')).toBeEnabled();
  await page.keyboard.press('a');
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL(new RegExp(`/review/${nextOrder.id}$`));
  expect((await readServerOrder(order.id)).status).toBe('approved');
});

test('does not approve when text is typed outside a field', async ({
  pharmacistPage: page,
}) => {
  await openNewOrder(page, '/orders', 'in_review');
  // A held call would leave the button disabled.
  await page.route('**/reviewOrder', () => undefined);

  await page.keyboard.type('had a chat\n');

  await expect(getButton(page, 'Approve')).toBeEnabled();
});

test('disables Approve when an order first appears in the queue', async ({
  pharmacistPage: page,
}) => {
  const [order] = await openQueue(page, 1);
  const firstButtonState = page.waitForFunction(() => {
    const button = Array.from(document.querySelectorAll('button')).find(
      ({ textContent }) => textContent === 'Approve and next',
    );
    return button && { isDisabled: button.disabled };
  });

  await selectOrder(page, order);

  expect(await (await firstButtonState).jsonValue()).toEqual({
    isDisabled: true,
  });
});

test('keeps each note with its own order', async ({ pharmacistPage: page }) => {
  const [firstOrder, secondOrder] = await openQueue(page, 2);
  await selectOrder(page, firstOrder);
  await getField(page, 'Review note').fill('Spoke by phone');

  await selectOrder(page, secondOrder);
  await expect(getField(page, 'Review note')).toHaveValue('');
  await selectOrder(page, firstOrder);

  await expect(getField(page, 'Review note')).toHaveValue('Spoke by phone');
});

test('names the order whose decision fails after another has opened', async ({
  pharmacistPage: page,
}) => {
  const [firstOrder, secondOrder] = await openQueue(page, 2);
  await selectOrder(page, firstOrder);
  const call = await interceptCall(page, 'reviewOrder', () =>
    getButton(page, 'Approve and next').click(),
  );
  await selectOrder(page, secondOrder);

  await call.abort();

  await expect(page.getByRole('alert')).toContainText(firstOrder.reference);
});

test('continues from an open order that has left the queue', async ({
  pharmacistPage: page,
}) => {
  const [, secondOrder, thirdOrder] = await openQueue(page, 3);
  await selectOrder(page, secondOrder);
  await getEmulatorAdmin()
    .firestore.doc(`orders/${secondOrder.id}`)
    .update({ status: 'cancelled' });
  await expect(
    page.getByRole('list', { name: 'Review' }).getByRole('listitem'),
  ).toHaveCount(2);

  await page.keyboard.press('j');

  await expect(page.getByText(`Order ${thirdOrder.reference}`)).toBeVisible();
});

test('keeps the note after a failure and saves it on the retry', async ({
  pharmacistPage: page,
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
  pharmacistPage: page,
}) => {
  const patient = await createTestPatient();
  const order = await createTestOrder(patient, 'in_review');
  await openPath(page, `/orders/${order.id}`);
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

test('rejects and refunds only once there is a reason', async ({
  pharmacistPage: page,
}) => {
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
  pharmacistPage: page,
}) => {
  const order = await openNewOrder(page, '/orders', 'in_review');
  await getField(page, 'Review note').fill('Second opinion');

  const call = await interceptCall(page, 'reviewOrder', () =>
    getButton(page, 'Approve').click(),
  );
  await createTestServer().call(
    reviewOrderCallable,
    await createTestStaff('pharmacist', 'Dev Patel'),
    { ...call.request().postDataJSON().data, note: null },
  );
  await call.continue();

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
  assistantPage: page,
}) => {
  const order = await createTestOrder(await createTestPatient(), 'in_review');

  await openPath(page, `/review/${order.id}`);

  await expect(getButton(page, 'Approve and next')).toBeDisabled();
  await expect(getButton(page, 'Reject and refund')).toBeDisabled();
  await expect(page.getByText('Only a pharmacist can approve')).toBeVisible();
});
