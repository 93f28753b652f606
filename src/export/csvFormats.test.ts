import {
  createTestFoodEntry,
  createTestWeighIn,
  TEST_FOOD,
} from '../../tests/support/testRecords';
import { formatDiaryCsv, formatWeighInsCsv } from './csvFormats';

it('writes a byte order mark, a header and CRLF line ends', () => {
  expect(formatWeighInsCsv([createTestWeighIn({ weightKg: 88.89 })])).toBe(
    '\uFEFFDate,Weight (kg),Stones,Pounds,Source\r\n2027-03-15,88.89,14,0,Entered',
  );
});

it('writes only the header when there are no rows', () => {
  expect(formatWeighInsCsv([])).toBe(
    '\uFEFFDate,Weight (kg),Stones,Pounds,Source',
  );
});

it('writes the portion and the nutrients of an entry', () => {
  const entry = createTestFoodEntry({
    quantityType: 'portion',
    quantity: 2.5,
    portionLabel: 'serving',
    grams: 100,
  });

  expect(formatDiaryCsv([entry]).split('\r\n')[1]).toBe(
    '2027-03-15,Breakfast,Porridge oats,,,2.5,serving,100,g,381,10.9,70.7,8.1,7.8',
  );
});

it('leaves unknown fibre empty', () => {
  const per100g = { ...TEST_FOOD.per100g, fibreG: null };
  const entry = createTestFoodEntry({
    foodSnapshot: { ...TEST_FOOD, per100g },
  });

  expect(formatDiaryCsv([entry])).toMatch(/,8\.1,$/);
});

it.each([
  ['=1+1', `"'=1+1"`],
  ['+1', `"'+1"`],
  ['-1', `"'-1"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['=1+\n1', `"'=1+\n1"`],
  ['Pizza, 12"', '"Pizza, 12"""'],
  ['Crème fraîche', 'Crème fraîche'],
])('keeps the food name %j as text', (name, expectedCell) => {
  const entry = createTestFoodEntry({ foodSnapshot: { ...TEST_FOOD, name } });

  expect(formatDiaryCsv([entry])).toContain(`,Breakfast,${expectedCell},`);
});
