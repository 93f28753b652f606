import type { Page } from '@playwright/test';
import { PATIENT_LOGINS } from '../../dev/testLogins';
import { test } from '../browser/support/fixtures';
import {
  getFakePlatform,
  openPreview,
  setOnline,
} from '../browser/support/preview';
import { SERVER_ONLY_BARCODE, UNKNOWN_BARCODE } from '../support/testDiary';
import {
  createPatientWithHabits,
  FIRST_MEAL_BADGE,
} from '../support/testHabits';
import { createTestPatient } from '../support/testUsers';
import { captureScreen } from './support/captureScreen';

function clickFirstButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function captureWithText(
  page: Page,
  name: string,
  text: string | RegExp,
) {
  await page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .waitFor({ timeout: 60_000 });
  await captureScreen(page, `food/${name}`);
}

async function emitBarcode(page: Page, barcode: string) {
  const fakes = await getFakePlatform(page);
  await page.waitForFunction(({ camera }) => camera.isScanning(), fakes);
  await fakes.evaluate(({ camera }, code) => camera.emitBarcode(code), barcode);
}

test('Today with a history', async ({ page }) => {
  await openPreview(page, PATIENT_LOGINS.established, {
    connectHealthStore: true,
  });
  await page
    .getByLabel(/food logged/)
    .first()
    .waitFor();
  await captureWithText(page, 'today', 'Breakfast');
  await page.getByText('Snacks', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'food/today-meals');
  await clickFirstButton(page, 'Choose a day');
  await clickFirstButton(page, 'Previous month');
  await captureWithText(page, 'calendar', 'Go to today');
  await clickFirstButton(page, /food logged/);
  await page.getByText('Back to today').scrollIntoViewIfNeeded();
  await captureWithText(page, 'past-day', 'Back to today');
  await clickFirstButton(page, /^Copy .* to another day/);
  await captureWithText(page, 'copy-meal', /^Copy to/);
  await clickFirstButton(page, 'Close');
  await clickFirstButton(page, / g protein$/);
  await captureWithText(page, 'edit-entry', 'Save changes');
  await clickFirstButton(page, 'Back');
  await clickFirstButton(page, 'Back to today');
  await clickFirstButton(page, 'Add food');
  await captureWithText(page, 'recent-foods', 'Recent');
  await page.getByRole('searchbox').fill('porridge');
  await captureWithText(page, 'search', 'UK foods');
  await clickFirstButton(page, /^Meal:/);
  await captureWithText(page, 'meal-menu', 'Which meal?');
});

test('logging as a new patient', async ({ page }) => {
  // The first badge's celebration would cover the header.
  await openPreview(
    page,
    await createPatientWithHabits({ badges: [FIRST_MEAL_BADGE] }),
  );
  await captureWithText(page, 'today-empty', 'Nothing logged yet');
  await clickFirstButton(page, 'Add food');
  await captureWithText(page, 'add-food-empty', 'What did you have?');
  await page.getByRole('searchbox').fill('qqzzxx');
  await captureWithText(page, 'no-results', 'No foods found');
  await page.getByRole('searchbox').fill(UNKNOWN_BARCODE);
  await captureWithText(page, 'search-unknown-barcode', /know that barcode/);
  await page.getByRole('searchbox').fill('can of coke');
  await captureWithText(page, 'search-brand', 'Brands');
  await page.getByRole('searchbox').fill('250ml milk');
  await clickFirstButton(page, /^Semi-skimmed milk/);
  await captureWithText(page, 'portion-drink', 'What this adds to your day');
  await clickFirstButton(page, 'Back');
  await page.route('**/searchFoods', route => route.abort());
  await page.getByRole('searchbox').fill('qqzzxxy');
  await captureWithText(page, 'search-failed', "We couldn't load more foods");
  await setOnline(page, false);
  await page.getByRole('searchbox').fill('2 slices toast');
  await clickFirstButton(page, /^Add White toast/);
  await captureWithText(page, 'added-offline', 'Done');
  await page.getByRole('searchbox').fill('heinz baked beans');
  await clickFirstButton(page, /Heinz · /);
  await captureWithText(page, 'portion', 'What this adds to your day');
  await page.getByRole('radio', { name: 'Grams' }).click();
  await page.getByLabel('Amount in grams').fill('5001');
  await captureWithText(page, 'portion-invalid', /^Enter an amount/);
  await page.getByLabel('Amount in grams').fill('830');
  await clickFirstButton(page, /^Add to (breakfast|lunch|dinner|snacks)/);
  await captureWithText(page, 'today-offline', /will sync later/);
});

test('scanning', async ({ page }) => {
  await openPreview(page, await createTestPatient());
  await clickFirstButton(page, 'Scan');
  await page.getByLabel('Turn the torch on').waitFor();
  await captureScreen(page, 'food/scan');
  await clickFirstButton(page, 'Type the number');
  await page.getByLabel('Barcode number').fill('12345');
  await clickFirstButton(page, 'Look it up');
  await captureWithText(page, 'scan-type-number', /doesn't look right/);
  await clickFirstButton(page, 'Close');
  await emitBarcode(page, UNKNOWN_BARCODE);
  await captureWithText(page, 'scan-not-found', 'Not found — search instead');
  await clickFirstButton(page, 'Scan again');
  await page.route('**/lookupBarcode', route => route.abort());
  await emitBarcode(page, SERVER_ONLY_BARCODE);
  await captureWithText(page, 'scan-failed', "We couldn't look that up");
  await setOnline(page, false);
  await clickFirstButton(page, 'Try again');
  await captureWithText(page, 'scan-offline', /isn't on your phone/);
  await clickFirstButton(page, 'Add it from the label');
  await captureWithText(page, 'label', 'Typical values');
  await page.getByLabel('Name', { exact: true }).fill('Oat bar');
  await clickFirstButton(page, 'Save food');
  await captureWithText(page, 'label-invalid', /^Enter a number/);
  await clickFirstButton(page, 'Back');
  await captureWithText(page, 'label-discard', 'Discard your changes?');
});

test('scanning without a camera', async ({ page }) => {
  await openPreview(page, await createTestPatient());
  const fakes = await getFakePlatform(page);
  await fakes.evaluate(({ camera }) => camera.setAvailable(false));
  await clickFirstButton(page, 'Scan');
  await captureWithText(page, 'scan-no-camera', 'No camera available');
  await clickFirstButton(page, 'Close the camera');
  await fakes.evaluate(({ cameraPermission }) =>
    cameraPermission.setStatus('denied'),
  );
  await clickFirstButton(page, 'Scan');
  await captureWithText(page, 'scan-denied', 'Camera access is off');
});
