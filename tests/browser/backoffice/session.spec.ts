import { getEmulatorAdmin } from '../../../dev/emulatorAdmin';
import { getStaff } from '../../../functions/src/core/collections';
import { createTestPatient, createTestStaff } from '../../support/testUsers';
import { openBackoffice } from '../support/backoffice';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getField,
  openAsStaff,
  waitUntilLoaded,
} from './support/actions';

test("refuses a patient's login", async ({ page }) => {
  await openBackoffice(page, await createTestPatient());

  await expect(page.getByRole('alert')).toContainText('pharmacy staff only');
  await expect(page.getByRole('navigation')).toBeHidden();
});

test('keeps the email after a wrong password', async ({ page }) => {
  const staff = await createTestStaff('assistant');

  await openBackoffice(page, { email: staff.email, password: 'incorrect' });

  await expect(page.getByRole('alert')).toContainText("don't match");
  await expect(getField(page, 'Email')).toHaveValue(staff.email);
});

test('signs out as soon as the role is revoked', async ({ page }) => {
  const staff = await createTestStaff('pharmacist');
  await openBackoffice(page, staff);
  await waitUntilLoaded(page);

  await getStaff(getEmulatorAdmin().firestore).doc(staff.uid).delete();

  await expect(page.getByRole('alert')).toContainText('has been removed');
  await expect(page.getByRole('navigation')).toBeHidden();
});

test.describe('idle timeout', () => {
  test.beforeEach(({ page }) => page.clock.install());

  test('warns after 14 minutes and signs out after 15', async ({ page }) => {
    await openAsStaff(page, 'assistant', '/products/new');

    await page.clock.fastForward('14:00');
    await expect(page.getByRole('dialog')).toContainText(
      'Are you still there?',
    );
    await page.clock.fastForward('01:00');

    await expect(page.getByRole('alert')).toContainText(
      '15 minutes without activity',
    );
  });

  test('restarts when the user chooses to stay', async ({ page }) => {
    await openAsStaff(page, 'assistant', '/products/new');
    await page.clock.fastForward('14:00');

    await getButton(page, 'Stay signed in').click();
    await page.clock.fastForward('14:00');

    await expect(getButton(page, 'Stay signed in')).toBeVisible();
  });

  test('restarts on a key press', async ({ page }) => {
    await openAsStaff(page, 'assistant', '/products/new');
    await page.clock.fastForward('10:00');

    await page.keyboard.press('Tab');
    await page.clock.fastForward('14:00');

    await expect(getButton(page, 'Stay signed in')).toBeVisible();
  });

  test('is not restarted by a reload', async ({ page }) => {
    await openAsStaff(page, 'assistant', '/products/new');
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
    test(title, async ({ page }) => {
      const author = await createTestStaff('assistant');
      const nextUser = isAuthor ? author : await createTestStaff('assistant');
      await openBackoffice(
        page,
        author,
        `/messages/${(await createTestPatient()).uid}`,
      );
      await getField(page, 'Reply').fill('Half a reply');
      await page.clock.fastForward('15:00');

      await getField(page, 'Email').fill(nextUser.email);
      await getField(page, 'Password').fill(nextUser.password);
      await page.keyboard.press('Enter');

      await expect(getField(page, 'Reply')).toHaveValue(expectedText);
    });
  }
});
