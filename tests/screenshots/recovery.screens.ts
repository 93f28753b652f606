import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { test } from '../browser/support/fixtures';
import {
  getFakePlatform,
  openPreview,
  setOnline,
  signInAs,
} from '../browser/support/preview';
import { createTestPatient } from '../support/testUsers';
import { captureScreen } from './support/captureScreen';

test('a first pull that fails', async ({ page }) => {
  const patient = await createTestPatient();
  await openPreview(page, patient);
  await page.getByLabel('Add food to breakfast').waitFor();
  await setOnline(page, false);
  const fakes = await getFakePlatform(page);
  await fakes.evaluate(async ({ keyValueStorage }) => {
    const keys = await keyValueStorage.getAllKeys();
    await keyValueStorage.removeMany(
      keys.filter(key => key.includes('/pullState/')),
    );
  });
  await page.reload();
  await page.getByText('Your history will appear').waitFor();
  await captureScreen(page, 'recovery/first-pull-offline');

  await getEmulatorAdmin().firestore.doc(`accounts/${patient.uid}`).delete();
  await setOnline(page, true);
  await page.getByText("Your history didn't load").waitFor();
  await captureScreen(page, 'recovery/first-pull-failed');
});

test('a storage read error', async ({ page }) => {
  await openPreview(page);
  const fakes = await getFakePlatform(page);
  await fakes.evaluate(({ keyValueStorage }) => {
    keyValueStorage.getMany = () => Promise.reject(new Error('disk I/O error'));
  });
  await signInAs(page, await createTestPatient());
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'recovery/error-screen');
});
