import { extractTerms } from './terms';

describe('extractTerms', () => {
  it.each([
    ['Sainsbury’s', 'SAINSBURYS'],
    ['crème fraîche', 'creme fraiche'],
    ['strawberries', 'strawberry'],
    ['cookies', 'cookie'],
    ['tomatoes', 'tomato'],
    ['peaches', 'peach'],
    ['quiches', 'quiche'],
    ['leaves', 'leaf'],
    ['pies', 'pie'],
    ['tinned peas', 'canned pea'],
    ['yoghurts', 'yogurt'],
    ['salt & vinegar', 'salt and vinegar'],
  ])('gives "%s" the terms of "%s"', (text, equivalentText) => {
    expect(extractTerms(text)).toEqual(extractTerms(equivalentText));
  });

  it('omits punctuation, stop words and repeats', () => {
    expect(extractTerms('Tuna, tuna in the brine!')).toEqual(['tuna', 'brine']);
  });
});
