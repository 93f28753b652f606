import { createHabitTick, createWeeklyFocus, DAY_MS } from '@sorrel/domain';
import { screen } from '@testing-library/react-native';
import type { FakePlatform } from '../../dev/fakes/fakePlatform';
import {
  openHabits,
  openHabitsOnNewPhone,
  openHabitsTab,
  pressCheckbox,
  waitForServerIds,
} from '../support/habitActions';
import { renderApp } from '../support/renderApp';
import {
  fillField,
  pressButton,
  pressTab,
  setOnline,
} from '../support/screenActions';
import {
  createTestFoodEntry,
  TEST_FOOD,
  TEST_NOW_MS,
} from '../support/testRecords';

const MONDAY = '2027-03-15';
const TUESDAY_MS = TEST_NOW_MS + DAY_MS;
const WATER_FOCUS = { focusRecords: [createWeeklyFocus('drinkWater', MONDAY)] };
const LAST_WEEK_WATER_FOCUS = {
  focusRecords: [createWeeklyFocus('drinkWater', '2027-03-08')],
  ticks: [createHabitTick('drinkWater', '2027-03-14')],
};

async function tickOffline(platform: FakePlatform, weekday: string) {
  await setOnline(platform, false);
  await pressCheckbox(weekday);
  await screen.findByText('1 of 5 days');
}

async function restartOnline(platform: FakePlatform) {
  await setOnline(platform, true);
  await renderApp({ platform });
  await openHabitsTab();
}

it('lowers goal progress when an entry is edited from 100 g to 50 g', async () => {
  const foodSnapshot = {
    ...TEST_FOOD,
    per100g: { ...TEST_FOOD.per100g, proteinG: 30 },
  };
  await openHabits({
    entries: [createTestFoodEntry({ foodSnapshot })],
    focusRecords: [createWeeklyFocus('proteinEveryMeal', MONDAY)],
  });
  await pressTab('Today');
  await screen.findByText('1 of 5 days');

  await pressButton(/^Porridge oats, 100 g/);
  fillField('Amount in grams', '50');
  await pressButton('Save changes');

  expect(await screen.findByText('0 of 5 days')).toBeVisible();
});

it('removes a tick when its day is pressed again', async () => {
  await openHabits(WATER_FOCUS);
  await pressCheckbox('Monday');
  await screen.findByText('1 of 5 days');

  await pressCheckbox('Monday');

  expect(await screen.findByText('0 of 5 days')).toBeVisible();
});

it('offers no tick for a future day', async () => {
  await openHabits(WATER_FOCUS, TUESDAY_MS);

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  expect(screen.getByLabelText('Wednesday, still to come')).toBeVisible();
});

it('ticks the current day from Today', async () => {
  await openHabits(WATER_FOCUS);
  await pressTab('Today');

  await pressCheckbox('Done today');

  expect(await screen.findByText('1 of 5 days')).toBeVisible();
});

it('reports a tick that storage rejects and leaves the day unticked', async () => {
  const { platform } = await openHabits(WATER_FOCUS);
  platform.keyValueStorage.setRejectWrites(true);

  await pressCheckbox('Monday');

  expect(await screen.findByText(/^We couldn't save that/)).toBeVisible();
  expect(screen.getByRole('checkbox', { name: 'Monday' })).not.toBeChecked();
});

it('keeps both ticks when two offline phones tick Monday and Tuesday', async () => {
  const { patient, platform: firstPhone } = await openHabits(
    WATER_FOCUS,
    TUESDAY_MS,
  );
  await tickOffline(firstPhone, 'Monday');
  const secondPhone = await openHabitsOnNewPhone(patient, TUESDAY_MS);
  await tickOffline(secondPhone, 'Tuesday');

  await restartOnline(firstPhone);
  await waitForServerIds(patient, 'habitTicks', ['2027-03-15_drinkWater']);
  await restartOnline(secondPhone);

  expect(await screen.findByText('2 of 5 days')).toBeVisible();
  await waitForServerIds(patient, 'habitTicks', [
    '2027-03-15_drinkWater',
    '2027-03-16_drinkWater',
  ]);
});

it("starts a new week with last week's focus and none of its ticks", async () => {
  await openHabits(LAST_WEEK_WATER_FOCUS);
  await screen.findByText('You did it on 1 day last week.');

  await pressButton('Keep this focus');

  expect(await screen.findByText('0 of 5 days')).toBeVisible();
  expect(
    screen.getByRole('heading', { name: 'Drink more water' }),
  ).toBeVisible();
});

it('shows the ticks of an earlier week', async () => {
  await openHabits(LAST_WEEK_WATER_FOCUS);

  await pressButton(/Earlier weeks/);

  expect(
    await screen.findByRole('checkbox', { name: 'Sunday', checked: true }),
  ).toBeVisible();
  expect(screen.getByText('8–14 Mar')).toBeVisible();
});

it('keeps the walk goal manual when the grant excludes steps', async () => {
  const { platform } = await openHabits({
    focusRecords: [createWeeklyFocus('afterMealWalk', MONDAY)],
  });
  platform.healthStore.setReadableTypes({
    canReadSteps: false,
    canReadWeight: true,
  });

  await pressButton('Connect to count steps');
  await pressButton('Continue');
  await screen.findByText('Connected to Apple Health');

  expect(screen.getByRole('checkbox', { name: 'Monday' })).toBeVisible();
  expect(screen.getByText('Connect to count steps')).toBeVisible();
});
