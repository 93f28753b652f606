import { applyCurrentPrices, setBasketItem, subtractItems } from './basket';

const ZINC = { sku: 'ZINC', name: 'Zinc', qty: 2, pricePence: 500 };
const IRON = { sku: 'IRON', name: 'Iron', qty: 1, pricePence: 700 };

describe('setBasketItem', () => {
  it('keeps the position and original price of an existing item', () => {
    expect(
      setBasketItem([ZINC, IRON], { ...ZINC, qty: 3, pricePence: 650 }),
    ).toEqual([{ ...ZINC, qty: 3 }, IRON]);
  });

  it('removes an item whose qty is 0', () => {
    expect(setBasketItem([ZINC, IRON], { ...ZINC, qty: 0 })).toEqual([IRON]);
  });
});

describe('subtractItems', () => {
  it('keeps the units that were added after the order was made', () => {
    expect(subtractItems([{ ...ZINC, qty: 3 }, IRON], [ZINC, IRON])).toEqual([
      { ...ZINC, qty: 1 },
    ]);
  });
});

describe('applyCurrentPrices', () => {
  it('marks an item without a product as unavailable', () => {
    expect(applyCurrentPrices([ZINC], [])).toMatchObject([
      { isAvailable: false },
    ]);
  });

  it('keeps the stored price while products is null', () => {
    expect(applyCurrentPrices([ZINC], null)).toMatchObject([
      { pricePence: 500, isAvailable: true },
    ]);
  });
});
