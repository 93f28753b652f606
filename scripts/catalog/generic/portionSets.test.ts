import { writeTemporaryFile } from '../../../tests/support/temporaryFiles';
import { createTestFood } from '../../../tests/support/testFoods';
import { readPortionSets } from './portionSets';
import { getUsdaKey } from './usdaWeights';

const HEADER = 'portion_set,label,source,reference,measure,factor,description';

function readGrams(row: string, crumpetWeights: number[] = []) {
  const portionSets = readPortionSets(
    writeTemporaryFile(`${HEADER}\nset,label,${row}`),
    {
      srLegacyWeights: new Map([[getUsdaKey('1', 'Oats', 'cup'), 80]]),
      fnddsWeights: new Map(),
      products: crumpetWeights.map(grams =>
        createTestFood({
          name: 'Crumpets',
          portions: [{ label: 'crumpet', grams }],
        }),
      ),
    },
  );
  return portionSets.get('set')?.[0]?.grams;
}

describe('readPortionSets', () => {
  it('multiplies the USDA weight by the factor', () => {
    expect(readGrams('usda_sr,1,cup,1/16,Oats')).toBe(5);
  });

  it('rejects a USDA id whose description differs', () => {
    expect(() => readGrams('usda_sr,1,cup,1,Rice')).toThrow(
      'usda_sr has no "cup" for 1',
    );
  });

  it('takes the median of UK labels', () => {
    expect(
      readGrams('uk_labels,crumpet,crumpet,1,', [50, 330, 55, 52, 60]),
    ).toBe(55);
  });

  it('rejects a median of fewer than five labels', () => {
    expect(() => readGrams('uk_labels,crumpet,crumpet,1,', [50, 55])).toThrow(
      'uk_labels has no "crumpet"',
    );
  });
});
