import { test } from '../browser/support/fixtures';
import { clickButton, setOnline } from '../browser/support/preview';
import { createReorderPatient } from '../support/orderPatients';
import { deleteShopProducts, saveShopProduct } from '../support/shopProducts';
import { captureOrderScreen, openOrdersPage } from './support/orderPages';

test('shop, product and basket', async ({ page }) => {
  await openOrdersPage(page, await createReorderPatient());
  await page.getByText('Ready when you are').waitFor();
  await setOnline(page, false);
  await clickButton(page, /Supplements/);
  await captureOrderScreen(page, 'shop-offline', "We'll load the shop");
  const imageResponse = page.waitForResponse(/getProductImage/);
  await setOnline(page, true);
  await imageResponse;
  await clickButton(page, 'Open basket');
  await captureOrderScreen(page, 'shop-basket-empty', 'Your basket is empty');
  await clickButton(page, 'Browse supplements');
  await clickButton(page, 'Add Daily Multivitamin to basket');
  await captureOrderScreen(page, 'shop-list', '1 in basket');
  await clickButton(page, 'Cocoa Plant Protein, out of stock');
  await captureOrderScreen(page, 'shop-product-no-stock', 'real cocoa');
  await clickButton(page, 'Back');
  await captureOrderScreen(page, 'shop-list-end', 'Out of stock');
  await clickButton(page, 'Magnesium Citrate');
  await captureOrderScreen(page, 'shop-product', 'Add to basket');
  await clickButton(page, 'Add to basket');
  await clickButton(page, 'One more Magnesium Citrate');
  await captureOrderScreen(page, 'shop-product-added', 'View basket');
  await clickButton(page, 'View basket');
  await captureOrderScreen(page, 'shop-basket', 'Check out');
  await clickButton(page, 'Check out');
  await clickButton(page, 'Continue');
  await captureOrderScreen(page, 'shop-payment', 'Visa ending 4242');
});

test('a changed price and no stock', async ({ page }) => {
  const biotin = await saveShopProduct({ name: 'Biotin' });
  const calcium = await saveShopProduct({ name: 'Calcium with Vitamin K2' });
  await openOrdersPage(page, await createReorderPatient());
  await clickButton(page, /Supplements/);
  await clickButton(page, `Add ${biotin.name} to basket`);
  await clickButton(page, `Add ${calcium.name} to basket`);
  await clickButton(page, 'Open basket');
  await clickButton(page, 'Check out');
  await saveShopProduct({ ...biotin, pricePence: 1350 });
  await saveShopProduct({ ...calcium, inStock: false });
  await clickButton(page, 'Continue');
  await captureOrderScreen(page, 'shop-payment-changes', 'is now £13.50');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await captureOrderScreen(page, 'shop-basket-changes', 'Price changed');
});

test.afterEach(deleteShopProducts);
