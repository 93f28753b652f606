import type { Page } from '@playwright/test';
import { PATIENT_LOGINS } from '../../dev/testLogins';
import { expect, test } from '../browser/support/fixtures';
import {
  clickButton,
  getFakePlatform,
  openPreview,
  setOnline,
} from '../browser/support/preview';
import { createPatientWithLock } from '../support/testProfiles';
import { createTestPatient } from '../support/testUsers';
import { captureScreen } from './support/captureScreen';

function clickText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .click();
}

async function captureText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `settings/${name}`);
}

async function openSettings(page: Page) {
  await openPreview(page, await createTestPatient());
  await clickButton(page, 'Settings');
}

async function removeBiometrics(page: Page) {
  const fakes = await getFakePlatform(page);
  await fakes.evaluate(({ biometricAuthenticator, appLifecycle }) => {
    appLifecycle.setState('background');
    biometricAuthenticator.setCapabilities({
      biometryType: null,
      canUsePasscode: false,
    });
    appLifecycle.setState('active');
  });
}

test('Settings', async ({ page }) => {
  await openPreview(page, PATIENT_LOGINS.established);
  await clickButton(page, 'Settings');
  await captureText(page, 'Lock with Face ID', 'top');
  await page.getByText('Sorrel version').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/bottom');
  await clickText(page, 'Sign out');
  await captureText(page, 'Sign out of Sorrel?', 'sign-out');
  await clickText(page, 'Stay signed in');
  await clickText(page, 'Data sources and licences');
  await captureText(page, 'Branded products', 'licenses');
  await page.getByText('Open-source software').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/licenses-bottom');
  await clickText(page, 'Open-source software');
  await captureText(page, '@babel/runtime', 'libraries');
  await clickText(page, '@babel/runtime');
  await captureText(page, 'Permission is hereby granted', 'library-notice');
});

test('Settings offline and without biometrics', async ({ page }) => {
  await openSettings(page);
  await removeBiometrics(page);
  await setOnline(page, false);
  await captureText(page, 'First set one up', 'offline');
  await clickText(page, 'Stones and pounds');
  await clickText(page, 'Sign out');
  await captureText(page, 'Sign out anyway', 'sign-out-unsynced');
});

test('targets', async ({ page }) => {
  await openSettings(page);
  await clickText(page, 'Daily targets');
  await captureText(page, 'Save targets', 'targets');
  await page.getByRole('textbox', { name: 'Protein' }).fill('1200');
  await clickText(page, 'Save targets');
  await captureText(page, 'Enter an amount', 'targets-invalid');
});

test('notifications', async ({ page }) => {
  await openSettings(page);
  const fakes = await getFakePlatform(page);
  for (const status of ['undetermined', 'granted', 'denied'] as const) {
    await fakes.evaluate(
      ({ notificationPermission }, value) =>
        notificationPermission.setStatus(value),
      status,
    );
    await clickText(page, 'Reminders and notifications');
    await captureText(page, 'Key dates', `notifications-${status}`);
    await clickButton(page, 'Back');
  }
});

test('Your data', async ({ page }) => {
  await openSettings(page);
  await clickText(page, 'Your data');
  await captureText(page, 'No ads, no tracking', 'your-data');
  const fakes = await getFakePlatform(page);
  await fakes.evaluate(({ fileSharer }) => fileSharer.setResult('error'));
  await clickText(page, 'Food diary');
  await captureText(page, "We couldn't share", 'your-data-failed');
});

test('Your data without a response from the server', async ({ page }) => {
  await openSettings(page);
  await clickText(page, 'Your data');
  await setOnline(page, false);
  await captureText(page, 'Needs a connection', 'your-data-offline');
  await page.route(/Firestore\/Listen/, () => undefined);
  await setOnline(page, true);
  await clickText(page, 'Everything in your account');
  await captureText(page, 'Preparing your file', 'your-data-preparing');
});

test('lock', async ({ page }) => {
  await openPreview(page, await createPatientWithLock());
  await captureText(page, 'Sorrel is locked', 'lock');
  const fakes = await getFakePlatform(page);
  await fakes.evaluate(({ biometricAuthenticator }) =>
    biometricAuthenticator.setBiometricResult('failed'),
  );
  await clickText(page, 'Unlock');
  await captureText(page, "That didn't unlock it", 'lock-failed');
  await clickText(page, 'Unlock');
  await clickText(page, 'Unlock');
  await captureText(page, 'Use passcode', 'lock-passcode');
  await removeBiometrics(page);
  await setOnline(page, false);
  await captureText(page, 'Sign in again to carry on', 'lock-sign-in');
});

test('app switcher', async ({ page }) => {
  await openPreview(page, await createPatientWithLock());
  await clickText(page, 'Unlock');
  const fakes = await getFakePlatform(page);
  await fakes.evaluate(({ appLifecycle }) => appLifecycle.setState('inactive'));
  await expect(page.getByRole('dialog', { name: 'App lock' })).toBeVisible();
  await captureScreen(page, 'settings/lock-app-switcher');
});

test('introduction', async ({ page }) => {
  await openPreview(page);
  await page.evaluate(
    patient =>
      window.sorrelPreview.signInAs(patient, { skipIntroduction: false }),
    await createTestPatient(),
  );
  await captureText(page, 'Welcome, Alex', 'introduction-welcome');
  await clickText(page, 'Next');
  await captureText(page, 'Your daily targets', 'introduction-targets');
  await clickText(page, 'Next');
  await captureText(page, 'Add steps and weight', 'introduction-health');
  await clickText(page, 'Next');
  await captureText(page, 'Keep it private', 'introduction-lock');
});
