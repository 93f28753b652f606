import { writeTemporaryFile } from '../../../tests/support/temporaryFiles';
import { BuildReport } from '../BuildReport';
import { readCofidFoods } from './readCofidFoods';

const HEADER = 'Food Code,Food Name,Group,KCALS,PROT,CHO,FAT,AOACFIB,ENGFIB';

function readFoods(...rows: string[]) {
  const filePath = writeTemporaryFile([HEADER, ...rows].join('\n'));
  return readCofidFoods(filePath, new BuildReport()).map(({ food }) => food);
}

describe('readCofidFoods', () => {
  it('reads a trace as 0', () => {
    expect(readFoods('1,Jam,SC,261,0.6,69,Tr,1,1')[0]?.per100g.fatG).toBe(0);
  });

  it.each([
    ['2.5', '1.5', 2.5],
    ['Tr', '1.5', 0],
    ['N', '1.5', 1.5],
    ['', 'N', null],
  ])(
    'reads AOAC "%s" and NSP "%s" as fibre %s',
    (aoac, nsp, expectedFibreG) => {
      expect(
        readFoods(`1,Jam,SC,261,0.6,69,0,${aoac},${nsp}`)[0]?.per100g.fibreG,
      ).toBe(expectedFibreG);
    },
  );

  it('drops a food with unknown energy', () => {
    expect(readFoods('1,Allspice,H,N,6,N,9,N,N')).toEqual([]);
  });

  it('gives a repeated code a distinct id', () => {
    const foods = readFoods(
      '1,Aubergine,DG,62,2,5,4,2,2',
      '1,Watercress,DG,10,2,0,0,1,1',
    );

    expect(foods.map(food => food.id)).toEqual(['cofid-1', 'cofid-1-2']);
  });

  it('measures an alcoholic drink in ml', () => {
    expect(readFoods('1,Lager,QA,24,0.3,0,0,0,0')[0]?.unit).toBe('ml');
  });
});
