import type { JSHandle, Page } from '@playwright/test';
import type { FakePlatform } from '../../../dev/fakes/fakePlatform';
import type {
  Credentials,
  Preview,
  SignInOptions,
} from '../../../dev/preview/preview';

/** Opens the app on a freshly installed phone, signed in when `user` is given. */
export async function openPreview(
  page: Page,
  user?: Credentials,
  options?: SignInOptions,
): Promise<void> {
  await page.goto('/');
  await waitForPreview(page);
  if (user !== undefined) {
    await signInAs(page, user, options);
  }
}

export async function signInAs(
  page: Page,
  { email, password }: Credentials,
  options?: SignInOptions,
): Promise<void> {
  const preview = await waitForPreview(page);
  await preview.evaluate(
    (handle, input) => handle.signInAs(input.credentials, input.options),
    { credentials: { email, password }, options },
  );
}

/**
 * Returns a handle to the phone's fakes, valid until the page reloads:
 * `await fakes.evaluate(({ clock }, nowMs) => clock.runFromMs(nowMs), nowMs)`.
 */
export function getFakePlatform(page: Page): Promise<JSHandle<FakePlatform>> {
  return page.waitForFunction(() => window.sorrelPreview?.platform);
}

/** Cuts or restores the app's traffic. The state survives `page.reload()`. */
export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  const fakes = await getFakePlatform(page);
  await fakes.evaluate(
    ({ networkMonitor }, value) => networkMonitor.setOnline(value),
    isOnline,
  );
}

/** Sets the phone's clock to an ISO 8601 instant and keeps it running. */
export async function setClock(page: Page, instant: string): Promise<void> {
  const fakes = await getFakePlatform(page);
  await fakes.evaluate(
    ({ clock }, nowMs) => clock.runFromMs(nowMs),
    Date.parse(instant),
  );
}

function waitForPreview(page: Page): Promise<JSHandle<Preview>> {
  return page.waitForFunction(() => window.sorrelPreview);
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}
