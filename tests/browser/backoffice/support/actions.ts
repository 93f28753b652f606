import type { Locator, Page } from '@playwright/test';
import type { Order, OrderStatus, StaffRole } from '@sorrel/domain';
import { createTestOrder } from '../../../support/testOrders';
import { createTestPatient, createTestStaff } from '../../../support/testUsers';
import { openBackoffice } from '../../support/backoffice';
import { expect } from '../../support/fixtures';

export async function openAsStaff(
  page: Page,
  role: StaffRole,
  path: string,
): Promise<void> {
  await openBackoffice(page, await createTestStaff(role), path);
  await waitUntilLoaded(page);
}

/** Creates a patient with one order and opens it at `${basePath}/${id}` as a pharmacist. */
export async function openNewOrder(
  page: Page,
  basePath: string,
  status: OrderStatus,
  overrides: Partial<Order> = {},
): Promise<Order> {
  const order = await createTestOrder(
    await createTestPatient(),
    status,
    overrides,
  );
  await openAsStaff(page, 'pharmacist', `${basePath}/${order.id}`);
  return order;
}

/** Loads path in a tab that is already signed in. */
export async function openPath(page: Page, path: string): Promise<void> {
  await openBackoffice(page, undefined, path);
  await waitUntilLoaded(page);
}

export async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.getByRole('navigation')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getCard(page: Page, name: string): Locator {
  return page.getByRole('region', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function searchList(page: Page, text: string): Promise<void> {
  await page.getByRole('searchbox').fill(text);
  // The search is debounced, and starts when React Router stores it in the history entry.
  await page.waitForFunction(
    expected => history.state?.usr?.searchText === expected,
    text.trim(),
  );
  await waitUntilLoaded(page);
}

/** Picks the 15th of the month after the one that the date field shows. */
export async function pickDateInNextMonth(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Next order opens' }).click();
  await getButton(page, 'Next month').click();
  await page.getByRole('button', { name: /^15 \w+ \d{4}$/ }).click();
}

export async function failNextCall(
  page: Page,
  functionName: string,
): Promise<void> {
  await page.route(`**/${functionName}`, route => route.abort(), { times: 1 });
}

export async function chooseImage(
  page: Page,
  mimeType: string,
  buffer: Buffer,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose an image').click();
  await (await fileChooser).setFiles({ name: 'upload', mimeType, buffer });
}
