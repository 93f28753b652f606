import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import type { Product } from '@sorrel/domain';
import { saveTestProduct } from '../../support/testOrders';
import { chooseImage, getButton, getField, openPath } from './support/actions';
import { expect, test } from './support/staffFixtures';

async function openNewProduct(page: Page): Promise<Product> {
  const product = await saveTestProduct();
  await openPath(page, `/products/${product.sku}`);
  return product;
}

async function saveAndReopen(page: Page, sku: string): Promise<void> {
  await getButton(page, 'Save product').click();
  await expect(page).toHaveURL(/\/products$/);
  await openPath(page, `/products/${sku}`);
}

test('adds a product with an image', async ({ assistantPage: page }) => {
  const sku = `test-${randomUUID()}`;
  await openPath(page, '/products/new');

  await getField(page, 'Name').fill('Zinc Drops');
  await getField(page, 'SKU').fill(sku);
  await getField(page, 'Description').fill('30 ml bottle');
  await getField(page, 'Price').fill('£19.9');
  await chooseImage(
    page,
    'image/png',
    readFileSync('dev/seed/productImages/LM-D3-120.png'),
  );
  await expect(getButton(page, 'Undo')).toBeVisible();
  await saveAndReopen(page, sku.toUpperCase());

  await expect(getField(page, 'Price')).toHaveValue('19.90');
  await expect(page.getByAltText('Product')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test("keeps a colleague's change to another field", async ({
  assistantPage: page,
}) => {
  const product = await openNewProduct(page);
  await getField(page, 'Price').fill('8');

  await saveTestProduct({ ...product, inStock: false });
  await expect(page.getByRole('switch')).not.toBeChecked();
  await saveAndReopen(page, product.sku);

  await expect(getField(page, 'Price')).toHaveValue('8.00');
  await expect(page.getByRole('switch')).not.toBeChecked();
});

for (const { title, mimeType, byteCount, expectedMessage } of [
  {
    title: 'a PDF',
    mimeType: 'application/pdf',
    byteCount: 100,
    expectedMessage: "isn't a PNG, JPEG or WebP image",
  },
  {
    title: 'an oversized image',
    mimeType: 'image/png',
    byteCount: 500_001,
    expectedMessage: 'over 500 KB',
  },
]) {
  test(`refuses ${title} when it is chosen`, async ({
    assistantPage: page,
  }) => {
    await openPath(page, '/products/new');

    await chooseImage(page, mimeType, Buffer.alloc(byteCount));

    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  });
}

test('keeps the form when the server refuses a mislabeled image', async ({
  assistantPage: page,
}) => {
  await openNewProduct(page);
  await getField(page, 'Name').fill('Zinc Plus');
  await chooseImage(page, 'image/png', Buffer.from('plain text'));
  await expect(getButton(page, 'Undo')).toBeVisible();

  await getButton(page, 'Save product').click();

  await expect(page.getByRole('alert')).toContainText(
    "isn't a PNG, JPEG or WebP image",
  );
  await expect(getField(page, 'Name')).toHaveValue('Zinc Plus');
});

test('asks before navigation discards an edit', async ({
  assistantPage: page,
}) => {
  await openNewProduct(page);
  await getField(page, 'Name').fill('Zinc Plus');

  await page.getByRole('link', { name: 'Patients' }).click();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Name')).toHaveValue('Zinc Plus');
});
