import { randomInt } from 'node:crypto';
import type { Page } from '@playwright/test';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { PATIENT_LOGINS, STAFF_LOGINS } from '../../dev/testLogins';
import { getCodeHistoryReference } from '../../functions/src/signIn/codeHistory';
import { expect, test } from '../browser/support/fixtures';
import {
  clickButton,
  getFakePlatform,
  openPreview,
  setOnline,
} from '../browser/support/preview';
import { createWrongCode, fetchNewestCode } from '../support/signInCodes';
import { createTestPatient } from '../support/testUsers';
import { captureScreen } from './support/captureScreen';

const { auth, firestore } = getEmulatorAdmin();

function createShortAddress(): string {
  return `alex${randomInt(100_000)}@example.com`;
}

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function captureState(page: Page, name: string, expectedText: string) {
  await expect(
    page.getByText(expectedText).filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, `account/${name}`);
}

async function submitCredentials(page: Page, email: string, password: string) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await clickButton(page, 'Sign in');
}

async function openCodeScreen(page: Page, email: string) {
  await openPreview(page);
  await fillField(page, 'Email', email);
  await clickButton(page, 'Email me a code');
  await expect(page.getByText('Check your email')).toBeVisible();
  return fetchNewestCode(email);
}

async function submitRefusedCode(page: Page, code: string) {
  await fillField(page, '6-digit code', code);
  await expect(page.getByLabel('6-digit code')).toHaveValue('');
}

test('sign in', async ({ page }) => {
  const { pharmacist } = STAFF_LOGINS;
  await openPreview(page);
  await captureState(page, 'sign-in', 'Welcome back');
  await submitCredentials(page, 'alex@example', '');
  await captureState(page, 'sign-in-invalid', 'Enter your password');
  await submitCredentials(
    page,
    PATIENT_LOGINS.established.email,
    'wrong-password',
  );
  await captureState(page, 'sign-in-wrong-password', 'Wrong email or password');
  await submitCredentials(page, 'unknown@example.com', 'any-password');
  await captureState(page, 'sign-in-no-account', 'No account');
  await submitCredentials(page, pharmacist.email, pharmacist.password);
  await captureState(page, 'sign-in-staff', 'This app is for patients');
  await setOnline(page, false);
  await captureState(page, 'sign-in-offline', "You're offline");
});

test('expired session', async ({ page }) => {
  const patient = await createTestPatient();
  await openPreview(page, patient);
  await auth.updateUser(patient.uid, { disabled: true });
  await page.reload();
  await captureState(page, 'sign-in-expired', "You've been signed out");
});

test('password reset', async ({ page }) => {
  await openPreview(page);
  await fillField(page, 'Email', PATIENT_LOGINS.established.email);
  await clickButton(page, /Forgotten it/);
  await captureState(page, 'reset-password', 'Send reset link');
  await clickButton(page, 'Send reset link');
  await captureState(page, 'reset-password-sent', 'Check your email');
});

test('emailed code', async ({ page }) => {
  const code = await openCodeScreen(page, createShortAddress());
  await fillField(page, '6-digit code', code.slice(0, 3));
  await captureState(page, 'code', 'Send again in');
  await setOnline(page, false);
  await fillField(page, '6-digit code', code);
  await captureState(page, 'code-offline', "You're offline");
  await setOnline(page, true);
  await clickButton(page, 'Sign in');
  await captureState(page, 'code-no-account', 'No account');
});

test('refused code', async ({ page }) => {
  const email = createShortAddress();
  const wrongCode = createWrongCode(await openCodeScreen(page, email));
  await submitRefusedCode(page, wrongCode);
  await captureState(page, 'code-wrong', "That code isn't right");
  for (let attemptCount = 1; attemptCount < 5; attemptCount += 1) {
    await submitRefusedCode(page, wrongCode);
  }
  await captureState(page, 'code-too-many-attempts', 'Too many attempts');

  await getCodeHistoryReference(firestore, email).delete();
  const fakes = await getFakePlatform(page);
  await fakes.evaluate(({ clock }) => clock.advanceByMs(60_000));
  await submitRefusedCode(page, wrongCode);
  await captureState(page, 'code-expired', 'Send a new code');
  await clickButton(page, 'Send a new code');
  await captureState(page, 'code-resent', "We've sent a new code");
});

test('render error', async ({ page }) => {
  await openPreview(page);
  await expect(page.getByText('Welcome back')).toBeVisible();
  const fakes = await getFakePlatform(page);
  await fakes.evaluate(({ appLifecycle }) => {
    appLifecycle.getState = () => {
      throw new Error('injected render error');
    };
    appLifecycle.setState('inactive');
  });
  await captureState(page, 'render-error', 'Something went wrong');
});

test('delete account', async ({ page }) => {
  const patient = await createTestPatient({ email: createShortAddress() });
  await openPreview(page, patient);
  await clickButton(page, 'Settings');
  await clickButton(page, /Delete account/);
  await captureState(page, 'delete', "This can't be undone");
  await setOnline(page, false);
  await captureState(page, 'delete-offline', 'Connect to delete');
  await setOnline(page, true);

  await fillField(page, 'Type DELETE', 'DELETE');
  await fillField(page, 'Password', 'wrong-password');
  await clickButton(page, 'Delete my account');
  await page.getByText("That password isn't right").scrollIntoViewIfNeeded();
  await captureScreen(page, 'account/delete-wrong-password');

  await page.getByRole('radio', { name: 'Use a code' }).click();
  await clickButton(page, 'Email me a code');
  await page.getByText('Send again in').scrollIntoViewIfNeeded();
  await fillField(page, '6-digit code', await fetchNewestCode(patient.email));
  await captureScreen(page, 'account/delete-code');

  await page.route('**/deleteAccount', route => route.abort());
  await clickButton(page, 'Delete my account');
  await captureState(page, 'delete-failed', "We couldn't finish");
  await page.unroute('**/deleteAccount');
  await clickButton(page, 'Delete my account');
  await captureState(page, 'delete-done', 'Your account has been deleted');
});
