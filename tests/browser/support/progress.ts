import type { Page } from '@playwright/test';
import type { WeighIn } from '@sorrel/domain';
import { getEmulatorAdmin } from '../../../dev/emulatorAdmin';
import { writeSeedRecords } from '../../../dev/seed/writeSeedRecords';
import { createTestPatient } from '../../support/testUsers';
import { expect } from './fixtures';
import { clickButton, getFakePlatform, openPreview } from './preview';

export async function openProgressTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByRole('heading', { name: 'Progress' })).toBeVisible();
}

/** Opens the tab as a new patient, and returns the phone's fakes. */
export async function openProgress(page: Page, weighIns: WeighIn[] = []) {
  const patient = await createTestPatient();
  await writeSeedRecords(
    getEmulatorAdmin().firestore,
    patient.uid,
    'weighIns',
    weighIns,
  );
  await openPreview(page, patient);
  await openProgressTab(page);
  return getFakePlatform(page);
}

export async function addWeighIn(page: Page, kgText: string): Promise<void> {
  await clickButton(page, 'Add weigh-in');
  await page.getByRole('textbox', { name: 'Weight' }).fill(kgText);
  await clickButton(page, 'Save weigh-in');
  await expect(page.getByText('Weigh-in saved')).toBeVisible();
}

export async function choosePhoto(page: Page): Promise<void> {
  await clickButton(page, 'Add photo');
  await clickButton(page, 'Choose from library');
}

export async function savePhoto(page: Page, note: string): Promise<void> {
  await page.getByLabel('Note (optional)').fill(note);
  await clickButton(page, 'Save photo');
  await expect(page.getByText('Photo saved on this phone')).toBeVisible();
}

export async function deleteOpenPhoto(page: Page): Promise<void> {
  await clickButton(page, 'Delete photo');
  await clickButton(page, 'Delete');
}

export async function addLastMonthPhoto(
  page: Page,
  dayOfMonth: number,
): Promise<void> {
  await choosePhoto(page);
  await clickButton(page, 'Date, Today');
  await clickButton(page, 'Previous month');
  await clickButton(page, new RegExp(`^${dayOfMonth} `));
  await savePhoto(page, '');
}

export async function resumeApp(page: Page): Promise<void> {
  const fakes = await getFakePlatform(page);
  await fakes.evaluate(({ appLifecycle }) => {
    appLifecycle.setState('background');
    appLifecycle.setState('active');
  });
}
