import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import {
  openHabits,
  openHabitsOnNewPhone,
  openHabitsTab,
  repeatYesterdaysBreakfast,
  waitForServerIds,
} from '../support/habitActions';
import { renderApp } from '../support/renderApp';
import { pressButton, setOnline } from '../support/screenActions';
import { saveServerEntries } from '../support/testDiary';
import {
  createEarlierBreakfasts,
  FIRST_MEAL_BADGE,
} from '../support/testHabits';
import { createPatientWithLock } from '../support/testProfiles';
import { createTestFoodEntry, TEST_NOW_MS } from '../support/testRecords';

const CELEBRATION_TEXT = 'New badge. Well done!';

function openHabitsWithNineMeals() {
  return openHabits({
    entries: createEarlierBreakfasts(9),
    badges: [FIRST_MEAL_BADGE],
  });
}

async function openHabitsWithSteps(steps: number) {
  const { patient, platform } = await openHabits();
  platform.healthStore.setStepSamples([{ recordedAt: TEST_NOW_MS, steps }]);
  await pressButton('Connect to count steps');
  await pressButton('Continue');
  await screen.findByText('Connected to Apple Health');
  return { patient, platform };
}

it('celebrates a badge earned offline beside the Undo toast', async () => {
  const { platform } = await openHabitsWithNineMeals();
  await screen.findByText('9 of 10');
  await setOnline(platform, false);

  await repeatYesterdaysBreakfast();

  expect(await screen.findByText(CELEBRATION_TEXT)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
});

it('plays one haptic for a badge across a restart', async () => {
  const { platform } = await openHabits({
    entries: createEarlierBreakfasts(1),
  });
  await screen.findByLabelText(/^First meal badge, earned/);

  await renderApp({ platform });
  await openHabitsTab();

  expect(screen.queryByText(CELEBRATION_TEXT)).toBeNull();
  expect(platform.haptics.playedEffects).toEqual(['success']);
});

it('restores a badge with its date after a reinstall, without a celebration', async () => {
  const { platform } = await openHabitsWithNineMeals();

  await screen.findByText('9 of 10');

  expect(screen.getByLabelText('First meal badge, earned 2 Jan')).toBeVisible();
  expect(screen.queryByText(CELEBRATION_TEXT)).toBeNull();
  expect(platform.haptics.playedEffects).toEqual([]);
});

it('counts from an earned step badge on a second phone that has no steps', async () => {
  const { patient } = await openHabitsWithSteps(12_000);
  await waitForServerIds(patient, 'badges', ['steps-10000']);

  await openHabitsOnNewPhone(patient);

  expect(screen.getByLabelText(/^10,000 steps badge, earned/)).toBeVisible();
  expect(screen.getByText('10k so far')).toBeVisible();
});

it('holds a celebration until the app is unlocked, across a restart', async () => {
  const patient = await createPatientWithLock();
  await saveServerEntries(patient, [createTestFoodEntry()]);
  const platform = createFakePlatform();
  platform.clock.setNowMs(TEST_NOW_MS);
  await renderApp({ patient, platform });
  await screen.findByText('Porridge oats', { includeHiddenElements: true });

  await renderApp({ platform });
  await pressButton('Unlock');

  expect(await screen.findByText(CELEBRATION_TEXT)).toBeVisible();
});
