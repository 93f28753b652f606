import type { Page } from '@playwright/test';

/** Aborts the Firestore queries that match collectionPattern, which keeps a new phone loading. */
export async function blockPull(
  page: Page,
  collectionPattern: RegExp,
): Promise<void> {
  await page.route(/Firestore\/Listen/, route =>
    collectionPattern.test(route.request().postData() ?? '')
      ? route.abort()
      : route.fallback(),
  );
}
