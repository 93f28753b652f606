import { messageBodySchema } from './messageBody';

describe('messageBodySchema', () => {
  it('accepts 2,000 characters surrounded by whitespace', () => {
    expect(
      messageBodySchema.validateSync(` ${'a'.repeat(2000)}\n`),
    ).toHaveLength(2000);
  });

  it('rejects 2,001 characters and names the limit', () => {
    expect(() => messageBodySchema.validateSync('a'.repeat(2001))).toThrow(
      'Shorten your message to 2,000 characters',
    );
  });

  it.each(['', '   ', '\n\t', '\u00a0', '\u200b'])(
    'rejects the blank body %j',
    body => {
      expect(() => messageBodySchema.validateSync(body)).toThrow(
        'Write a message',
      );
    },
  );

  it.each(['<b>hi</b>', 'One\n\nTwo', '👍'])('keeps %j as typed', body => {
    expect(messageBodySchema.validateSync(body)).toBe(body);
  });
});
