import { applyCodeInput } from './signInCode';

it.each([
  ['a typed digit', '12', '123', '123'],
  ['a deleted digit', '123', '12', '12'],
  ['a typed letter', '12', '12a', '12'],
  ['a seventh digit', '123456', '1234567', '123456'],
  ['a pasted code with spaces', '', ' 012 345\n', '012345'],
  ['a pasted sentence', '', 'Your code: 012-345.', '012345'],
  ['a code pasted after typed digits', '98', '98012345', '012345'],
  ['an autofilled code', '98', '012345', '012345'],
])('applyCodeInput handles %s', (_name, previousCode, text, expected) => {
  expect(applyCodeInput(previousCode, text)).toBe(expected);
});
