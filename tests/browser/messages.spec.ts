import type { BrowserContext, Page } from '@playwright/test';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { listPushTokens } from '../../functions/src/push/pushTokens';
import { saveTestMessage } from '../support/testMessages';
import { createTestOrder } from '../support/testOrders';
import {
  createTestPatient,
  createTestStaff,
  type TestUser,
} from '../support/testUsers';
import { openBackoffice } from './support/backoffice';
import { expect, test } from './support/fixtures';
import {
  createLongThread,
  openMessagesTab,
  scrollUntilVisible,
  sendMessage,
} from './support/messages';
import { openPreview, setClock } from './support/preview';
import { DESKTOP_VIEWPORT } from './support/viewports';

async function replyInBackoffice(
  context: BrowserContext,
  userId: string,
  body: string,
) {
  const backoffice = await context.newPage();
  await openBackoffice(
    backoffice,
    await createTestStaff('pharmacist'),
    `/messages/${userId}`,
  );
  await backoffice.getByRole('textbox', { name: 'Reply' }).fill(body);
  await backoffice.getByRole('button', { name: 'Send', exact: true }).click();
}

/** A desktop window shows pushes beside the phone frame. */
async function openWithPushToken(page: Page, patient: TestUser) {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openPreview(page, patient);
  await expect
    .poll(() => listPushTokens(getEmulatorAdmin().firestore, patient.uid))
    .toHaveLength(1);
}

test('acceptance 11: a message sent on Saturday shows the banner and reaches the back office', async ({
  page,
  context,
}) => {
  const patient = await createTestPatient();
  const body = `Can it arrive before the 30th? ${patient.uid}`;
  await openPreview(page, patient);
  await setClock(page, '2027-01-09T11:00Z');
  await openMessagesTab(page);

  await sendMessage(page, body);

  await expect(page.getByText('We reply Mon–Fri, 9–5')).toBeVisible();
  await expect(page.getByText('Back on Monday at 9am')).toBeVisible();
  const backoffice = await context.newPage();
  await openBackoffice(
    backoffice,
    await createTestStaff('assistant'),
    `/messages/${patient.uid}`,
  );
  await expect(
    backoffice.getByRole('log', { name: 'Conversation' }),
  ).toContainText(body);
});

test('a staff reply appears in the open thread without a refresh', async ({
  page,
  context,
}) => {
  const patient = await createTestPatient();
  await saveTestMessage(patient.uid);
  await openPreview(page, patient);
  await openMessagesTab(page);
  await expect(page.getByText(/· Sent$/)).toBeVisible();

  await replyInBackoffice(context, patient.uid, 'Yes, it can.');

  await expect(page.getByText('Yes, it can.')).toBeInViewport();
  await expect(page.getByText(/· Read$/)).toBeVisible();
});

test('a tap on the push for a reply opens Messages', async ({
  page,
  context,
}) => {
  const patient = await createTestPatient();
  await openWithPushToken(page, patient);
  await replyInBackoffice(context, patient.uid, 'Yes, it can.');

  await page.getByRole('button', { name: 'You have a new message' }).click();

  await expect(page.getByText('Yes, it can.')).toBeVisible();
});

test('a tap on the push for an approval opens Orders', async ({
  page,
  context,
}) => {
  const patient = await createTestPatient();
  const order = await createTestOrder(patient, 'in_review');
  await openWithPushToken(page, patient);
  const backoffice = await context.newPage();
  await openBackoffice(
    backoffice,
    await createTestStaff('pharmacist'),
    `/orders/${order.id}`,
  );
  await backoffice.getByRole('button', { name: 'Approve' }).click();

  await page
    .getByRole('button', { name: "There's an update on your order" })
    .click();

  await expect(page.getByText('Being packed')).toBeVisible();
});

test('scrolling up loads older messages', async ({ page }) => {
  const patient = await createTestPatient();
  await createLongThread(patient.uid, 34);
  await openPreview(page, patient);
  await openMessagesTab(page);
  const firstMessage = page.getByText('Message 1', { exact: true });

  await scrollUntilVisible(page, firstMessage);

  await expect(page.getByText('Show earlier messages')).toBeHidden();
});
