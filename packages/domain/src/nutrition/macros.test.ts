import { calculateMacros, sumNutrients } from './macros';

const OATS = {
  kcal: 381,
  proteinG: 10.9,
  carbsG: 70.7,
  fatG: 8.1,
  fibreG: 7.8,
};

it('calculates the macros of 53 g of porridge oats', () => {
  expect(calculateMacros(OATS, 53)).toEqual({
    kcal: 201.9,
    proteinG: 5.8,
    carbsG: 37.5,
    fatG: 4.3,
    fibreG: 4.1,
  });
});

it('rounds 1.15 g up to 1.2 g', () => {
  expect(calculateMacros({ ...OATS, proteinG: 2.3 }, 50).proteinG).toBe(1.2);
});

it('keeps unknown fibre as null', () => {
  expect(calculateMacros({ ...OATS, fibreG: null }, 50).fibreG).toBeNull();
});

it('sums known fibre and marks the total incomplete', () => {
  const totals = sumNutrients([
    { ...OATS, fibreG: 3 },
    { ...OATS, fibreG: null },
  ]);

  expect(totals).toMatchObject({ fibreG: 3, isFibreIncomplete: true });
});

it('sums without floating-point error', () => {
  const totals = sumNutrients([
    { ...OATS, fatG: 0.1 },
    { ...OATS, fatG: 0.2 },
  ]);

  expect(totals.fatG).toBe(0.3);
});
