import type { Page } from '@playwright/test';
import { readPorts } from '../../../dev/nodeEnvironment';
import { getLoopbackUrl } from '../../../dev/ports';
import type { Credentials } from '../../../dev/preview/preview';
import { DESKTOP_VIEWPORT } from './viewports';

/** Opens `path` in a desktop window, and submits the sign-in form when `user` is given. */
export async function openBackoffice(
  page: Page,
  user?: Credentials,
  path = '/',
): Promise<void> {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(getLoopbackUrl(readPorts().backoffice) + path);
  if (user !== undefined) {
    await submitSignInForm(page, user);
  }
}

export async function submitSignInForm(
  page: Page,
  user: Credentials,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(user.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}
