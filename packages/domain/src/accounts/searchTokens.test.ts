import { createSearchTokens, toSearchToken } from './searchTokens';

const tokens = createSearchTokens(
  'Siân Mary O’Neill-Jones',
  'sian.oj@example.com',
);

it.each([
  'sian',
  ' SIÂN  mary ',
  "o'neill",
  'oneill jones',
  'Jones, Siân',
  'jon',
  'Sian.OJ@example.com',
])('matches the query %j', query => {
  expect(tokens).toContain(toSearchToken(query));
});

it('does not match the middle of a word', () => {
  expect(tokens).not.toContain(toSearchToken('ones'));
});

it('matches an email that is longer than a token', () => {
  const email = `${'a'.repeat(50)}@example.com`;

  expect(createSearchTokens('Ann Lee', email)).toContain(toSearchToken(email));
});
