import { findBlockedWords } from './blockedWords';
import {
  createSignInCodeEmail,
  EMAIL_TEMPLATES,
  PUSH_TEMPLATES,
  PUSH_TITLE,
  REMINDER_TEMPLATES,
} from './templates';

describe('notification templates', () => {
  it.each([
    PUSH_TITLE,
    ...Object.values(PUSH_TEMPLATES),
    ...Object.values(REMINDER_TEMPLATES),
    ...Object.values(EMAIL_TEMPLATES).flatMap(parts => Object.values(parts)),
  ])('has no blocked word in %j', text => {
    expect(findBlockedWords(text)).toEqual([]);
  });
});

describe('createSignInCodeEmail', () => {
  it('puts the code on a line of its own', () => {
    expect(createSignInCodeEmail('042917').text).toContain('\n042917\n');
  });
});
