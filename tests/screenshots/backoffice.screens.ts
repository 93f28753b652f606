import { SCENARIOS } from '../browser/backoffice/support/scenarios';
import { test } from '../browser/support/fixtures';
import { DESKTOP_VIEWPORT } from '../browser/support/viewports';
import { captureDesktopScreen } from './support/captureScreen';

const NARROW_VIEWPORT = { width: 1024, height: 700 };

for (const [scenarioName, visitStates] of Object.entries(SCENARIOS)) {
  test(`back office: ${scenarioName}`, async ({ page }) => {
    await visitStates(page, async stateName => {
      const name = `backoffice/${scenarioName}-${stateName}`;
      await captureDesktopScreen(page, name);
      await page.setViewportSize(NARROW_VIEWPORT);
      await page.emulateMedia({ colorScheme: 'dark' });
      await captureDesktopScreen(page, `${name}.dark.1024`);
      await page.setViewportSize(DESKTOP_VIEWPORT);
      await page.emulateMedia({ colorScheme: 'light' });
    });
  });
}
