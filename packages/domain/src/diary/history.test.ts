import {
  createTestFoodEntry,
  TEST_FOOD,
} from '../../../../tests/support/testRecords';
import { listDates } from '../calendar';
import { createPortionAmount } from './amounts';
import {
  findHistoryStartMonth,
  listRecentFoods,
  listUsualFoods,
  refreshCustomFoods,
} from './history';

const TOAST = { ...TEST_FOOD, id: 'cofid-11-1001', name: 'Toast' };
const FLAPJACK = { ...TEST_FOOD, id: 'custom-1', name: 'Flapjack' };
const TWO_FLAPJACKS = {
  food: FLAPJACK,
  amount: createPortionAmount({ label: 'serving', grams: 40 }, 2),
};

it.each([
  ['2027-03-20', '2027-03'],
  ['2027-03-05', '2026-12'],
  ['2027-06-01', '2027-03'],
  ['2026-01-01', '2026-01'],
])('starts 14 logged days up to %s in %s', (toDate, expected) => {
  const summaries = ['2026-11', '2026-12', '2027-03'].map(month => ({
    month,
    loggedDates: listDates(`${month}-01`, `${month}-20`),
  }));

  expect(findHistoryStartMonth(summaries, toDate, 14)).toBe(expected);
});

it('lists each recent food once with its latest amount, newest first', () => {
  const entries = [
    createTestFoodEntry({ grams: 40 }),
    createTestFoodEntry({ foodSnapshot: TOAST, grams: 33 }),
    createTestFoodEntry({ grams: 53 }),
  ];

  expect(
    listRecentFoods(entries).map(({ food, amount }) => [
      food.name,
      amount.grams,
    ]),
  ).toEqual([
    ['Porridge oats', 53],
    ['Toast', 33],
  ]);
});

it('orders usual foods by the number of days logged', () => {
  const entries = [
    ...['01', '02', '03'].map(day =>
      createTestFoodEntry({ foodSnapshot: TOAST, date: `2027-03-${day}` }),
    ),
    ...['04', '05'].map(day => createTestFoodEntry({ date: `2027-03-${day}` })),
  ];

  expect(
    listUsualFoods(entries, 'breakfast').map(({ food }) => food.name),
  ).toEqual(['Toast', 'Porridge oats']);
});

it('omits a food logged twice on one day from usual foods', () => {
  expect(
    listUsualFoods([createTestFoodEntry(), createTestFoodEntry()], 'breakfast'),
  ).toEqual([]);
});

it("omits another meal's foods from usual foods", () => {
  const entries = ['2027-03-01', '2027-03-02'].map(date =>
    createTestFoodEntry({ date, meal: 'breakfast' }),
  );

  expect(listUsualFoods(entries, 'dinner')).toEqual([]);
});

it('applies the edited serving size of a custom food', () => {
  const editedFood = {
    ...FLAPJACK,
    portions: [{ label: 'serving', grams: 55 }],
  };

  expect(
    refreshCustomFoods([TWO_FLAPJACKS], [editedFood])[0].amount.grams,
  ).toBe(110);
});

it('keeps the grams when the serving of a custom food is removed', () => {
  const [item] = refreshCustomFoods(
    [TWO_FLAPJACKS],
    [{ ...FLAPJACK, portions: [] }],
  );

  expect(item.amount).toMatchObject({ quantityType: 'grams', grams: 80 });
});

it('omits a deleted custom food', () => {
  expect(refreshCustomFoods([TWO_FLAPJACKS], [])).toEqual([]);
});
