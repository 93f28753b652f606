import type { Page } from '@playwright/test';
import { PATIENT_LOGINS } from '../../dev/testLogins';
import { expect, test } from './support/fixtures';
import { openPreview, setOnline, signInAs } from './support/preview';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from './support/viewports';

function getControls(page: Page) {
  return page.getByRole('complementary', { name: 'Dev controls' });
}

function getPhoneScreen(page: Page) {
  return page.locator('#phone-screen');
}

test('fills a phone-sized window with the app', async ({ page }) => {
  await openPreview(page);

  expect(await getPhoneScreen(page).boundingBox()).toEqual({
    x: 0,
    y: 0,
    ...PHONE_VIEWPORT,
  });
});

test('still blocks Firebase requests after a reload while offline', async ({
  page,
}) => {
  await openPreview(page);
  await setOnline(page, false);

  await page.reload();

  await expect(signInAs(page, PATIENT_LOGINS.newPatient)).rejects.toThrow(
    'unreachable',
  );
});

test('signs in when a test login is clicked', async ({ page }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openPreview(page);

  await getControls(page).getByRole('button', { name: 'Rosa Okafor' }).click();

  await expect(
    getPhoneScreen(page).getByRole('tab', { name: 'Today' }),
  ).toBeVisible();
});

test('shows steps after the login of the established patient', async ({
  page,
}) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openPreview(page);

  await getControls(page).getByRole('button', { name: 'Alex Patient' }).click();

  await expect(getPhoneScreen(page).getByText(/^[\d,]+\ssteps$/)).toBeVisible();
});
