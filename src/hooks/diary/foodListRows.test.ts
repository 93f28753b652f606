import { createGramsAmount, parseFoodQuery } from '@sorrel/domain';
import { TEST_FOOD } from '../../../tests/support/testRecords';
import { buildFoodListRows, listOwnFoodSections } from './foodListRows';

const TOAST = { ...TEST_FOOD, id: 'cofid-11-1001', name: 'Toast' };
const RECENT_OATS = { food: TEST_FOOD, amount: createGramsAmount(53) };

function buildRow(query, recentFoods = []) {
  const [row] = buildFoodListRows(
    [{ kind: 'generic', foods: [TEST_FOOD] }],
    parseFoodQuery(query),
    recentFoods,
  );
  return row;
}

it('lists a recent favourite once, above the other recent foods', () => {
  const sections = listOwnFoodSections({
    favoriteFoods: [TOAST],
    recentFoods: [RECENT_OATS, { ...RECENT_OATS, food: TOAST }],
    customFoods: [],
  });

  expect(sections.slice(0, 2)).toEqual([
    { kind: 'favorite', foods: [TOAST] },
    { kind: 'recent', foods: [TEST_FOOD] },
  ]);
});

it('uses the first portion for a food that was never logged', () => {
  expect(buildRow('oats').amount.grams).toBe(40);
});

it('uses the last logged amount for a recent food', () => {
  expect(buildRow('oats', [RECENT_OATS]).amount.grams).toBe(53);
});

it('prefers a typed amount to the last logged amount', () => {
  expect(buildRow('70g oats', [RECENT_OATS]).amount.grams).toBe(70);
});

it.each(['6kg oats', '2 slices oats'])('disables quick add for %j', query => {
  expect(buildRow(query).canQuickAdd).toBe(false);
});
