import type { Page } from '@playwright/test';
import { addDaysToDate, getLocalDate } from '@sorrel/domain';
import { PATIENT_LOGINS } from '../../dev/testLogins';
import { expect, test } from '../browser/support/fixtures';
import {
  clickButton,
  openPreview,
  setClock,
  setOnline,
} from '../browser/support/preview';
import {
  addLastMonthPhoto,
  addWeighIn,
  choosePhoto,
  deleteOpenPhoto,
  openProgress,
  openProgressTab,
  resumeApp,
  savePhoto,
} from '../browser/support/progress';
import { generateDailyWeighIns } from '../support/testWeighIns';
import { blockPull } from './support/blockPull';
import { captureAroundText } from './support/captureAroundText';
import { captureScreen } from './support/captureScreen';

const TOAST_TEXT = /^(Weigh-in saved|Photo saved|Photo deleted|Connected to)/;

async function captureState(page: Page, name: string, text: string | RegExp) {
  await expect(page.getByText(TOAST_TEXT)).toBeHidden();
  await captureAroundText(page, `progress/${name}`, text);
}

test('an established patient', async ({ page }) => {
  await openPreview(page, PATIENT_LOGINS.established);
  await setClock(page, `${getLocalDate(Date.now())}T19:00`);
  await captureState(page, 'today-connect', 'See your steps');
  await clickButton(page, 'Connect Apple Health');
  await captureState(page, 'health-explanation', "It's optional");
  await clickButton(page, 'Continue');
  await captureState(page, 'today-steps', 'Stays on this phone');
  await openProgressTab(page);
  await captureState(page, 'overview', 'Weight ·');
  await page.getByRole('slider', { name: /^Weight chart/ }).click();
  await captureState(page, 'chart-selection', 'Weight ·');
  await clickButton(page, 'Weigh-in history');
  await captureState(page, 'weigh-ins', '92.1 kg');
  await clickButton(page, /^92\.1 kg/);
  await captureState(page, 'weigh-in-edit', 'Edit weigh-in');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await captureState(page, 'recap-cards', 'All recaps');
  await clickButton(page, 'All recaps');
  await captureState(page, 'recaps', 'Monthly recaps');
  await clickButton(page, /so far/);
  await clickButton(page, 'Earlier recap');
  await captureState(page, 'recap', /\d days logged/);
  await captureState(page, 'recap-statistics', /^Steps$/);
});

test('the first weigh-ins', async ({ page }) => {
  await openProgress(page);
  await captureState(page, 'empty', 'Your chart starts here');
  await captureState(page, 'empty-photos-and-recaps', 'Monthly recaps');
  await setOnline(page, false);
  await addWeighIn(page, '132.4');
  await captureState(page, 'one-point-offline', "You're offline");
  await clickButton(page, 'Add weigh-in');
  await clickButton(page, 'Save weigh-in');
  await captureState(page, 'weigh-in-invalid', 'Enter a weight between');
  await page.getByRole('radio', { name: 'Stones and pounds' }).click();
  await page.getByRole('textbox', { name: 'Stones' }).fill('22');
  await page.getByRole('textbox', { name: 'Pounds' }).fill('10');
  await clickButton(page, 'Date, Today');
  await clickButton(page, 'Previous month');
  await captureState(page, 'weigh-in-date', 'Stones and pounds');
  await clickButton(page, /^20 /);
  await clickButton(page, 'Save weigh-in');
  await captureState(page, 'two-points-stones', "You're offline");
  await clickButton(page, 'Weigh-in history');
  await captureState(page, 'weigh-ins-pending', '22 st 10 lb');
  await clickButton(page, 'Back');
  await clickButton(page, /so far/);
  await captureState(page, 'recap-sparse', 'None on this phone');
});

test('1,000 weigh-ins that ended 40 days ago', async ({ page }) => {
  const endDate = addDaysToDate(getLocalDate(Date.now()), -40);
  await openProgress(page, generateDailyWeighIns(1000, endDate));
  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(page.getByLabel(/1,000 weigh-ins/)).toBeVisible();
  await captureState(page, 'thousand-points', 'Weight ·');
  await page.getByRole('radio', { name: '1 month' }).click();
  await captureState(page, 'empty-range', 'No weigh-ins in this period');
});

test('a recap with badges', async ({ page }) => {
  await openProgress(page);
  await clickButton(page, 'Connect');
  await clickButton(page, 'Continue');
  await clickButton(page, /so far.*Badges/);
  await captureState(page, 'recap-badges', /\d badges earned/);
});

test('before the first pull', async ({ page }) => {
  await blockPull(page, /weighIns/);
  await openProgress(page);
  await expect(page.getByLabel('Loading your weigh-ins')).toBeVisible();
  await captureScreen(page, 'progress/loading');
});

test('health access', async ({ page }) => {
  const fakes = await openProgress(page);
  await fakes.evaluate(({ healthStore }) => {
    healthStore.setPromptResult('denied');
    healthStore.setStepSamples([]);
  });
  await clickButton(page, 'Connect');
  await clickButton(page, 'Continue');
  await captureState(page, 'health-denied', 'Open Apple Health');
  await fakes.evaluate(({ healthStore }) => {
    healthStore.setPromptResult('granted');
    healthStore.readDailySteps = () => Promise.reject(new Error('read failed'));
  });
  await clickButton(page, 'Try again');
  await captureState(page, 'health-import-failed', 'Today · 0 steps');
  const states = [
    ['denied', 'health-revoked', 'Access was turned off'],
    ['notInstalled', 'health-not-installed', 'Install or update'],
    ['unsupported', 'health-unsupported', "doesn't support"],
  ] as const;
  for (const [status, name, text] of states) {
    await fakes.evaluate(
      ({ healthStore }, value) => healthStore.setStatus(value),
      status,
    );
    await resumeApp(page);
    await captureState(page, name, text);
  }
});

test('photos', async ({ page }) => {
  await openProgress(page);
  await clickButton(page, 'Add photo');
  await captureState(page, 'photo-add', 'Choose from library');
  await clickButton(page, 'Take a photo');
  await captureState(page, 'photo-camera', 'Kept in Sorrel only');
  await clickButton(page, 'Start a 10-second timer');
  await captureScreen(page, 'progress/photo-timer');
  await captureState(page, 'photo-new', 'New photo');
  await savePhoto(
    page,
    'My old jeans fit again, and I walked to work twice this week.',
  );
  for (const dayOfMonth of [2, 12, 24]) {
    await addLastMonthPhoto(page, dayOfMonth);
  }
  await captureState(page, 'photos-card', 'See all 4 photos');
  await clickButton(page, 'See all 4 photos');
  await captureState(page, 'photo-gallery', 'Compare side by side');
  await clickButton(page, 'Compare side by side');
  await captureState(page, 'photo-comparison', 'days apart');
  await clickButton(page, 'Back');
  await page
    .getByRole('button', { name: /^Photo from/ })
    .first()
    .click();
  await captureState(page, 'photo-viewer', '1 of 4');
  await clickButton(page, 'Delete photo');
  await captureState(page, 'photo-delete', 'Delete this photo?');
});

test('photo failures', async ({ page }) => {
  const fakes = await openProgress(page);
  await fakes.evaluate(({ photoStore }) => {
    photoStore.savePhoto = () => Promise.resolve();
  });
  await addLastMonthPhoto(page, 2);
  await addLastMonthPhoto(page, 24);
  await captureState(page, 'photo-missing-card', 'See all 2 photos');
  await clickButton(page, 'See all 2 photos');
  await clickButton(page, /^Photo from 24/);
  await captureState(page, 'photo-missing-viewer', '1 of 2');
  await deleteOpenPhoto(page);
  await clickButton(page, /^Photo from 2 /);
  await deleteOpenPhoto(page);
  await captureState(page, 'photo-gallery-empty', 'No photos yet');
  await clickButton(page, 'Back');
  await fakes.evaluate(({ keyValueStorage }) => {
    keyValueStorage.getAllKeys = () => Promise.reject(new Error('read failed'));
  });
  await addLastMonthPhoto(page, 2);
  await captureState(page, 'photos-load-error', "couldn't load your photos");
});

test('photo permissions', async ({ page }) => {
  const fakes = await openProgress(page);
  await fakes.evaluate(({ cameraPermission, photoPicker }) => {
    cameraPermission.setStatus('denied');
    photoPicker.setResult('denied');
  });
  await choosePhoto(page);
  await captureState(page, 'photo-library-denied', 'Photo access is off');
  await clickButton(page, 'Take a photo');
  await captureState(page, 'photo-camera-denied', 'Camera access is off');
  await clickButton(page, 'Close the camera');
  await fakes.evaluate(({ camera, cameraPermission }) => {
    cameraPermission.setStatus('granted');
    camera.setAvailable(false);
  });
  await clickButton(page, 'Add photo');
  await clickButton(page, 'Take a photo');
  await captureState(page, 'photo-camera-unavailable', 'No camera available');
});
