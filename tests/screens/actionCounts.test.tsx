// One action is one tap or one typed field. Each action is one line of a test.
import { screen } from '@testing-library/react-native';
import {
  openDiary,
  pressFirstButton,
  scanBarcode,
} from '../support/diaryActions';
import { fillField, pressButton, selectRadio } from '../support/screenActions';
import { WEETABIX_BARCODE } from '../support/testDiary';
import { createTestFoodEntry, TEST_FOOD } from '../support/testRecords';

const YOGURT = {
  ...TEST_FOOD,
  id: 'cofid-12-555',
  name: 'Greek yogurt',
  per100g: { ...TEST_FOOD.per100g, proteinG: 10 },
};

function createYesterdayBreakfast() {
  return [
    createTestFoodEntry({ date: '2027-03-14', grams: 53 }),
    createTestFoodEntry({
      date: '2027-03-14',
      grams: 150,
      foodSnapshot: YOGURT,
    }),
  ];
}

function findProteinRing(grams) {
  return screen.findByLabelText(`Protein: ${grams} g of 50 g`, {
    includeHiddenElements: true,
  });
}

it('logs a usual food in 1 action', async () => {
  await openDiary(
    ['2027-03-10', '2027-03-12'].map(date =>
      createTestFoodEntry({ date, grams: 53 }),
    ),
  );

  await pressButton('Add Porridge oats, 53 g, to breakfast');

  expect(await findProteinRing(5.8)).toBeOnTheScreen();
});

it("repeats yesterday's meal in 1 action", async () => {
  await openDiary(createYesterdayBreakfast());

  await pressButton(/^Same as yesterday for breakfast/);

  expect(await findProteinRing(20.8)).toBeOnTheScreen();
});

it('logs two recent foods in 3 actions', async () => {
  await openDiary(createYesterdayBreakfast());

  await pressButton('Add food');
  await pressButton('Add Porridge oats, 53 g');
  await pressButton('Add Greek yogurt, 150 g');

  expect(await findProteinRing(20.8)).toBeOnTheScreen();
});

it('searches and logs two foods with amounts in 5 actions', async () => {
  await openDiary();

  await pressButton('Add food');
  fillField('Search foods', '150g chicken breast');
  await pressFirstButton('Add Chicken breast, 150 g');
  fillField('Search foods', '2 slices toast');
  await pressFirstButton('Add White toast, 2 medium slices');

  expect(await findProteinRing(54.4)).toBeOnTheScreen();
});

it('scans and logs one serving in 2 actions', async () => {
  const { platform } = await openDiary();

  await scanBarcode(platform, WEETABIX_BARCODE);
  await pressButton('Add to breakfast');

  expect(await findProteinRing(4.2)).toBeOnTheScreen();
});

it('scans and logs a weight in 4 actions', async () => {
  const { platform } = await openDiary();

  await scanBarcode(platform, WEETABIX_BARCODE);
  await selectRadio('Grams');
  fillField('Amount in grams', '50');
  await pressButton('Add to breakfast');

  expect(await findProteinRing(5.5)).toBeOnTheScreen();
});
