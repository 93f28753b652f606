import type { Browser, Page } from '@playwright/test';
import { openBackoffice } from '../../support/backoffice';
import { test as baseTest, expect, guardContext } from '../../support/fixtures';
import { getButton, openAsStaff, unmountCurrentPage } from './actions';
import {
  createIsolatedProject,
  openIsolatedBackoffice,
} from './isolatedProject';
import { writeLargeDataset } from './largeDataset';
import { installReadCounter, recordSignInReads } from './readCounter';

const LARGE_DATASET_TIMEOUT_MS = 240_000;

interface SharedTab {
  page: Page;
  uncaughtErrors: Error[];
}

interface PageFixtures {
  pharmacistPage: Page;
  assistantPage: Page;
  /** A pharmacist's page on the database of writeLargeDataset, with a read counter. */
  largeDatasetPage: Page;
  /** The sign-in form, with page.clock installed. */
  signedOutPage: Page;
}

interface TabFixtures {
  pharmacistTab: SharedTab;
  assistantTab: SharedTab;
  largeDatasetTab: SharedTab;
  signedOutTab: SharedTab;
}

async function provideSharedTab(
  browser: Browser,
  provideFixture: (tab: SharedTab) => Promise<void>,
  startSession: (page: Page) => Promise<void>,
): Promise<void> {
  const context = await browser.newContext({ reducedMotion: 'reduce' });
  const uncaughtErrors = await guardContext(context);
  const page = await context.newPage();
  await startSession(page);
  await provideFixture({ page, uncaughtErrors });
  await context.close();
}

/** Runs one test in tab, then removes its routes, dialogs and error notifications. */
async function provideSharedPage(
  { page, uncaughtErrors }: SharedTab,
  provideFixture: (page: Page) => Promise<void>,
): Promise<void> {
  await provideFixture(page);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await unmountCurrentPage(page);
  const alerts = page.getByRole('alert');
  await alerts
    .getByLabel('Dismiss')
    .evaluateAll((buttons: HTMLElement[]) =>
      buttons.forEach(button => button.click()),
    );
  await expect(alerts).toHaveCount(0);
  expect(uncaughtErrors).toEqual([]);
}

/**
 * Loading the back office and signing in cost more than most tests, so each
 * worker signs in once for each role. A failed test restarts its worker.
 */
export const test = baseTest.extend<PageFixtures, TabFixtures>({
  pharmacistTab: [
    ({ browser }, provideFixture) =>
      provideSharedTab(browser, provideFixture, page =>
        openAsStaff(page, 'pharmacist', '/unknown'),
      ),
    { scope: 'worker' },
  ],
  assistantTab: [
    ({ browser }, provideFixture) =>
      provideSharedTab(browser, provideFixture, page =>
        openAsStaff(page, 'assistant', '/unknown'),
      ),
    { scope: 'worker' },
  ],
  signedOutTab: [
    ({ browser }, provideFixture) =>
      provideSharedTab(browser, provideFixture, async page => {
        await page.clock.install();
        await openBackoffice(page, undefined, '/unknown');
      }),
    { scope: 'worker' },
  ],
  largeDatasetTab: [
    ({ browser }, provideFixture) =>
      provideSharedTab(browser, provideFixture, async page => {
        const project = await createIsolatedProject();
        await writeLargeDataset(project.firestore);
        await installReadCounter(page);
        await openIsolatedBackoffice(page, project, '/unknown');
        await expect(page.getByRole('navigation')).toContainText('999+');
        await recordSignInReads(page);
      }),
    { scope: 'worker', timeout: LARGE_DATASET_TIMEOUT_MS },
  ],

  pharmacistPage: ({ pharmacistTab }, provideFixture) =>
    provideSharedPage(pharmacistTab, provideFixture),
  assistantPage: ({ assistantTab }, provideFixture) =>
    provideSharedPage(assistantTab, provideFixture),
  signedOutPage: async (
    { signedOutTab: { page, uncaughtErrors } },
    provideFixture,
  ) => {
    await provideFixture(page);
    if (await page.getByRole('navigation').isVisible()) {
      await page
        .getByRole('button', { name: /^Sign out/ })
        .last()
        .click();
    }
    await expect(getButton(page, 'Sign in')).toBeVisible();
    expect(uncaughtErrors).toEqual([]);
  },
  largeDatasetPage: ({ largeDatasetTab }, provideFixture) =>
    provideSharedPage(largeDatasetTab, provideFixture),
});

export { expect };
