import type { Locator, Page, Route } from '@playwright/test';
import type { Order, OrderStatus, StaffRole } from '@sorrel/domain';
import { createTestOrder } from '../../../support/testOrders';
import { createTestPatient, createTestStaff } from '../../../support/testUsers';
import { openBackoffice } from '../../support/backoffice';
import { expect } from '../../support/fixtures';

const NOT_FOUND_TITLE = /^Page not found/;

export async function openAsStaff(
  page: Page,
  role: StaffRole,
  path: string,
): Promise<void> {
  await openBackoffice(page, await createTestStaff(role), path);
  await waitUntilLoaded(page);
}

/** Creates a patient with one order and opens it at `${basePath}/${id}`. */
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
  await openPath(page, `${basePath}/${order.id}`);
  return order;
}

/** Navigates without a page load: React Router reads the URL on each popstate event. */
function pushHistoryEntry(page: Page, path: string): Promise<void> {
  return page.evaluate(url => {
    history.pushState(null, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

export async function unmountCurrentPage(page: Page): Promise<void> {
  await pushHistoryEntry(page, '/unknown');
  await expect(page).toHaveTitle(NOT_FOUND_TITLE);
}

/** Opens path, with new component state and listeners, in a tab that is already signed in. */
export async function openPath(page: Page, path: string): Promise<void> {
  await unmountCurrentPage(page);
  await pushHistoryEntry(page, path);
  await expect(page).not.toHaveTitle(NOT_FOUND_TITLE);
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

/** Holds the next call of functionName, and resolves to its route once sendCall has made it. */
export async function interceptCall(
  page: Page,
  functionName: string,
  sendCall: () => Promise<void>,
): Promise<Route> {
  const routes: Route[] = [];
  await page.route(`**/${functionName}`, route => routes.push(route));
  await sendCall();
  await expect.poll(() => routes).toHaveLength(1);
  return routes[0];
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
