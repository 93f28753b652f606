import {
  productFormSchema,
  toProductFormValues,
  toProductInput,
} from './productForm';
import { findFieldErrors } from './validation';

it.each([
  ['19.99', 1999],
  [' £ 12 ', 1200],
  ['8,5', 850],
  ['1,000.00', 100_000],
])('converts the price "%s" to %d pence', (priceText, expectedPence) => {
  const input = toProductInput({ ...toProductFormValues(null), priceText });

  expect(input.pricePence).toBe(expectedPence);
});

it.each(['', 'free', '0', '-1', '12.345', '1000.01'])(
  'refuses the price "%s"',
  priceText => {
    expect(findFieldErrors(productFormSchema, { priceText }).priceText).toBe(
      'Enter a price between £0.01 and £1,000.00',
    );
  },
);
