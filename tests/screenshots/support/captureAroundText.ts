import type { Page } from '@playwright/test';
import { SMALL_PHONE_VIEWPORT } from '../../browser/support/viewports';
import { captureScreen } from './captureScreen';

/** Centers `text` on the small phone, so that it is on screen at both sizes. */
export async function captureAroundText(
  page: Page,
  name: string,
  text: string | RegExp,
): Promise<void> {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name);
}
