import { expect, type Locator, type Page } from '@playwright/test';
import { MINUTE_MS } from '@sorrel/domain';
import { getEmulatorAdmin } from '../../../dev/emulatorAdmin';
import { writeMessages } from '../../../dev/seed/messageDocuments';

/** Inside the thread at both phone sizes. */
const THREAD_POINT = { x: 160, y: 400 };

export async function openMessagesTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /^Messages/ }).click();
}

export async function sendMessage(page: Page, body: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Scrolls a thread from createLongThread towards its start. */
export async function scrollUntilVisible(
  page: Page,
  target: Locator,
): Promise<void> {
  await page.mouse.move(THREAD_POINT.x, THREAD_POINT.y);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(target).toBeInViewport({ timeout: 500 });
  }).toPass();
}

/** Writes "Message 1" to "Message <messageCount>", a minute apart. */
export async function createLongThread(
  userId: string,
  messageCount: number,
): Promise<void> {
  await writeMessages(
    getEmulatorAdmin().firestore,
    userId,
    Array.from({ length: messageCount }, (_, index) => ({
      author: index % 2 === 0 ? 'patient' : 'pharmacist',
      body: `Message ${index + 1}`,
      sentAt: Date.now() - (messageCount - index) * MINUTE_MS,
    })),
  );
}
