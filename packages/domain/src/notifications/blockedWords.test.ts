import { assertNoBlockedWords, findBlockedWords } from './blockedWords';

describe('findBlockedWords', () => {
  it.each([
    ['Your Mounjaro is on its way', ['mounjaro']],
    ['SEMAGLUTIDE', ['semaglutide']],
    ['Wegovy® is back', ['wegovy']],
    ['Now 2.5mg', ['mg']],
    ['Now 5 mg', ['mg']],
    ['Your weight-loss plan', ['weight loss']],
    ['Your Weight\u00a0Loss plan', ['weight loss']],
    ['About GLP1', ['glp-1']],
    ['Two pens', ['pen']],
    ['Type 2 diabetes', ['diabetes']],
  ])('finds the blocked word in %j', (text, expected) => {
    expect(findBlockedWords(text)).toEqual(expected);
  });

  it.each(['Open the app', 'It happened', 'Payment pending', 'Calling', ''])(
    'finds no whole word in %j',
    text => {
      expect(findBlockedWords(text)).toEqual([]);
    },
  );

  it('lists each word once, in order of first occurrence', () => {
    expect(findBlockedWords('Pen, Ozempic, pen, dose')).toEqual([
      'pen',
      'ozempic',
      'dose',
    ]);
  });
});

describe('assertNoBlockedWords', () => {
  it('throws with the count and without the words', () => {
    expect(() => assertNoBlockedWords('Your Wegovy pen')).toThrow(
      new Error('notification text must have 0 blocked words, got 2'),
    );
  });
});
