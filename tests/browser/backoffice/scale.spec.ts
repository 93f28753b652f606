import type { Page, Request } from '@playwright/test';
import { createTestPatient } from '../../support/testUsers';
import { getButton, openPath, searchList } from './support/actions';
import { findMissingIndexes } from './support/indexCheck';
import { countPageReads } from './support/readCounter';
import { expect, test } from './support/staffFixtures';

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

function recordRequests(page: Page): Request[] {
  const requests: Request[] = [];
  page.on('request', request => requests.push(request));
  return requests;
}

test.describe('with 10,000 orders and 2,000 threads', () => {
  for (const path of PAGE_PATHS) {
    test(`${path} reads at most 100 documents, through declared indexes`, async ({
      largeDatasetPage: page,
    }) => {
      const requests = recordRequests(page);

      const readCount = await countPageReads(page, () => openPath(page, path));

      console.info(`${path}: ${readCount} reads`);
      expect(readCount).toBeGreaterThan(MIN_READ_COUNT);
      expect(readCount).toBeLessThanOrEqual(100);
      expect(findMissingIndexes(requests)).toEqual([]);
    });
  }

  test('lists the longest-waiting thread first', async ({
    largeDatasetPage: page,
  }) => {
    await openPath(page, '/messages');

    await expect(page.getByRole('listitem').first()).toContainText(
      'Patient 1999',
    );
  });

  test('pages through rows with equal sort values', async ({
    largeDatasetPage: page,
  }) => {
    const firstRow = page.getByRole('row').nth(1);
    await openPath(page, '/products');

    await getButton(page, 'Next page').click();
    await expect(firstRow).toContainText('SKU-125');
    await getButton(page, 'Previous page').click();

    await expect(firstRow).toContainText('SKU-100');
  });

  test('loads earlier messages without a gap', async ({
    largeDatasetPage: page,
  }) => {
    await openPath(page, '/messages/patient-0');

    await getButton(page, 'Show earlier messages').click();

    const expectedBodies = Array.from(
      { length: 50 },
      (_value, index) => `Message ${49 - index}`,
    );
    await expect(page.getByText(/^Message \d+$/)).toHaveText(expectedBodies);
  });

  test('warns when a search matches too many patients', async ({
    largeDatasetPage: page,
  }) => {
    await openPath(page, '/audit');

    await searchList(page, 'patient');

    await expect(page.getByRole('alert')).toContainText(
      'More than 20 patients match',
    );
  });
});

test('every filter and search has a declared index', async ({
  pharmacistPage: page,
}) => {
  const patient = await createTestPatient();
  const listPaths = [
    '/review',
    '/messages',
    '/orders',
    '/orders?filter=approved',
    '/orders?filter=refund_failed',
    '/audit',
    '/audit?filter=order_updated',
  ];
  const requests = recordRequests(page);

  for (const path of listPaths) {
    await openPath(page, path);
    await searchList(page, patient.email);
    await searchList(page, 'SR-100000');
  }

  expect(findMissingIndexes(requests)).toEqual([]);
});
