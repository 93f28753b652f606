import type { Locator, Page, Route } from '@playwright/test';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { writeMessages } from '../../dev/seed/messageDocuments';
import { expect, test } from '../browser/support/fixtures';
import {
  createLongThread,
  openMessagesTab,
  scrollUntilVisible,
  sendMessage,
} from '../browser/support/messages';
import { openPreview, setClock, setOnline } from '../browser/support/preview';
import { SMALL_PHONE_VIEWPORT } from '../browser/support/viewports';
import { createTestPatient } from '../support/testUsers';
import { captureScreen } from './support/captureScreen';

const FRIDAY_NOON = '2026-01-09T12:00Z';
const SATURDAY_NOON = '2026-01-10T12:00Z';
const LISTEN_URL = /Firestore\/Listen/;

async function openThread(page: Page, now: string) {
  const patient = await createTestPatient();
  await writeMessages(getEmulatorAdmin().firestore, patient.uid, [
    {
      author: 'patient',
      body: 'Could my next delivery go to my work address?',
      sentAt: Date.parse('2026-01-07T09:14Z'),
    },
    {
      author: 'pharmacist',
      body: 'Of course. Choose it at step 2 when you reorder. Someone will need to be there to take the parcel.',
      sentAt: Date.parse('2026-01-07T09:32Z'),
    },
    {
      author: 'patient',
      body: 'Perfect, thank you',
      sentAt: Date.parse('2026-01-09T08:05Z'),
    },
    {
      author: 'assistant',
      body: "You're welcome.",
      sentAt: Date.parse('2026-01-09T09:10Z'),
      isUnread: true,
    },
  ]);
  await openPreview(page, patient);
  await setClock(page, now);
}

/** Sign-in needs Firestore, so the route applies from a restart without a cache. */
async function openWithListenRoute(
  page: Page,
  handleRoute: (route: Route) => unknown,
) {
  await openPreview(page, await createTestPatient());
  await setClock(page, FRIDAY_NOON);
  await page.route(LISTEN_URL, handleRoute);
  await page.addInitScript(() =>
    Object.keys(localStorage)
      .filter(key => key.endsWith('messageHistory'))
      .forEach(key => localStorage.removeItem(key)),
  );
  await page.reload();
  await openMessagesTab(page);
}

async function captureState(page: Page, name: string, visibleText: string) {
  await expect(page.getByText(visibleText)).toBeVisible();
  await captureScreen(page, `messages/${name}`);
}

test('during service hours', async ({ page }) => {
  await openThread(page, FRIDAY_NOON);
  await expect(page.getByLabel('Messages, 1 unread')).toBeVisible();
  await captureScreen(page, 'messages/unread-badge');
  await openMessagesTab(page);
  await captureState(page, 'thread', 'Here until 5pm today');

  const composer = page.getByRole('textbox', { name: 'Message' });
  await composer.fill('I have a question about my order. '.repeat(56));
  await captureState(page, 'near-limit', '/ 2,000');
  await composer.fill('I have a question about my order. '.repeat(60));
  await captureState(page, 'too-long', 'Too long to send');
});

// A delivered message shows the server's time, so the clock is not set here.
test('sending', async ({ page }) => {
  const patient = await createTestPatient();
  await openPreview(page, patient);
  await openMessagesTab(page);
  await sendMessage(page, 'Is the box plain?');
  await captureState(page, 'sent', '· Sent');

  // The rules refuse a write from an account that is not active.
  await getEmulatorAdmin()
    .firestore.doc(`accounts/${patient.uid}`)
    .update({ status: 'deleting' });
  await sendMessage(page, 'One more question');
  await captureState(page, 'refused', 'Not sent');
});

test('outside service hours', async ({ page }) => {
  await openThread(page, SATURDAY_NOON);
  await openMessagesTab(page);
  await expect(page.getByText("You're welcome.")).toBeVisible();
  await captureState(page, 'out-of-hours', 'Back on Monday at 9am');

  await setOnline(page, false);
  await sendMessage(page, "I'm away from the 30th. Can it arrive before then?");
  await captureState(page, 'offline-queued', "Will send when you're online");

  await page.getByRole('button', { name: 'Get medical help' }).click();
  await captureState(page, 'medical-help', 'Call 999 or go to A&E');
});

/** Scrolls on the small phone, whose scroll position also shows the row on the large one. */
async function captureOlderMessagesRow(page: Page, name: string, row: Locator) {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await scrollUntilVisible(page, row);
  await captureScreen(page, `messages/${name}`);
}

test('earlier messages', async ({ page }) => {
  const patient = await createTestPatient();
  await createLongThread(patient.uid, 34);
  await openPreview(page, patient);
  await openMessagesTab(page);
  await expect(page.getByText('Message 34')).toBeVisible();

  await setOnline(page, false);
  await captureOlderMessagesRow(
    page,
    'earlier-offline',
    page.getByText('Connect to see earlier messages'),
  );

  // Firestore fails a query once its connection has had no response for 10 s.
  await page.route(LISTEN_URL, () => undefined);
  await setOnline(page, true);
  const button = page.getByRole('button', { name: 'Show earlier messages' });
  await button.click({ force: true });
  await captureOlderMessagesRow(page, 'earlier-loading', button);
  const failure = page.getByText("We couldn't load earlier messages");
  await expect(failure).toBeVisible();
  await captureOlderMessagesRow(page, 'earlier-failed', failure);
});

test('empty', async ({ page }) => {
  await openPreview(page, await createTestPatient());
  await setClock(page, FRIDAY_NOON);
  await openMessagesTab(page);
  await captureState(page, 'empty', 'How can we help?');
});

test('loading', async ({ page }) => {
  await openWithListenRoute(page, () => undefined);
  await expect(page.getByLabel('Loading messages')).toBeVisible();
  await captureScreen(page, 'messages/loading');
});

test('failed to load', async ({ page }) => {
  await openWithListenRoute(page, route => route.abort());
  await captureState(page, 'load-failed', "We couldn't check for new messages");
});
