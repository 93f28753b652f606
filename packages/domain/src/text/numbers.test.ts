import {
  formatCount,
  formatNumber,
  formatPrice,
  parseDecimal,
} from './numbers';

it.each([
  ['85,1', 85.1],
  [' 85.1 ', 85.1],
  ['1,000', 1000],
  ['1 000', 1000],
  ['1,000.5', 1000.5],
  ['0,250', 0.25],
  ['.5', 0.5],
  ['53.', 53],
  ['５３', 53],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['', ' ', '.', 'abc', '1.2.3', '1e3', '-5', 'Infinity', '0x10'])(
  'returns null when parsing %j',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);

it.each([
  [1183.6, 0, '1,184'],
  [85.1, 1, '85.1'],
  [85, 1, '85'],
  [-0.01, 1, '0'],
])(
  'formats %d with at most %i decimals as %j',
  (value, decimalCount, expected) => {
    expect(formatNumber(value, decimalCount)).toBe(expected);
  },
);

it.each([
  [14900, '£149.00'],
  [123405, '£1,234.05'],
])('formats %i pence as %s', (pricePence, expected) => {
  expect(formatPrice(pricePence)).toBe(expected);
});

it.each([
  [0, '0 entries'],
  [1, '1 entry'],
])('formats a count of %i as %j', (count, expected) => {
  expect(formatCount(count, 'entry', 'entries')).toBe(expected);
});
