import { normalizeProductName } from './productName';

it.each([
  ['Pepsi Max 500ml', 'Pepsi', 'Pepsi Max'],
  ['Ready Salted Crisps 6pk', 'Walkers', 'Ready Salted Crisps'],
  ['Lager (4 x 440 ml)', null, 'Lager'],
  ['Cola', 'Coca-Cola', 'Coca-Cola'],
  ['Cola', 'Tesco', 'Cola'],
  ['Protein 20g', 'Arla', 'Protein 20g'],
])('normalizes %j by %j to %j', (name, brand, expectedName) => {
  expect(normalizeProductName(name, brand)).toBe(expectedName);
});
