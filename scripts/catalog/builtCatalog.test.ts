import {
  decodeCatalogFood,
  decodeCatalogLine,
  parseFoodQuery,
  resolveQueryAmount,
} from '@sorrel/domain';

import { createAddFoodSearch, readBundledLines } from './builtCatalog';

const searchFoods = createAddFoodSearch();

describe('the built catalog', () => {
  it.each(['Sainsbury’s', 'SAINSBURYS'])(
    'gives %s the results of "Sainsbury\'s"',
    query => {
      expect(searchFoods(query)).toEqual(searchFoods("Sainsbury's"));
    },
  );

  it.each([
    ['creme fraiche', { name: 'Crème fraîche' }],
    ['banana', { id: 'cofid-14-318', name: 'Banana', category: 'fruit' }],
    ['porridge oats', { id: 'cofid-11-788', name: 'Porridge oats' }],
    ['watercress', { id: 'cofid-13-669-2' }],
    ['coca cola', { name: 'Coca-Cola', unit: 'ml' }],
    ['sprite', { brand: 'Sprite' }],
    ['sainsburys', { brand: "Sainsbury's" }],
    ['marks and spencer soup', { brand: 'M&S' }],
  ])('ranks first for "%s" %j', (query, expectedFood) => {
    expect(searchFoods(query)[0]).toMatchObject(expectedFood);
  });

  it('lists one of the products that share a name and brand', () => {
    const foods = searchFoods('weetabix').filter(
      ({ name, brand }) => name === 'Weetabix' && brand === 'Weetabix',
    );

    expect(foods.map(food => food.barcode)).toEqual(['5010029000016']);
  });

  it.each([
    ['150g chicken breast', 'Chicken breast', 150],
    ['2 slices toast', 'White toast', 66],
    ['half an avocado', 'Avocado', 68],
    ['2 weetabix', 'Weetabix', 38],
    ['can of coke', 'Coca-Cola', 330],
    ['200ml milk', 'Semi-skimmed milk', 206],
    ['pint of lager', 'Lager', 568],
  ])('resolves "%s" to %s, %s', (query, expectedName, expectedGrams) => {
    const [food] = searchFoods(query);
    const { amount } = parseFoodQuery(query);

    expect(food?.name).toBe(expectedName);
    expect(food && amount && resolveQueryAmount(amount, food)?.grams).toBe(
      expectedGrams,
    );
  });

  it('bundles at least 400 generic foods with portions', () => {
    const foods = readBundledLines()
      .map(decodeCatalogLine)
      .filter(record => record.isGeneric)
      .map(decodeCatalogFood);

    expect(
      foods.filter(food => food.portions.length > 0).length,
    ).toBeGreaterThanOrEqual(400);
  });
});
