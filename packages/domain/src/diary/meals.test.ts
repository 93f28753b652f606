import { getDefaultMeal } from './meals';

it.each([
  [1, 'snack'],
  [7, 'breakfast'],
  [12, 'lunch'],
  [16, 'snack'],
  [19, 'dinner'],
  [23, 'snack'],
])('defaults hour %i to %s', (hour, expected) => {
  expect(getDefaultMeal(hour)).toBe(expected);
});
