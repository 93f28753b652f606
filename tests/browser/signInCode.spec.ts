import { createTestPatient } from '../support/testUsers';
import { expect, test } from './support/fixtures';
import { openPreview } from './support/preview';
import { DESKTOP_VIEWPORT } from './support/viewports';

test.use({ viewport: DESKTOP_VIEWPORT });

test('signs in with the code shown in the preview’s inbox', async ({
  page,
}) => {
  const { email } = await createTestPatient();
  await openPreview(page);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  const inbox = page.getByRole('region', { name: 'Email inbox' });
  const code = await inbox
    .getByRole('button', { name: email })
    .getByRole('strong')
    .innerText();

  await page.getByLabel('6-digit code').pressSequentially(code);

  await expect(
    page.getByRole('button', { name: 'Skip introduction' }),
  ).toBeVisible();
});
