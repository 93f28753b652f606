import { join } from 'node:path';
import type { Page } from '@playwright/test';
import {
  PHONE_VIEWPORT,
  SMALL_PHONE_VIEWPORT,
} from '../../browser/support/viewports';

const OUTPUT_DIRECTORY = 'build/screenshots';
const MAX_FRAME_COUNT = 5;

/** Saves the app's current state as `<name>.<light|dark>.<390|320>.png`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  // The loops end on the default variant, in which the test continues.
  for (const viewport of [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${name}.${colorScheme}.${viewport.width}`);
    }
  }
}

/** Saves the whole page, at its current width, as `<name>.desktop.png`. */
export function captureDesktopScreen(page: Page, name: string): Promise<void> {
  return saveScreenshot(page, `${name}.desktop`, { fullPage: true });
}

/** Repeats until two frames match. A spinner never settles, hence MAX_FRAME_COUNT. */
async function saveScreenshot(
  page: Page,
  fileStem: string,
  { fullPage } = { fullPage: false },
): Promise<void> {
  const path = join(OUTPUT_DIRECTORY, `${fileStem}.png`);
  let previousFrame: Buffer | null = null;
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    const frame = await page.screenshot({
      path,
      fullPage,
      animations: 'disabled',
    });
    if (previousFrame?.equals(frame)) {
      return;
    }
    previousFrame = frame;
  }
}
