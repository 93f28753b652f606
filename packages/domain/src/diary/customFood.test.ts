import {
  buildCustomFood,
  createCustomFoodInput,
  createEmptyCustomFoodInput,
  customFoodInputSchema,
} from './customFood';

const INPUT = {
  ...createEmptyCustomFoodInput('Oat bar', ''),
  kcal: '410',
  proteinG: '9',
  carbsG: '60',
  fatG: '14',
};

function parseFood(overrides) {
  return buildCustomFood(
    'custom-1',
    customFoodInputSchema.validateSync({ ...INPUT, ...overrides }),
  );
}

it.each([
  ['3,5', 3.5],
  [' 3.5 g', 3.5],
  ['Trace', 0],
  ['<0.5g', 0],
])('parses label value %j as %d', (fatG, expected) => {
  expect(parseFood({ fatG }).per100g.fatG).toBe(expected);
});

it('stores empty fibre as null', () => {
  expect(parseFood({ fibreG: '' }).per100g.fibreG).toBeNull();
});

it('normalizes the barcode to 13 digits', () => {
  expect(parseFood({ barcode: '898999000022' }).barcode).toBe('0898999000022');
});

it.each([
  [{ name: '  ' }, 'Enter the name of the food'],
  [{ name: 'a'.repeat(101) }, 'Use 100 characters or fewer'],
  [{ kcal: '1715' }, 'Enter a number from 0 to 900'],
  [{ proteinG: '' }, 'Enter a number from 0 to 100'],
  [{ servingSize: '0' }, 'Enter a number from 1 to 5,000, or leave it empty'],
  [{ barcode: '5012345678901' }, 'Check the digits under the barcode'],
  [{ proteinG: '50' }, 'These add up to more than 100 g'],
])('rejects invalid input %#', (overrides, expectedMessage) => {
  expect(() => parseFood(overrides)).toThrow(expectedMessage);
});

it('restores the same food from its form input', () => {
  const food = parseFood({
    brand: 'Acme',
    fibreG: '0',
    servingSize: '45',
    unit: 'ml',
  });

  expect(parseFood(createCustomFoodInput(food))).toEqual(food);
});
