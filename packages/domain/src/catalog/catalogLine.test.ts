import { createTestFood } from '../../../../tests/support/testFoods';
import { createCatalogRecord } from '../search';
import { encodeCatalogLine, findCatalogFoodByBarcode } from './catalogLine';

const food = createTestFood({
  id: 'off-5010029000016',
  name: 'Crème\t"fraîche"\n',
  barcode: '5010029000016',
  portions: [{ label: 'pot', grams: 150 }],
});
const lines = [
  encodeCatalogLine(
    createCatalogRecord({ food, popularity: 1, aliases: [], keywords: '' }),
  ),
];

describe('findCatalogFoodByBarcode', () => {
  it('restores a food whose name contains the separators', () => {
    expect(findCatalogFoodByBarcode(lines, '5010029000016')).toEqual(food);
  });

  it('returns null for another barcode', () => {
    expect(findCatalogFoodByBarcode(lines, '5012345678900')).toBeNull();
  });
});
