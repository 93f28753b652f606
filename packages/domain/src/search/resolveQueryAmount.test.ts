import { createTestFood } from '../../../../tests/support/testFoods';
import { resolveQueryAmount, resolveSizeWord } from './resolveQueryAmount';

function createFoodWithPortions(labels: string[]) {
  return createTestFood({
    portions: labels.map(label => ({ label, grams: 33 })),
  });
}

describe('resolveQueryAmount', () => {
  it('uses a weight as typed', () => {
    expect(
      resolveQueryAmount(
        { kind: 'weight', grams: 150, unit: 'g' },
        createFoodWithPortions([]),
      ),
    ).toEqual({
      quantityType: 'grams',
      quantity: 150,
      portionLabel: null,
      grams: 150,
    });
  });

  it.each([
    [250, { portionLabel: '100 ml', quantity: 2.5, grams: 257.5 }],
    [20, { portionLabel: null, quantity: 20.6, grams: 20.6 }],
  ])(
    'converts %d ml of a drink that is measured by weight',
    (millilitres, expectedAmount) => {
      const milk = createTestFood({
        portions: [{ label: '100 ml', grams: 103 }],
      });

      expect(
        resolveQueryAmount(
          { kind: 'weight', grams: millilitres, unit: 'ml' },
          milk,
        ),
      ).toMatchObject(expectedAmount);
    },
  );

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
    [2, ['cup'], ['mug', 'large mug'], 'mug'],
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
    [2, [], ['tablespoon', '100 ml']],
  ])('returns null for %s %j among %j', (count, portionWords, labels) => {
    expect(
      resolveQueryAmount(
        { kind: 'count', count, portionWords },
        createFoodWithPortions(labels),
      ),
    ).toBeNull();
  });
});

describe('resolveSizeWord', () => {
  it('chooses the portion of the typed size', () => {
    const banana = createFoodWithPortions(['medium banana', 'large banana']);

    expect(resolveSizeWord('large banana', banana)?.portionLabel).toBe(
      'large banana',
    );
  });

  it('returns null when the word is part of the name', () => {
    expect(
      resolveSizeWord('double cream', createFoodWithPortions(['tablespoon'])),
    ).toBeNull();
  });
});
