import {
  decrementAmountInput,
  incrementAmountInput,
  validateAmountInput,
} from './amountInput';

const BOWL = { label: 'bowl', grams: 200 };

it.each([
  ['85,1', 85.1],
  [' 85.1 ', 85.1],
  ['1,000', 1000],
  ['53g', 53],
  ['5000', 5000],
])('accepts %j as %d grams', (quantityText, expectedGrams) => {
  expect(
    validateAmountInput({ quantityText, portion: null }, 'g'),
  ).toMatchObject({ amount: { grams: expectedGrams } });
});

it.each(['', 'abc', '1.2.3', '0', '5001'])(
  'rejects %j grams with the range',
  quantityText => {
    expect(validateAmountInput({ quantityText, portion: null }, 'g')).toEqual({
      isValid: false,
      message: 'Enter an amount between 1 g and 5,000 g',
    });
  },
);

it('names the range of a drink in millilitres', () => {
  expect(
    validateAmountInput({ quantityText: '0', portion: null }, 'ml'),
  ).toMatchObject({ message: 'Enter an amount between 1 ml and 5,000 ml' });
});

it.each(['', '0.2', '51'])(
  'rejects %j portions with the range',
  quantityText => {
    expect(validateAmountInput({ quantityText, portion: BOWL }, 'g')).toEqual({
      isValid: false,
      message: 'Enter between 0.25 and 50 portions',
    });
  },
);

it('rejects 50 portions of 200 g', () => {
  expect(
    validateAmountInput({ quantityText: '50', portion: BOWL }, 'g'),
  ).toEqual({
    isValid: false,
    message: 'That comes to 10,000 g. Enter an amount between 1 g and 5,000 g',
  });
});

it('multiplies the count by the grams of the portion', () => {
  expect(
    validateAmountInput({ quantityText: '1.5', portion: BOWL }, 'g'),
  ).toEqual({
    isValid: true,
    amount: {
      quantityType: 'portion',
      quantity: 1.5,
      portionLabel: 'bowl',
      grams: 300,
    },
  });
});

it.each([
  ['0.25', BOWL, '0.5'],
  ['0.5', BOWL, '1'],
  ['1', BOWL, '2'],
  ['50', BOWL, '50'],
  ['53', null, '60'],
  ['5000', null, '5000'],
])('increments %j with portion %j to %j', (quantityText, portion, expected) => {
  expect(incrementAmountInput({ quantityText, portion }).quantityText).toBe(
    expected,
  );
});

it.each([
  ['2', BOWL, '1'],
  ['1', BOWL, '0.5'],
  ['0.25', BOWL, '0.25'],
  ['53', null, '50'],
  ['10', null, '1'],
])('decrements %j with portion %j to %j', (quantityText, portion, expected) => {
  expect(decrementAmountInput({ quantityText, portion }).quantityText).toBe(
    expected,
  );
});
