import type { Page } from '@playwright/test';
import { getEmulatorAdmin } from '../../../dev/emulatorAdmin';
import { getStaff } from '../../../functions/src/core/collections';
import { createTestPatient, createTestStaff } from '../../support/testUsers';
import { submitSignInForm } from '../support/backoffice';
import {
  getButton,
  getField,
  openPath,
  waitUntilLoaded,
} from './support/actions';
import { expect, test } from './support/staffFixtures';

async function signInAsAssistant(page: Page): Promise<void> {
  await submitSignInForm(page, await createTestStaff('assistant'));
  await waitUntilLoaded(page);
}

test("refuses a patient's login", async ({ signedOutPage: page }) => {
  await submitSignInForm(page, await createTestPatient());

  await expect(page.getByRole('alert')).toContainText('pharmacy staff only');
  await expect(page.getByRole('navigation')).toBeHidden();
});

test('keeps the email after a wrong password', async ({
  signedOutPage: page,
}) => {
  const staff = await createTestStaff('assistant');

  await submitSignInForm(page, { email: staff.email, password: 'incorrect' });

  await expect(page.getByRole('alert')).toContainText("don't match");
  await expect(getField(page, 'Email')).toHaveValue(staff.email);
});

test('signs out as soon as the role is revoked', async ({
  signedOutPage: page,
}) => {
  const staff = await createTestStaff('pharmacist');
  await submitSignInForm(page, staff);
  await waitUntilLoaded(page);

  await getStaff(getEmulatorAdmin().firestore).doc(staff.uid).delete();

  await expect(page.getByRole('alert')).toContainText('has been removed');
  await expect(page.getByRole('navigation')).toBeHidden();
});

test.describe('idle timeout', () => {
  test('warns after 14 minutes', async ({ signedOutPage: page }) => {
    await signInAsAssistant(page);

    await page.clock.fastForward('14:00');

    await expect(page.getByRole('dialog')).toContainText(
      'Are you still there?',
    );
  });

  test('signs out after 15 minutes', async ({ signedOutPage: page }) => {
    await signInAsAssistant(page);
    await page.clock.fastForward('14:00');
    await page.getByRole('dialog').waitFor();

    await page.clock.fastForward('01:00');

    await expect(page.getByRole('alert')).toContainText(
      '15 minutes without activity',
    );
  });

  test('restarts when the user chooses to stay', async ({
    signedOutPage: page,
  }) => {
    await signInAsAssistant(page);
    await page.clock.fastForward('14:00');

    await getButton(page, 'Stay signed in').click();
    await page.clock.fastForward('14:00');

    await expect(getButton(page, 'Stay signed in')).toBeVisible();
  });

  test('restarts on a key press', async ({ signedOutPage: page }) => {
    await signInAsAssistant(page);
    await page.clock.fastForward('10:00');

    await page.keyboard.press('Tab');
    await page.clock.fastForward('14:00');

    await expect(getButton(page, 'Stay signed in')).toBeVisible();
  });

  test('is not restarted by a reload', async ({ signedOutPage: page }) => {
    await signInAsAssistant(page);
    await page.clock.fastForward('10:00');

    await page.reload();
    await waitUntilLoaded(page);
    await page.clock.fastForward('05:00');

    await expect(getButton(page, 'Sign in')).toBeVisible();
  });

  for (const { title, isAuthor, expectedText } of [
    {
      title: 'restores a draft for its author',
      isAuthor: true,
      expectedText: 'Half a reply',
    },
    {
      title: 'hides a draft from the next user',
      isAuthor: false,
      expectedText: '',
    },
  ]) {
    test(title, async ({ signedOutPage: page }) => {
      const author = await createTestStaff('assistant');
      const nextUser = isAuthor ? author : await createTestStaff('assistant');
      await submitSignInForm(page, author);
      await waitUntilLoaded(page);
      await openPath(page, `/messages/${(await createTestPatient()).uid}`);
      await getField(page, 'Reply').fill('Half a reply');
      await page.clock.fastForward('15:00');

      await getField(page, 'Email').fill(nextUser.email);
      await getField(page, 'Password').fill(nextUser.password);
      await page.keyboard.press('Enter');

      await expect(getField(page, 'Reply')).toHaveValue(expectedText);
    });
  }
});
