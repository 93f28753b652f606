import type { Page } from '@playwright/test';

/**
 * Leaves the Firestore queries that match collectionPattern pending, which
 * keeps a new phone loading. Aborting them would end the skeletons.
 */
export async function blockPull(
  page: Page,
  collectionPattern: RegExp,
): Promise<void> {
  await page.route(/Firestore\/Listen/, async route => {
    if (!collectionPattern.test(route.request().postData() ?? '')) {
      await route.fallback();
    }
  });
}
