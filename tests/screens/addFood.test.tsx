import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import {
  openDiary,
  pressFirstButton,
  searchFood,
} from '../support/diaryActions';
import { setFontScale } from '../support/fontScale';
import { fillField, pressButton, setOnline } from '../support/screenActions';
import { createTestFoodEntry } from '../support/testRecords';

it('appends results that only the server has', async () => {
  await openDiary();

  await searchFood('las chicas salsa verde');

  expect(
    await screen.findByLabelText(
      'Salsa Verde, Las Chicas · 41 kcal per 100 g',
      {},
      { timeout: 50_000 },
    ),
  ).toBeOnTheScreen();
});

it('finds bundled foods while offline', async () => {
  const { platform } = await openDiary();
  await setOnline(platform, false);

  await searchFood('banana');

  expect(
    await screen.findByLabelText('Add Banana, 1 medium banana'),
  ).toBeOnTheScreen();
});

it('adds a food from the large text layout', async () => {
  setFontScale(2);
  await openDiary([createTestFoodEntry({ grams: 53 })]);
  await pressButton('Add food');

  await pressButton('Add Porridge oats, 53 g');
  await pressButton('Done');

  expect(await screen.findByLabelText('Protein: 11.6 g of 50 g')).toBeVisible();
});

it('removes a quickly added food with Undo', async () => {
  await openDiary([createTestFoodEntry({ grams: 53 })]);
  await pressButton('Add food');
  await pressButton('Add Porridge oats, 53 g');

  await pressButton('Undo');
  await pressButton('Back');

  expect(await screen.findByLabelText('Protein: 5.8 g of 50 g')).toBeVisible();
});

it('adds to the meal chosen in the header', async () => {
  await openDiary([createTestFoodEntry({ grams: 53 })]);
  await pressButton('Add food');

  await pressButton('Meal: Breakfast');
  await pressButton('Dinner');
  await pressButton('Add Porridge oats, 53 g');

  expect(await screen.findByText('Added to dinner')).toBeVisible();
});

it('dismisses the keyboard when the meal sheet opens', async () => {
  await openDiary();
  await pressButton('Add food');
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Meal: Breakfast');

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});

it('lists a starred food under Favourites', async () => {
  await openDiary([createTestFoodEntry()]);
  await pressButton('Add food');

  await pressButton(/^Porridge oats, 381 kcal/);
  await pressButton('Add to favourites');
  await pressButton('Back');

  expect(await screen.findByText('Favourites')).toBeOnTheScreen();
});

it('names the range when a typed amount is over the limit', async () => {
  await openDiary();
  await searchFood('6kg porridge oats');

  await pressFirstButton(/^Porridge oats, Dry/);

  expect(
    await screen.findByText('Enter an amount between 1 g and 5,000 g'),
  ).toBeVisible();
});

it('asks before discarding a partly typed label', async () => {
  await openDiary();
  await pressButton('Add food');
  await pressButton('Add it from the label');
  await act(async () => fillField('Name', 'Oat bar'));

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Oat bar');
});
