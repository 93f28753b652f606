import { createTestPatient } from '../support/testUsers';
import { expect, test } from './support/fixtures';
import {
  clickButton,
  getFakePlatform,
  openPreview,
  setOnline,
} from './support/preview';
import {
  choosePhoto,
  openProgressTab,
  resumeApp,
  savePhoto,
} from './support/progress';
import { expectWeighInUpload, findRequests } from './support/requests';

const STEP_COUNT = 7391;
const STEP_DATA_PATTERN = /\bsteps\b|stepDays|stepCount|[":]7391\b/i;
// The fake SVG as text or base64, an upload's content type, and the photo's record.
const PHOTO_DATA_PATTERN =
  /fake-photo|<svg|PHN2Zy|image\/|multipart\/|octet-stream|takenAt|Old jeans/;

test('acceptance 6: denied health access shows Connect and sends no step data', async ({
  page,
  recordedRequests,
}) => {
  await openPreview(page, await createTestPatient());
  const fakes = await getFakePlatform(page);
  await fakes.evaluate(({ healthStore, clock }, steps) => {
    healthStore.setStepSamples([{ recordedAt: clock.getNowMs(), steps }]);
    healthStore.setPromptResult('denied');
  }, STEP_COUNT);
  await openProgressTab(page);

  await clickButton(page, 'Connect');
  await clickButton(page, 'Continue');
  await expect(
    page.getByRole('dialog', { name: 'No access yet' }),
  ).toBeVisible();
  await clickButton(page, 'Not now');
  await resumeApp(page);

  await expect(
    page.getByRole('button', { name: 'Connect', exact: true }),
  ).toBeVisible();
  await expectWeighInUpload(page, recordedRequests);
  expect(findRequests(recordedRequests, STEP_DATA_PATTERN)).toEqual([]);
});

test('acceptance 7: a photo added offline is in the gallery and is never uploaded', async ({
  page,
  recordedRequests,
}) => {
  await openPreview(page, await createTestPatient());
  await openProgressTab(page);
  await setOnline(page, false);

  await choosePhoto(page);
  await savePhoto(page, 'Old jeans');
  await setOnline(page, true);
  await expectWeighInUpload(page, recordedRequests);
  await page.reload();
  await openProgressTab(page);

  const thumbnail = page.getByRole('button', { name: /^Photo from/ });
  await expect(thumbnail.locator('img')).toHaveAttribute('src', /fake-photo/);
  expect(findRequests(recordedRequests, PHOTO_DATA_PATTERN)).toEqual([]);
});
