import type { Page } from '@playwright/test';
import { getLocalDate, getWeekStart } from '@sorrel/domain';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { findPathsContaining, scanFirestore } from '../support/scanFirestore';
import {
  createPatientWithHabits,
  FIRST_MEAL_BADGE,
  listServerIds,
} from '../support/testHabits';
import { createTestFoodEntry } from '../support/testRecords';
import { createTestPatient, type TestUser } from '../support/testUsers';
import { expect, test } from './support/fixtures';
import { chooseFocus, openHabitsTab } from './support/habits';
import { clickButton, getFakePlatform, openPreview } from './support/preview';
import { openProgressTab } from './support/progress';
import {
  expectWeighInUpload,
  findRequests,
  listRequestTexts,
} from './support/requests';

const STEP_COUNT = 12_739;
// A badge id, such as steps-10000, is the only permitted mention of steps.
const STEP_DATA_PATTERN =
  /\bsteps\b(?!-10000)|stepDays|stepCount|[":]12739\b|walkDates|afterMealWalks/i;

async function connectHealthStore(page: Page, walkTimeMs: number) {
  const fakes = await getFakePlatform(page);
  await fakes.evaluate(
    ({ healthStore }, sample) => healthStore.setStepSamples([sample]),
    { recordedAt: walkTimeMs, steps: STEP_COUNT },
  );
  await clickButton(page, 'Connect to count steps');
  await clickButton(page, 'Continue');
}

/** Returns every server document that mentions the patient's uid, by path. */
async function readPatientDocuments({ uid }: TestUser) {
  const { firestore } = getEmulatorAdmin();
  const paths = findPathsContaining(await scanFirestore(), [uid]);
  const snapshots = await firestore.getAll(
    ...paths.map(path => firestore.doc(path)),
  );
  return snapshots.map(snapshot => ({
    path: snapshot.ref.path,
    fields: snapshot.data(),
  }));
}

/** Returns the patient's subcollections that `texts` name, sorted. */
function listCollectionIds(texts: string[]): string[] {
  const collectionIds = texts.join(' ').match(/(?<=users\/[\w-]+\/)\w+/g);
  return [...new Set(collectionIds)].sort();
}

test('a step badge and a completed walk upload no step count or walk result', async ({
  page,
  recordedRequests,
}) => {
  const mealTimeMs = Date.now();
  const date = getLocalDate(mealTimeMs);
  const patient = await createPatientWithHabits({
    entries: [createTestFoodEntry({ date, createdAt: mealTimeMs })],
    badges: [FIRST_MEAL_BADGE],
  });
  await openPreview(page, patient);
  await openHabitsTab(page);
  await chooseFocus(page, 'Walk after a meal');

  await connectHealthStore(page, mealTimeMs);
  await expect(page.getByText('3 days to go')).toBeVisible();
  await expect
    .poll(() => listServerIds(patient, 'badges'))
    .toContain('steps-10000');
  await openProgressTab(page);
  await expectWeighInUpload(page, recordedRequests);

  const documents = await readPatientDocuments(patient);
  const commits = listRequestTexts(recordedRequests).filter(text =>
    text.includes(':commit'),
  );
  expect(findRequests(recordedRequests, STEP_DATA_PATTERN)).toEqual([]);
  expect(listCollectionIds(commits)).toEqual([
    'badges',
    'weeklyFocus',
    'weighIns',
  ]);
  expect(JSON.stringify(documents)).not.toMatch(STEP_DATA_PATTERN);
  expect(
    documents
      .filter(document => /walk/i.test(JSON.stringify(document)))
      .map(({ fields }) => fields),
  ).toEqual([
    {
      id: getWeekStart(date),
      weekStart: getWeekStart(date),
      goalId: 'afterMealWalk',
      userId: patient.uid,
      updatedAt: expect.any(Number),
      syncedAt: expect.anything(),
    },
  ]);
});

test('a celebration keeps the search box focused and lets taps through', async ({
  page,
}) => {
  await openPreview(page, await createTestPatient());
  await page.getByText('Pick a weekly focus').waitFor();
  await clickButton(page, 'Add food');
  await page.getByRole('searchbox').fill('53g porridge oats');

  await page
    .getByRole('button', { name: 'Add Porridge oats, 53 g' })
    .first()
    .click();
  await page.getByText('First meal').waitFor();

  await expect(page.getByRole('searchbox')).toBeFocused();
  // The banner covers Back. Playwright would wait for an intercepting one to close.
  await clickButton(page, 'Back');
  await expect(page.getByText('First meal')).toBeVisible();
});
