import { getPeerAddress } from './getPeerAddress';

it('returns the only entry', () => {
  expect(getPeerAddress('192.0.2.1')).toBe('192.0.2.1');
});

it('ignores the entries that the client sent', () => {
  expect(getPeerAddress('198.51.100.7,198.51.100.8, 192.0.2.1')).toBe(
    '192.0.2.1',
  );
});

it('returns one shared value when the header is absent', () => {
  expect(getPeerAddress(undefined)).toBe('unknown');
});
