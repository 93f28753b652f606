import { normalizeOrderReference } from './order';

it.each([
  ['SR-20431877', 'SR-20431877'],
  [' sr 2043 1877 ', 'SR-20431877'],
  ['#20431877', 'SR-20431877'],
  ['Sraddha', null],
  ['204', null],
])('normalizes order reference %j to %j', (text, expected) => {
  expect(normalizeOrderReference(text)).toBe(expected);
});
