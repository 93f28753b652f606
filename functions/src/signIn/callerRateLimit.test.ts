import { getNetworkId } from './callerRateLimit';

it.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.1'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
  ['2001:db8::1', '2001:db8:0:0'],
  ['2001:db8::2:3:4:5:6', '2001:db8:0:2'],
])('getNetworkId(%s) returns %s', (ipAddress, expected) => {
  expect(getNetworkId(ipAddress)).toBe(expected);
});
