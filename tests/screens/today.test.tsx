import { createDefaultProfile, DEFAULT_MACRO_TARGETS } from '@sorrel/domain';
import { act, screen } from '@testing-library/react-native';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { findEntry, openDiary } from '../support/diaryActions';
import { renderApp } from '../support/renderApp';
import {
  fillField,
  pressButton,
  selectRadio,
  setOnline,
} from '../support/screenActions';
import { createTestFoodEntry, TEST_FOOD } from '../support/testRecords';
import { createTestPatient } from '../support/testUsers';

const OATS_ENTRY = /^Porridge oats, 100 g/;
const REPEAT_BREAKFAST = /^Same as yesterday for breakfast/;

function openDiaryWithYesterdayEntry() {
  return openDiary([createTestFoodEntry({ date: '2027-03-14' })]);
}

it('updates the rings when an entry is edited from 100 g to 50 g', async () => {
  await openDiary([createTestFoodEntry()]);

  await pressButton(OATS_ENTRY);
  fillField('Amount in grams', '50');
  await pressButton('Save changes');

  expect(await screen.findByLabelText('Protein: 5.5 g of 50 g')).toBeVisible();
});

it('names the range and keeps the input when the amount is invalid', async () => {
  await openDiary([createTestFoodEntry()]);

  await pressButton(OATS_ENTRY);
  fillField('Amount in grams', '5001');
  await pressButton('Save changes');

  expect(
    screen.getByText('Enter an amount between 1 g and 5,000 g'),
  ).toBeVisible();
  expect(screen.getByLabelText('Amount in grams')).toHaveDisplayValue('5001');
});

it('restores a deleted entry with Undo', async () => {
  await openDiary([createTestFoodEntry()]);
  await pressButton(OATS_ENTRY);
  await pressButton('Delete entry');
  await screen.findByLabelText('Protein: 0 g of 50 g');

  await pressButton('Undo');

  expect(await findEntry('Porridge oats, 100 g')).toBeVisible();
});

it.each([
  ['another screen', 'Settings'],
  ['another tab', 'Habits'],
  ['a sheet', 'Choose a day'],
])(
  'dismisses the Undo toast on opening %s',
  async (_description, buttonName) => {
    await openDiary([createTestFoodEntry()]);
    await pressButton(OATS_ENTRY);
    await pressButton('Delete entry');
    await screen.findByText('Undo');

    await pressButton(buttonName);

    expect(screen.queryByText('Undo')).toBeNull();
  },
);

it('asks before discarding an edited amount', async () => {
  await openDiary([createTestFoodEntry()]);
  await pressButton(OATS_ENTRY);
  fillField('Amount in grams', '50');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('marks the fibre total incomplete when a food has unknown fibre', async () => {
  const foodSnapshot = {
    ...TEST_FOOD,
    per100g: { ...TEST_FOOD.per100g, fibreG: null },
  };

  await openDiary([
    createTestFoodEntry(),
    createTestFoodEntry({ foodSnapshot }),
  ]);

  expect(screen.getByLabelText('Fibre: 7.8 g of 30 g')).toBeVisible();
  expect(screen.getByText(/don't list their fibre/)).toBeVisible();
});

it('shows a drink in millilitres', async () => {
  const foodSnapshot = {
    ...TEST_FOOD,
    name: 'Milk',
    unit: 'ml' as const,
    per100g: { ...TEST_FOOD.per100g, kcal: 50, proteinG: 3.6 },
  };

  await openDiary([createTestFoodEntry({ foodSnapshot, grams: 250 })]);

  expect(
    screen.getByLabelText('Milk, 250 ml, 125 kcal, 9.0 g protein'),
  ).toBeVisible();
});

it('hides a ring whose target is 0', async () => {
  const patient = await createTestPatient();
  const profile = createDefaultProfile({
    id: patient.uid,
    email: patient.email,
    displayName: patient.name,
    createdAt: 0,
  });
  await getEmulatorAdmin()
    .firestore.doc(`users/${patient.uid}`)
    .set({
      ...profile,
      targets: { ...DEFAULT_MACRO_TARGETS, proteinG: 90, fatG: 0 },
    });

  await renderApp({ patient });

  await screen.findByLabelText('Protein: 0 g of 90 g');
  expect(screen.queryByLabelText(/^Fat:/)).toBeNull();
});

it('shows the new day on resume after midnight', async () => {
  const { platform } = await openDiary();
  await act(async () => {
    platform.clock.setNowMs(Date.parse('2027-03-15T23:58Z'));
    platform.appLifecycle.setState('background');
  });

  await act(async () => {
    platform.clock.setNowMs(Date.parse('2027-03-16T00:02Z'));
    platform.appLifecycle.setState('active');
  });

  expect(await screen.findByText('Tuesday 16 March')).toBeVisible();
});

it('shows an entry on its stored date, whatever the local date of createdAt', async () => {
  await openDiary([
    createTestFoodEntry({
      date: '2027-03-15',
      createdAt: Date.parse('2027-03-14T20:00Z'),
    }),
  ]);

  expect(await findEntry('Porridge oats, 100 g')).toBeVisible();
});

it('dates an entry logged at 2027-06-30T23:30Z in London 1 July', async () => {
  const { platform } = await openDiaryWithYesterdayEntry();
  platform.clock.setNowMs(Date.parse('2027-06-30T23:30Z'));
  await renderApp({ platform });

  await pressButton('Add food');
  await pressButton('Add Porridge oats, 100 g');
  await pressButton('Done');

  expect(
    await screen.findByLabelText('Thursday 1 July, food logged'),
  ).toBeVisible();
});

it('opens a day of an earlier month from the calendar', async () => {
  await openDiary([createTestFoodEntry({ date: '2027-02-10', grams: 53 })]);

  await pressButton('Choose a day');
  await pressButton('Previous month');
  await pressButton('Wednesday 10 February, food logged');

  expect(await findEntry('Porridge oats, 53 g')).toBeVisible();
});

it('copies a meal to another meal on another day', async () => {
  await openDiary([createTestFoodEntry()]);

  await pressButton('Copy breakfast to another day');
  await pressButton('Saturday 13 March');
  await selectRadio('Lunch');
  await pressButton('Copy to lunch on 13 Mar');

  await pressButton('Choose a day');
  await pressButton('Saturday 13 March, food logged');
  expect(
    await screen.findByLabelText('Copy lunch to another day'),
  ).toBeVisible();
});

it('keeps an offline entry across a restart', async () => {
  const { platform } = await openDiaryWithYesterdayEntry();
  await setOnline(platform, false);
  await pressButton(REPEAT_BREAKFAST);
  await findEntry('Porridge oats');

  await renderApp({ platform });

  expect(await findEntry('Porridge oats, 100 g')).toBeVisible();
});

it('shows an error and no entry when storage rejects the write', async () => {
  const { platform } = await openDiaryWithYesterdayEntry();
  await screen.findByLabelText(REPEAT_BREAKFAST);
  platform.keyValueStorage.setRejectWrites(true);

  await pressButton(REPEAT_BREAKFAST);

  expect(await screen.findByText(/We couldn't save that/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(OATS_ENTRY)).toBeNull();
});

it('shows a generic error and keeps the entry when the server refuses it', async () => {
  const { patient } = await openDiaryWithYesterdayEntry();
  await screen.findByLabelText(REPEAT_BREAKFAST);
  await getEmulatorAdmin().firestore.doc(`accounts/${patient.uid}`).delete();

  await pressButton(REPEAT_BREAKFAST);

  expect(await screen.findByText(/^We couldn't sync/)).toBeVisible();
  expect(screen.getByLabelText(OATS_ENTRY)).toBeVisible();
});

it('shows a banner and the diary when the first pull fails while online', async () => {
  const patient = await createTestPatient();
  const platform = createFakePlatform();
  platform.networkMonitor.setOnline(false);
  await renderApp({ patient, platform });
  await getEmulatorAdmin().firestore.doc(`accounts/${patient.uid}`).delete();

  await setOnline(platform, true);

  expect(await screen.findByText("Your history didn't load")).toBeVisible();
  expect(screen.getByLabelText('Add food to breakfast')).toBeVisible();
});
