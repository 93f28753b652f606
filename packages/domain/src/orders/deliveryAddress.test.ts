import {
  addressInputSchema,
  listAddressLines,
  normalizePostcode,
} from './deliveryAddress';

it.each([
  ['ec1a1bb', 'EC1A 1BB'],
  ['N5\u00a01AA', 'N5 1AA'],
  [' ls 1 4ap ', 'LS1 4AP'],
  ['N5', null],
  ['SO144 6WB', null],
  ['90210', null],
  ['', null],
])('normalizes postcode %j to %j', (text, expected) => {
  expect(normalizePostcode(text)).toBe(expected);
});

it('cleans an address as typed', () => {
  const input = {
    line1: ' 1 High Street ',
    line2: '  ',
    town: 'London ',
    postcode: 'n51aa',
  };

  expect(addressInputSchema.validateSync(input)).toEqual({
    line1: '1 High Street',
    line2: null,
    town: 'London',
    postcode: 'N5 1AA',
  });
});

it('omits an absent line from the address lines', () => {
  const address = {
    line1: '1 High Street',
    line2: null,
    town: 'London',
    postcode: 'N5 1AA',
  };

  expect(listAddressLines(address)).toEqual([
    '1 High Street',
    'London',
    'N5 1AA',
  ]);
});
