import { expect, test } from '../support/fixtures';
import {
  getButton,
  openPath,
  searchList,
  waitUntilLoaded,
} from './support/actions';
import { findMissingIndexes } from './support/indexCheck';
import {
  createIsolatedProject,
  openIsolatedBackoffice,
  type IsolatedProject,
} from './support/isolatedProject';
import { writeLargeDataset } from './support/largeDataset';
import { getReadCount, installReadCounter } from './support/readCounter';

/** Every page shows at least this many records; fewer reads means that the counter is broken. */
const MIN_READ_COUNT = 25;
const PAGE_PATHS = [
  '/review/order-0',
  '/dispatch/order-1',
  '/messages/patient-0',
  '/orders',
  '/orders/order-0',
  '/patients',
  '/patients/patient-0',
  '/products',
  '/audit',
];

test.describe('with 10,000 orders and 2,000 threads', () => {
  let project: IsolatedProject;

  test.beforeAll(async () => {
    test.setTimeout(240_000);
    project = await createIsolatedProject();
    await writeLargeDataset(project.firestore);
  });

  for (const path of PAGE_PATHS) {
    test(`${path} reads at most 100 documents, through declared indexes`, async ({
      page,
      recordedRequests,
    }) => {
      await installReadCounter(page);

      await openIsolatedBackoffice(page, project, path);
      await expect(page.getByRole('navigation')).toContainText('999+');
      await waitUntilLoaded(page);

      const readCount = await getReadCount(page);
      console.info(`${path}: ${readCount} reads`);
      expect(readCount).toBeGreaterThan(MIN_READ_COUNT);
      expect(readCount).toBeLessThanOrEqual(100);
      expect(findMissingIndexes(recordedRequests)).toEqual([]);
    });
  }

  test('every filter and search has a declared index', async ({
    page,
    recordedRequests,
  }) => {
    const listPaths = [
      '/review',
      '/messages',
      '/orders',
      '/orders?filter=approved',
      '/orders?filter=refund_failed',
      '/audit',
      '/audit?filter=order_updated',
    ];
    await openIsolatedBackoffice(page, project, '/products');
    await waitUntilLoaded(page);

    for (const path of listPaths) {
      await openPath(page, path);
      await searchList(page, 'patient0@');
      await searchList(page, 'SR-100000');
    }

    expect(findMissingIndexes(recordedRequests)).toEqual([]);
  });

  test('lists the longest-waiting thread first', async ({ page }) => {
    await openIsolatedBackoffice(page, project, '/messages');

    await expect(page.getByRole('listitem').first()).toContainText(
      'Patient 1999',
    );
  });

  test('pages through rows with equal sort values', async ({ page }) => {
    const firstRow = page.getByRole('row').nth(1);
    await openIsolatedBackoffice(page, project, '/products');

    await getButton(page, 'Next page').click();
    await expect(firstRow).toContainText('SKU-125');
    await getButton(page, 'Previous page').click();

    await expect(firstRow).toContainText('SKU-100');
  });

  test('loads earlier messages without a gap', async ({ page }) => {
    await openIsolatedBackoffice(page, project, '/messages/patient-0');

    await getButton(page, 'Show earlier messages').click();

    const expectedBodies = Array.from(
      { length: 50 },
      (_value, index) => `Message ${49 - index}`,
    );
    await expect(page.getByText(/^Message \d+$/)).toHaveText(expectedBodies);
  });

  test('warns when a search matches too many patients', async ({ page }) => {
    await openIsolatedBackoffice(page, project, '/audit');

    await searchList(page, 'patient');

    await expect(page.getByRole('alert')).toContainText(
      'More than 20 patients match',
    );
  });
});
