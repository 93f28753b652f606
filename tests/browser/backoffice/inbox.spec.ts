import type { Page } from '@playwright/test';
import { MINUTE_MS } from '@sorrel/domain';
import {
  saveTestMessage,
  listServerMessages,
} from '../../support/testMessages';
import { createTestPatient } from '../../support/testUsers';
import {
  getButton,
  getField,
  interceptCall,
  openNewOrder,
  openPath,
} from './support/actions';
import { expect, test } from './support/staffFixtures';

/** Returns the patient's uid. */
async function openUnansweredThread(
  page: Page,
  body = 'Hello',
): Promise<string> {
  const { uid } = await createTestPatient();
  await saveTestMessage(uid, { body, sentAt: Date.now() - MINUTE_MS });
  await openPath(page, `/messages/${uid}`);
  await expect(getButton(page, 'No reply needed')).toBeVisible();
  return uid;
}

test('marks a thread read when it is opened', async ({
  assistantPage: page,
}) => {
  const userId = await openUnansweredThread(page);

  await expect
    .poll(() => listServerMessages(userId))
    .toMatchObject([{ readAt: expect.any(Number) }]);
});

test('shows markup as typed', async ({ assistantPage: page }) => {
  await openUnansweredThread(page, '<b>hi</b>');

  await expect(page.getByRole('log')).toContainText('<b>hi</b>');
});

test('answers a thread with Ctrl+Enter', async ({ assistantPage: page }) => {
  await openUnansweredThread(page);

  await getField(page, 'Reply').fill('It left us today.');
  await page.keyboard.press('Control+Enter');

  await expect(page.getByRole('log')).toContainText('It left us today.');
  await expect(page.getByText('waiting since')).toBeHidden();
});

test('closes a thread that needs no reply', async ({ assistantPage: page }) => {
  await openUnansweredThread(page, 'Thanks!');

  await getButton(page, 'No reply needed').click();

  await expect(page.getByText('waiting since')).toBeHidden();
});

test('sends one message when a reply is retried after a lost response', async ({
  assistantPage: page,
}) => {
  const { uid } = await createTestPatient();
  await openPath(page, `/messages/${uid}`);
  await page.route(
    '**/sendStaffMessage',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getField(page, 'Reply').fill('On its way');

  await getButton(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText("couldn't confirm");
  await getButton(page, 'Send').click();

  await expect(getField(page, 'Reply')).toHaveValue('');
  expect(await listServerMessages(uid)).toMatchObject([{ body: 'On its way' }]);
});

test('clears a reply that is confirmed after its thread was reopened', async ({
  assistantPage: page,
}) => {
  const { uid } = await createTestPatient();
  await openPath(page, `/messages/${uid}`);
  await getField(page, 'Reply').fill('On its way');
  const call = await interceptCall(page, 'sendStaffMessage', () =>
    getButton(page, 'Send').click(),
  );
  await openPath(page, `/messages/${uid}`);

  await call.continue();

  await expect(getField(page, 'Reply')).toHaveValue('');
});

test("does not carry a draft into another patient's thread", async ({
  assistantPage: page,
}) => {
  await openPath(page, `/messages/${(await createTestPatient()).uid}`);
  await getField(page, 'Reply').fill('Half a reply');

  await openPath(page, `/messages/${(await createTestPatient()).uid}`);

  await expect(getField(page, 'Reply')).toHaveValue('');
});

test('refuses a reply of 2,001 characters', async ({ assistantPage: page }) => {
  const { uid } = await createTestPatient();
  await openPath(page, `/messages/${uid}`);

  await getField(page, 'Reply').fill('a'.repeat(2001));

  await expect(page.getByText('2,001 / 2,000')).toBeVisible();
  await expect(page.getByText('Shorten your message')).toBeVisible();
});

test('starts a thread from an order', async ({ assistantPage: page }) => {
  await openNewOrder(page, '/review', 'in_review');

  await page.getByRole('link', { name: 'Message patient' }).click();
  await getField(page, 'Reply').fill('Can we check one answer?');
  await getButton(page, 'Send').click();

  await expect(page.getByRole('log')).toContainText('Can we check one answer?');
});
