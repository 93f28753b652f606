import { getInitials } from './names';

it.each([
  ['Alex Patient', 'AP'],
  [' élodie  de la Cruz ', 'ÉC'],
  ['Cher', 'C'],
  ['', ''],
])('returns the initials of %j as %j', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});
