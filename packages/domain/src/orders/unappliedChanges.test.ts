import { hasUnappliedChanges } from './unappliedChanges';

const NO = { isYes: false, details: null };
const checkIn = {
  weightKg: 92.1,
  sideEffects: NO,
  missedDoses: NO,
  newMedicines: NO,
  newConditions: NO,
  pregnancy: NO,
  plannedSurgery: NO,
  note: null,
};
const address = {
  line1: '12 Example Road',
  line2: null,
  town: 'Leeds',
  postcode: 'LS1 4AP',
};
const item = { sku: 'ZINC', name: 'Zinc', qty: 1, pricePence: 500 };
const treatmentOrder = {
  kind: 'treatment' as const,
  items: [item],
  checkIn,
  address,
};
const supplementOrder = {
  kind: 'supplements' as const,
  items: [item],
  checkIn: null,
  address,
};

it.each([
  [{ postcode: 'ls14ap', line2: '' }, false],
  [{ town: 'York' }, true],
])('for the address change %j returns %s', (changes, expected) => {
  const checkout = { ...supplementOrder, address: { ...address, ...changes } };

  expect(hasUnappliedChanges(supplementOrder, checkout)).toBe(expected);
});

it.each([
  [{ note: ' ' }, false],
  [{ sideEffects: { isYes: false, details: 'Hidden text' } }, false],
  [{ pregnancy: { isYes: true, details: null } }, true],
  [{ weightKg: null }, true],
])('for the check-in change %j returns %s', (changes, expected) => {
  const checkout = { items: [], address, checkIn: { ...checkIn, ...changes } };

  expect(hasUnappliedChanges(treatmentOrder, checkout)).toBe(expected);
});

it.each([
  [{ pricePence: 400 }, false],
  [{ qty: 2 }, true],
  [{ sku: 'IRON' }, true],
])('for the item change %j returns %s', (changes, expected) => {
  const checkout = { ...supplementOrder, items: [{ ...item, ...changes }] };

  expect(hasUnappliedChanges(supplementOrder, checkout)).toBe(expected);
});
