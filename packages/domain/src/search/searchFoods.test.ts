import { createTestFood } from '../../../../tests/support/testFoods';
import type { Food } from '../nutrition';
import { createCatalogRecord } from './createCatalogRecord';
import { buildFoodIndex } from './FoodIndex';
import { buildOwnFoodIndex } from './ownFoods';
import {
  appendServerFoods,
  searchCatalog,
  searchLocalFoods,
} from './searchFoods';

function createGenericFood(name: string, detail: string | null = null) {
  return createTestFood({ id: `cofid-${name}`, name, detail });
}

function createProduct(brand: string, name: string) {
  return createTestFood({ id: `off-${brand}-${name}`, name, brand });
}

function createRecord(food: Food, popularity = 0.8, aliases: string[] = []) {
  return createCatalogRecord({ food, popularity, aliases, keywords: '' });
}

const BAKED_POTATO = createGenericFood('Baked potato');
const GENERIC_NAMES = [
  'Banana bread',
  'Banana',
  'Milk chocolate',
  'Chocolate milk',
  'Chickpeas',
  'Ice cream',
  'Mango',
  'Mozzarella',
  'Pear',
  'Peas',
];
const RECORDS = [
  ...GENERIC_NAMES.map(name => createRecord(createGenericFood(name))),
  createRecord(BAKED_POTATO, 0.8, ['jacket potato']),
  createRecord(createProduct('Asda', 'Bananas'), 0.5),
  createRecord(createProduct('Tesco', 'Bananas'), 1),
  createRecord(createProduct('Richmond', 'Thick pork sausages'), 0.7),
  createRecord(createProduct('Richmond', 'Thick vegan sausages'), 0.9),
];
const index = buildFoodIndex(RECORDS);

function searchGroups(text: string, ownFoods: Food[] = []) {
  return searchLocalFoods(index, buildOwnFoodIndex(ownFoods), text);
}

describe('searchLocalFoods', () => {
  it.each([
    ['an exact name', 'banana', 'Banana'],
    ['a prefix', 'mozz', 'Mozzarella'],
    ['a whole word before a longer one', 'pea', 'Peas'],
    ['the typed word order', 'chocolate milk', 'Chocolate milk'],
    ['another word order', 'potato baked', 'Baked potato'],
    ['an alias', 'jacket potato', 'Baked potato'],
    ['a split compound', 'chick peas', 'Chickpeas'],
    ['a joined compound', 'icecream', 'Ice cream'],
    ['one wrong letter', 'banena', 'Banana'],
    ['two wrong letters', 'mozarela', 'Mozzarella'],
    ['swapped letters', 'mnago', 'Mango'],
    ['a describing word that no food has', 'ripe mango', 'Mango'],
  ])('matches %s', (_kind, text, expectedName) => {
    expect(searchGroups(text)[0]?.foods[0]?.name).toBe(expectedName);
  });

  it('lists generic foods before products for a plain query', () => {
    expect(searchGroups('banana').map(group => group.kind)).toEqual([
      'generic',
      'branded',
    ]);
  });

  it('orders equally relevant products by popularity', () => {
    expect(searchGroups('banana')[1]?.foods.map(food => food.brand)).toEqual([
      'Tesco',
      'Asda',
    ]);
  });

  it("lists only a brand's products when the query names it", () => {
    expect(searchGroups('asda banana')).toEqual([
      { kind: 'branded', foods: [createProduct('Asda', 'Bananas')] },
    ]);
  });

  it('lists a generic food for each part of a meal', () => {
    expect(
      searchGroups('jacket potato with peas')[0]?.foods.map(food => food.name),
    ).toEqual(['Baked potato', 'Peas']);
  });

  it('does not split words that describe one food', () => {
    expect(searchGroups('mango and banana bread')).toEqual([]);
  });

  it.each([
    ['richmond sausages', 'Thick pork sausages'],
    ['richmond vegan sausages', 'Thick vegan sausages'],
  ])('ranks first for "%s" the product "%s"', (text, expectedName) => {
    expect(searchGroups(text)[0]?.foods[0]?.name).toBe(expectedName);
  });

  it('does not correct a word that is frequent in the whole catalog', () => {
    const partialIndex = buildFoodIndex(RECORDS);
    partialIndex.setFrequency('tango', 70);

    expect(
      searchLocalFoods(partialIndex, buildOwnFoodIndex([]), 'tango'),
    ).toEqual([]);
  });

  it.each(['', '   ', '🍌', '(*)', 'zzqqxx', 'havana'])(
    'finds nothing for "%s"',
    text => {
      expect(searchGroups(text)).toEqual([]);
    },
  );
});

describe('searchLocalFoods with own foods', () => {
  const smoothie = createTestFood({
    id: 'custom-1',
    name: 'Mum’s banana smoothie',
  });

  it.each(['banana', 'bannana', 'mums smoo'])(
    'lists a custom food first for "%s"',
    text => {
      expect(searchGroups(text, [smoothie])[0]).toEqual({
        kind: 'own',
        foods: [smoothie],
      });
    },
  );

  it('finds a custom food named in another script', () => {
    const soup = createTestFood({ id: 'custom-2', name: 'Борщ' });

    expect(searchGroups('борщ', [soup])).toEqual([
      { kind: 'own', foods: [soup] },
    ]);
  });

  it('lists once a catalog food that is both favourite and recent', () => {
    expect(searchGroups('potato', [BAKED_POTATO, { ...BAKED_POTATO }])).toEqual(
      [{ kind: 'own', foods: [BAKED_POTATO] }],
    );
  });

  it("finds an own food by the catalog's alias", () => {
    expect(searchGroups('jacket', [BAKED_POTATO])).toEqual([
      { kind: 'own', foods: [BAKED_POTATO] },
    ]);
  });

  it('ignores an own food that matches only in its detail', () => {
    const tea = createGenericFood('Tea', 'With milk');

    expect(searchGroups('milk', [tea]).map(group => group.kind)).toEqual([
      'generic',
    ]);
  });
});

describe('searchCatalog', () => {
  it.each([
    ['mango and ice cream', ['Mango', 'Ice cream']],
    ['peas no butter', ['Peas']],
    ['alphonso mango', ['Mango']],
  ])('falls back to parts of "%s"', (text, expectedNames) => {
    expect(searchCatalog(index, text).map(food => food.name)).toEqual(
      expectedNames,
    );
  });
});

describe('appendServerFoods', () => {
  it('adds only foods that are not listed, after the local groups', () => {
    const localGroup = { kind: 'generic' as const, foods: [BAKED_POTATO] };
    const product = createProduct('McCain', 'Jackets');

    expect(appendServerFoods([localGroup], [product, BAKED_POTATO])).toEqual([
      localGroup,
      { kind: 'more', foods: [product] },
    ]);
  });
});
