import { expect, type Page } from '@playwright/test';
import { openPreview } from '../../browser/support/preview';
import type { TestUser } from '../../support/testUsers';
import { captureScreen } from './captureScreen';

export async function openOrdersPage(
  page: Page,
  patient: TestUser,
): Promise<void> {
  await openPreview(page, patient);
  await page.getByRole('tab', { name: 'Orders' }).click();
}

/** Captures `orders/<name>` once expectedText is visible. */
export async function captureOrderScreen(
  page: Page,
  name: string,
  expectedText: string,
): Promise<void> {
  await expect(
    page.getByText(expectedText).filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, `orders/${name}`);
}
