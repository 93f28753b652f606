import type { Page } from '@playwright/test';
import {
  addDaysToDate,
  BADGE_IDS,
  createHabitTick,
  createWeeklyFocus,
  DAY_MS,
  getLocalDate,
  getWeekStart,
  listWeekDates,
} from '@sorrel/domain';
import { PATIENT_LOGINS } from '../../dev/testLogins';
import { test } from '../browser/support/fixtures';
import { chooseFocus, openHabitsTab } from '../browser/support/habits';
import {
  clickButton,
  getFakePlatform,
  openPreview,
  setOnline,
} from '../browser/support/preview';
import { createPatientWithHabits } from '../support/testHabits';
import { createTestPatient } from '../support/testUsers';
import { blockPull } from './support/blockPull';
import { captureAroundText } from './support/captureAroundText';
import { captureScreen } from './support/captureScreen';

async function captureHabits(page: Page, name: string, text: string | RegExp) {
  await captureAroundText(page, `habits/${name}`, text);
}

test('an established patient', async ({ page }) => {
  await openPreview(page, PATIENT_LOGINS.established);
  await captureHabits(page, 'today-automatic', 'Protein every meal');
  await openHabitsTab(page);
  await captureHabits(page, 'focus-automatic', 'Automatic');
  await captureHabits(page, 'badges-disconnected', 'never uploaded');
  await clickButton(page, 'Connect to count steps');
  await clickButton(page, 'Continue');
  await page.getByText('Connected to').waitFor();
  await page.getByText('Connected to').waitFor({ state: 'hidden' });
  await captureHabits(page, 'badges', 'never uploaded');
  await clickButton(page, /^250 meals badge/);
  await captureHabits(page, 'badge-earned', /^Earned/);
  await clickButton(page, 'Close');
  await clickButton(page, /^500,000 steps badge/);
  await captureHabits(page, 'badge-next', 'of 500,000');
  await clickButton(page, 'Close');
  await clickButton(page, 'Choose focus');
  await captureHabits(page, 'choose-focus', 'Pick one habit');
  await captureHabits(page, 'choose-focus-manual', 'Wind down for bed');
  await clickButton(page, 'Back');
  await clickButton(page, /Earlier weeks/);
  await captureHabits(page, 'earlier-weeks', 'Earlier weeks');
});

test('a new patient', async ({ page }) => {
  await openPreview(page, await createTestPatient());
  await captureHabits(page, 'today-empty', 'Pick a weekly focus');
  await openHabitsTab(page);
  await captureHabits(page, 'empty', 'One small habit a week');
  await setOnline(page, false);
  await chooseFocus(page, 'Drink more water');
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await captureHabits(page, 'focus-manual-offline', '4 days to go');
  await page.getByRole('tab', { name: 'Today' }).click();
  await page.getByRole('checkbox', { name: 'Done today' }).waitFor();
  await captureHabits(page, 'today-manual', /^Breakfast$/);
});

test('before the first pull', async ({ page }) => {
  await blockPull(page, /badges|weeklyFocus/);
  await openPreview(page, await createTestPatient());
  await page.getByRole('tab', { name: 'Habits' }).click();
  await page.getByLabel('Loading your focus').waitFor();
  await page.getByLabel('Loading your badges').waitFor();
  await captureScreen(page, 'habits/loading');
});

test('a new week, with every badge', async ({ page }) => {
  const nowMs = Date.now();
  const lastWeekStart = addDaysToDate(getWeekStart(getLocalDate(nowMs)), -7);
  const patient = await createPatientWithHabits({
    focusRecords: [createWeeklyFocus('windDownForBed', lastWeekStart)],
    ticks: listWeekDates(lastWeekStart)
      .slice(2)
      .map(date => createHabitTick('windDownForBed', date)),
    badges: BADGE_IDS.map((id, index) => ({
      id,
      earnedAt: nowMs - (BADGE_IDS.length - index) * DAY_MS,
    })),
  });
  await openPreview(page, patient);
  await captureHabits(page, 'today-new-week', 'Same focus?');
  await openHabitsTab(page);
  await captureHabits(page, 'new-week', 'Keep the same focus?');
  await captureHabits(page, 'badges-complete', 'never uploaded');
});

test('a walk that cannot be checked', async ({ page }) => {
  await openPreview(page, PATIENT_LOGINS.established);
  const fakes = await getFakePlatform(page);
  await fakes.evaluate(({ healthStore }) => {
    healthStore.readStepCount = () => Promise.reject(new Error('read failed'));
  });
  await openHabitsTab(page);
  await page.getByText(/^\d+ of 500$/).waitFor();
  await page.getByText(/^[1-9]\d*\/21 meals/).waitFor();
  // Offline, so that the seeded account keeps its focus.
  await setOnline(page, false);
  await clickButton(page, 'Connect to count steps');
  await clickButton(page, 'Continue');
  await chooseFocus(page, 'Walk after a meal');
  await captureHabits(page, 'walk-error', "We couldn't check your steps");
});

test('a celebration', async ({ page }) => {
  await openPreview(page, await createTestPatient());
  await page.getByText('Pick a weekly focus').waitFor();
  await clickButton(page, 'Add food');
  await page.getByRole('searchbox').fill('53g porridge oats');
  await page.getByLabel('Add Porridge oats, 53 g').first().click();
  await captureHabits(page, 'celebration', 'First meal');
});
