import { expect, test } from '../browser/support/fixtures';
import { openPreview } from '../browser/support/preview';
import { DESKTOP_VIEWPORT } from '../browser/support/viewports';
import { captureDesktopScreen } from './support/captureScreen';

test('preview with dev controls', async ({ page }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openPreview(page);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await captureDesktopScreen(page, 'preview/controls');

  await page.getByRole('button', { name: 'Alex Patient' }).click();
  await page.getByLabel('Copy lunch to another day').waitFor();
  await captureDesktopScreen(page, 'preview/signed-in');
});
