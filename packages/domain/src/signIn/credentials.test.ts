import { credentialsSchema, emailSchema } from './credentials';

it.each([
  [' Alex@Example.com ', 'alex@example.com'],
  ['alex@example.com\u00a0', 'alex@example.com'],
  ['o’brien+app@example.co.uk', "o'brien+app@example.co.uk"],
  ['\u202aalex@example.com\u202c', 'alex@example.com'],
])('normalizes the address %j', (text, expected) => {
  expect(emailSchema.validateSync(text)).toBe(expected);
});

it.each([
  'alex',
  'alex@example',
  'alex @example.com',
  'a@example.com,b@example.com',
  'a@example.com\r\nBcc: b@example.com',
])('refuses the address %j', text => {
  expect(() => emailSchema.validateSync(text)).toThrow(
    'Enter an email address like alex@example.com',
  );
});

it('keeps the spaces of a password', () => {
  const credentials = credentialsSchema.validateSync({
    email: 'alex@example.com',
    password: ' two words ',
  });

  expect(credentials.password).toBe(' two words ');
});
