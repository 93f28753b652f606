import type { Page } from '@playwright/test';
import { MINUTE_MS } from '@sorrel/domain';
import { getEmulatorAdmin } from '../../../dev/emulatorAdmin';
import { writeMessages } from '../../../dev/seed/messageDocuments';

export async function openMessagesTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /^Messages/ }).click();
}

export async function sendMessage(page: Page, body: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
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
