import { createTestFood } from '../../../tests/support/testFoods';
import { deriveLabelPortions, type LabelSizes } from './labelPortions';

function derivePortions(sizes: Partial<LabelSizes>) {
  const portions = deriveLabelPortions(createTestFood({}), {
    servingQuantity: null,
    servingText: '',
    packQuantity: null,
    packText: '',
    ...sizes,
  });
  return portions.map(({ label, grams }) => `${label} ${grams}`);
}

describe('deriveLabelPortions', () => {
  it.each([
    ['1.0 Slice (44.0 g)', 44, ['slice 44']],
    ['30g', 30, ['serving 30']],
    ['2 dosadores (40 g)', 40, ['serving 40']],
    ['2 biscuits (38 g)', 38, ['serving 38', 'biscuit 19']],
    ['38g (2 biscuits)', 38, ['serving 38', 'biscuit 19']],
    ['0.5 tin (200 g)', 200, ['half a can 200', 'can 400']],
    ['1 1/4 ball (30 g)', 30, ['quarter of a ball 30', 'ball 120']],
    ['1 slice of pizza', 90, ['slice 90']],
    ['1 portion (100 g)', 100, []],
    ['850 g', 850, []],
    ['1 tsp (50 g)', 50, []],
  ])(
    'reads the serving "%s"',
    (servingText, servingQuantity, expectedPortions) => {
      expect(derivePortions({ servingText, servingQuantity })).toEqual(
        expectedPortions,
      );
    },
  );

  it('lists the pack after the serving', () => {
    expect(derivePortions({ servingQuantity: 40, packQuantity: 500 })).toEqual([
      'serving 40',
      'pack 500',
    ]);
  });

  it('uses one item of a multipack', () => {
    expect(derivePortions({ packQuantity: 150, packText: '6 x 25 g' })).toEqual(
      ['single pack 25'],
    );
  });

  it('does not make a family pack the default portion', () => {
    expect(derivePortions({ packQuantity: 500 })).toEqual([]);
  });
});
