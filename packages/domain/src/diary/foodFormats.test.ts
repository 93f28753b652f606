import { createTestFood } from '../../../../tests/support/testFoods';
import { createGramsAmount, createPortionAmount } from './amounts';
import {
  formatAmount,
  formatCompactAmount,
  formatFoodSummary,
  formatShortAmount,
} from './foodFormats';

it.each([
  [1, 'slice', '1 slice'],
  [0.5, 'medium banana', '0.5 medium banana'],
  [2, 'medium slice', '2 medium slices'],
  [2, 'glass', '2 glasses'],
  [5, 'cherry', '5 cherries'],
  [2, 'small potato', '2 small potatoes'],
  [3, 'leaf', '3 leaves'],
  [2.5, '100 ml', '250 ml'],
  [1, 'half a can', 'Half a can'],
  [2, 'half a can', '2 × half a can'],
])('formats %d of portion %j as %j', (count, label, expected) => {
  expect(
    formatShortAmount(createPortionAmount({ label, grams: 10 }, count), 'g'),
  ).toBe(expected);
});

it.each([
  ['serving', '45 g'],
  ['tablespoon', '3 tbsp'],
  ['slice', '3 slices'],
])('formats 3 of portion %j compactly as %j', (label, expected) => {
  expect(
    formatCompactAmount(createPortionAmount({ label, grams: 15 }, 3), 'g'),
  ).toBe(expected);
});

it('adds the weight to a portion count', () => {
  expect(
    formatAmount(createPortionAmount({ label: 'pot', grams: 150 }, 1), 'g'),
  ).toBe('1 pot (150 g)');
});

it('formats the amount of a drink in millilitres', () => {
  expect(formatAmount(createGramsAmount(250), 'ml')).toBe('250 ml');
});

it('omits a brand that is also the name', () => {
  expect(
    formatFoodSummary(createTestFood({ name: '7up', brand: '7UP' })),
  ).not.toContain('7UP');
});
