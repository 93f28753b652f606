import { createTestFood } from '../../../../tests/support/testFoods';
import { resolveQueryAmount } from './resolveQueryAmount';

function createFoodWithPortions(labels: string[]) {
  return createTestFood({
    portions: labels.map(label => ({ label, grams: 33 })),
  });
}

describe('resolveQueryAmount', () => {
  it('uses a weight as typed', () => {
    expect(
      resolveQueryAmount(
        { kind: 'weight', grams: 150 },
        createFoodWithPortions([]),
      ),
    ).toEqual({
      quantityType: 'grams',
      quantity: 150,
      portionLabel: null,
      grams: 150,
    });
  });

  it('multiplies the portion by the count', () => {
    const food = createFoodWithPortions(['medium slice']);

    expect(
      resolveQueryAmount(
        { kind: 'count', count: 2, portionWords: ['slice'] },
        food,
      ),
    ).toEqual({
      quantityType: 'portion',
      quantity: 2,
      portionLabel: 'medium slice',
      grams: 66,
    });
  });

  it.each([
    [10, [], ['handful', 'grape'], 'grape'],
    [0.5, [], ['half an avocado', 'avocado'], 'avocado'],
    [0.5, [], ['slice', 'pizza'], 'pizza'],
    [3, [], ['two-egg omelette', 'egg'], 'two-egg omelette'],
    [2, ['large'], ['egg', 'large egg'], 'large egg'],
    [1, ['can'], ['half a can', 'can'], 'can'],
    [1, ['can'], ['glass', 'container'], 'container'],
    [1, ['piece'], ['medium slice'], 'medium slice'],
    [1, ['serving'], ['half a can', 'can'], 'half a can'],
    [1, [], ['serving', 'pack'], 'serving'],
  ])(
    'resolves %s %j among %j to "%s"',
    (count, portionWords, labels, expectedLabel) => {
      const amount = resolveQueryAmount(
        { kind: 'count', count, portionWords },
        createFoodWithPortions(labels),
      );

      expect(amount?.portionLabel).toBe(expectedLabel);
    },
  );

  it.each([
    [2, ['slice'], ['serving']],
    [2, [], []],
    [0.5, [], ['slice']],
    [6, [], ['serving', 'pack']],
    [10, [], ['handful']],
  ])('returns null for %s %j among %j', (count, portionWords, labels) => {
    expect(
      resolveQueryAmount(
        { kind: 'count', count, portionWords },
        createFoodWithPortions(labels),
      ),
    ).toBeNull();
  });
});
