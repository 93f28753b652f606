import type { Page } from '@playwright/test';
import { expect } from './fixtures';

export async function openHabitsTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Habits' }).click();
  await expect(page.getByRole('heading', { name: 'Badges' })).toBeVisible();
}

export async function chooseFocus(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Choose focus' }).click();
  await page.getByRole('radio', { name: title }).click();
  await expect(page.getByRole('radio')).toHaveCount(0);
}
