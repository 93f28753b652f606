import { createMessagePreview } from './thread';

describe('createMessagePreview', () => {
  it('joins lines with single spaces', () => {
    expect(createMessagePreview('Hello,\n\n  thank you')).toBe(
      'Hello, thank you',
    );
  });

  it('truncates after 120 code points', () => {
    expect(createMessagePreview(`${'a'.repeat(119)}🙂🙂`)).toBe(
      `${'a'.repeat(119)}🙂…`,
    );
  });
});
