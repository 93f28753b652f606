import type { Food } from '@sorrel/domain';

import { createTestFood } from '../../../tests/support/testFoods';
import { addImputedServings } from './imputedServings';

const SERVING = { label: 'serving', grams: 75 };
const FROZEN_MINCE = createTestFood({
  name: 'Frozen mince',
  brand: 'Quorn',
  portions: [SERVING],
});

function listPortions(overrides: Partial<Food>) {
  const foods = [
    { ...FROZEN_MINCE, name: 'Mince', portions: [], ...overrides },
    FROZEN_MINCE,
  ];
  const entries = foods.map(food => ({
    food,
    popularity: 0,
    aliases: [],
    keywords: '',
  }));
  return addImputedServings(entries)[0]?.food.portions;
}

describe('addImputedServings', () => {
  it('lists the serving before a pack of several servings', () => {
    const pack = { label: 'pack', grams: 500 };

    expect(listPortions({ portions: [pack] })).toEqual([SERVING, pack]);
  });

  it('keeps a single-serving pack as the default', () => {
    const pack = { label: 'pack', grams: 90 };

    expect(listPortions({ portions: [pack] })).toEqual([pack]);
  });

  it.each([
    ['brand', { brand: 'Tesco' }],
    ['name', { name: 'Sausages' }],
    ['energy', { per100g: { ...FROZEN_MINCE.per100g, kcal: 5 } }],
  ])('ignores a product with another %s', (_field, overrides) => {
    expect(listPortions(overrides)).toEqual([]);
  });
});
