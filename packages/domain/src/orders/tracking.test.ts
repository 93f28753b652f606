import {
  formatTrackingNumber,
  isKnownTrackingFormat,
  normalizeTrackingNumber,
} from './tracking';

it.each([
  ['rb 1234 5678 5gb', 'RB123456785GB'],
  ['1550-1234-5678-90\n', '15501234567890'],
  ['123', null],
  ['https://example.com/RB123456785GB', null],
])('normalizes tracking number %j to %j', (text, expected) => {
  expect(normalizeTrackingNumber(text)).toBe(expected);
});

it.each([
  ['royal_mail', 'RB123456785GB', true],
  ['royal_mail', 'RB12345678GB', false],
  ['dpd', '15501234567890', true],
  ['dpd', 'RB123456785GB', false],
  ['evri', 'H01ABC0012345678', true],
] as const)(
  'isKnownTrackingFormat(%s, %s) is %s',
  (carrier, trackingNumber, expected) => {
    expect(isKnownTrackingFormat(carrier, trackingNumber)).toBe(expected);
  },
);

it.each([
  ['RB123456785GB', 'RB 1234 5678 5GB'],
  ['15501234567890', '15501234567890'],
])('formats %s as %s', (trackingNumber, expected) => {
  expect(formatTrackingNumber(trackingNumber)).toBe(expected);
});
