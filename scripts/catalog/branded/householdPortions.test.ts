import type { Portion } from '@sorrel/domain';

import { createTestFood } from '../../../tests/support/testFoods';
import { addHouseholdPortions } from './householdPortions';

function createEntry(name: string, kcal: number, portions: Portion[]) {
  const per100g = { kcal, proteinG: 0, carbsG: 0, fatG: 0, fibreG: null };
  return {
    food: createTestFood({ name, per100g, portions }),
    popularity: 1,
    aliases: [],
    keywords: '',
  };
}

const BOILED_RICE = createEntry('Rice', 130, [
  { label: 'serving', grams: 158 },
  { label: 'tablespoon', grams: 10 },
]);

function listLabels(kcal: number, portions: Portion[]) {
  const [entry] = addHouseholdPortions(
    [createEntry('Pure Basmati Rice', kcal, portions)],
    [BOILED_RICE],
  );
  return entry?.food.portions.map(({ label }) => label);
}

describe('addHouseholdPortions', () => {
  it('adds only spoons to a product that has a serving', () => {
    expect(listLabels(140, [{ label: 'half a pouch', grams: 125 }])).toEqual([
      'half a pouch',
      'tablespoon',
    ]);
  });

  it('puts a serving before a pack of several', () => {
    expect(listLabels(140, [{ label: 'pack', grams: 450 }])).toEqual([
      'serving',
      'tablespoon',
      'pack',
    ]);
  });

  it('does not give a dry product the portions of the cooked food', () => {
    expect(listLabels(350, [])).toEqual([]);
  });
});
