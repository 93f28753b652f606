import { createSignature, isSignatureValid } from './signature';

const NOW_MS = 1_800_000_000_000;
const message = {
  timestamp: '1800000000',
  body: '{}',
  signature: createSignature('secret', '1800000000', '{}'),
};

it('accepts an unchanged message', () => {
  expect(isSignatureValid('secret', message, NOW_MS)).toBe(true);
});

it.each([{ body: '{ }' }, { timestamp: '1800000001' }, { signature: '' }])(
  'refuses a message changed by %j',
  changes => {
    expect(isSignatureValid('secret', { ...message, ...changes }, NOW_MS)).toBe(
      false,
    );
  },
);

it.each([-300_001, 300_001])('refuses a clock skew of %i ms', skewMs => {
  expect(isSignatureValid('secret', message, NOW_MS + skewMs)).toBe(false);
});

it('throws when the secret is empty', () => {
  expect(() => isSignatureValid('', message, NOW_MS)).toThrow(
    'must not be empty',
  );
});
