import { createTestFood } from '../../../tests/support/testFoods';
import { addDrinkSizes } from './drinks';

const COLA = createTestFood({
  name: 'Cola',
  unit: 'g',
  per100g: { kcal: 42, proteinG: 0, carbsG: 10.6, fatG: 0, fibreG: 0 },
  portions: [{ label: 'container', grams: 500 }],
});

describe('addDrinkSizes', () => {
  it("lists the product's own size before the other usual sizes", () => {
    expect(addDrinkSizes(COLA).portions).toEqual([
      { label: 'bottle', grams: 500 },
      { label: 'can', grams: 330 },
      { label: 'glass', grams: 250 },
    ]);
  });

  it('measures a drink in ml', () => {
    expect(addDrinkSizes(COLA).unit).toBe('ml');
  });

  it.each([
    ['Cola bottles', 340],
    ['Cider vinegar', 18],
  ])('does not change %s', (name, kcal) => {
    const food = { ...COLA, name, per100g: { ...COLA.per100g, kcal } };

    expect(addDrinkSizes(food)).toEqual(food);
  });
});
