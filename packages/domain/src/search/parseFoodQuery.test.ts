import { parseFoodQuery } from './parseFoodQuery';

describe('parseFoodQuery', () => {
  it.each([
    ['150g chicken breast', 'chicken breast', 150],
    ['chicken 150 g', 'chicken', 150],
    ['Chicken (150G)', 'chicken', 150],
    ['85,5 grams of oats', 'oats', 85.5],
    ['1,000g soup', 'soup', 1000],
    ['0.2kg rice', 'rice', 200],
    ['8oz steak', 'steak', 226.8],
    ['25g protein powder', 'protein powder', 25],
    ['half fat cheddar 30g', 'half fat cheddar', 30],
    ['2 eggs 120g', 'eggs', 120],
    ['2 x 125g yogurt', 'yogurt', 250],
    ['150g', '', 150],
  ])('reads the weight in "%s"', (query, searchText, grams) => {
    expect(parseFoodQuery(query)).toEqual({
      searchText,
      amount: { kind: 'weight', grams, unit: 'g' },
    });
  });

  it.each([
    ['250ml milk', 'milk', 250],
    ['half a litre of milk', 'milk', 500],
    ['2 x 330ml cola', 'cola', 660],
  ])('reads the volume in "%s"', (query, searchText, grams) => {
    expect(parseFoodQuery(query)).toEqual({
      searchText,
      amount: { kind: 'weight', grams, unit: 'ml' },
    });
  });

  it.each([
    ['2 slices toast', 'toast', 2, ['slice']],
    ['toast 2 slices', 'toast', 2, ['slice']],
    ['2 thick slices of bread', 'bread', 2, ['thick', 'slice']],
    ['two large eggs', 'eggs', 2, ['large']],
    ['1tbsp olive oil', 'olive oil', 1, ['tablespoon']],
    ['tbsp peanut butter', 'peanut butter', 1, ['tablespoon']],
    ['a couple of eggs', 'eggs', 2, []],
    ['3 egg omelette', 'omelette', 3, ['egg']],
    ['glass of wine', 'wine', 1, ['glass']],
    ['half a tin of beans', 'beans', 0.5, ['can']],
    ['half an avocado', 'avocado', 0.5, []],
    ['½ avocado', 'avocado', 0.5, []],
    ['1½ bagels', 'bagels', 1.5, []],
    ['one and a half bagels', 'bagels', 1.5, []],
    ['a quarter of a pizza', 'pizza', 0.25, []],
    ['2x crumpets', 'crumpets', 2, []],
    ['crumpets x2', 'crumpets', 2, []],
    ['2 cheese sandwiches', 'cheese sandwiches', 2, []],
    ['a cheese sandwich', 'cheese sandwich', 1, []],
  ])('reads the count in "%s"', (query, searchText, count, portionWords) => {
    expect(parseFoodQuery(query)).toEqual({
      searchText,
      amount: { kind: 'count', count, portionWords },
    });
  });

  it.each([
    '7up',
    '7 up',
    '0% yogurt',
    '5 % mince',
    'half fat cheddar',
    'quarter pounder',
    'four cheese pizza',
    '1000 island dressing',
    '20g protein yogurt',
    'kingsmill 50/50',
    'omega 3',
    'pot noodle',
    'cheese slices',
    'sliced ham',
    'pint',
    'ten',
  ])('finds no amount in "%s"', query => {
    expect(parseFoodQuery(query)).toEqual({ searchText: query, amount: null });
  });

  it('truncates text to the length that searchFoods accepts', () => {
    expect(parseFoodQuery('b'.repeat(500)).searchText).toHaveLength(100);
  });
});
