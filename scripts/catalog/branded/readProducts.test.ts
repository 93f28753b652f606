import { writeTemporaryFile } from '../../../tests/support/temporaryFiles';
import { BuildReport } from '../BuildReport';
import { readProducts } from './readProducts';

const VALID_ROW = {
  code: '5010029000016',
  name: 'Wheat biscuits',
  brand: 'Weetabix',
  kcal_100g: '354',
  protein_100g: '11',
  carbohydrate_100g: '68',
  fat_100g: '2',
  fibre_100g: '10',
  alcohol_100g: '',
  serving_quantity: '',
  serving_size: '',
  pack_quantity: '',
  pack_size: '',
  is_liquid: '0',
  scan_count: '1',
};
const NO_NUTRIENTS = {
  protein_100g: '0',
  carbohydrate_100g: '0',
  fat_100g: '0',
  fibre_100g: '0',
};

function readRow(
  overrides: Partial<typeof VALID_ROW>,
  codesWithoutLabelFibre: string[] = [],
) {
  const row = { ...VALID_ROW, ...overrides };
  const filePath = writeTemporaryFile(
    `${Object.keys(row).join()}\n${Object.values(row).join()}`,
  );
  const report = new BuildReport();
  const [product] = readProducts(
    filePath,
    new Set(codesWithoutLabelFibre),
    report,
  );
  return { food: product?.food, report };
}

describe('readProducts', () => {
  it.each([
    ['invalid barcode', { code: '5010029000017' }],
    ['missing energy or macronutrient', { fat_100g: '' }],
    ['name has fewer than two letters', { name: '123' }],
    ['energy above 900 kcal', { kcal_100g: '940' }],
    ['nutrients weigh more than the food', { protein_100g: '60' }],
    ['energy disagrees with the macronutrients', { kcal_100g: '36' }],
    ['every value is zero', { ...NO_NUTRIENTS, kcal_100g: '0' }],
  ])('drops and counts a row for "%s"', (reason, overrides) => {
    const { food, report } = readRow(overrides);

    expect(food).toBeUndefined();
    expect(report.getCount(`product dropped: ${reason}`)).toBe(1);
  });

  it('keeps a spirit whose energy comes from alcohol', () => {
    const { food } = readRow({
      ...NO_NUTRIENTS,
      name: 'Gin',
      kcal_100g: '222',
      alcohol_100g: '40',
    });

    expect(food?.per100g.kcal).toBe(222);
  });

  it('sets a suspected fibre estimate to unknown', () => {
    expect(readRow({}, [VALID_ROW.code]).food?.per100g.fibreG).toBeNull();
  });

  it('keeps the source code in the id', () => {
    expect(readRow({ code: '01318180' }).food?.id).toBe('off-01318180');
  });

  it('normalizes the barcode', () => {
    expect(readRow({ code: '01318180' }).food?.barcode).toBe('0000001318180');
  });

  it('removes an in-store barcode', () => {
    expect(readRow({ code: '0230903009798' }).food?.barcode).toBeNull();
  });

  it.each([
    [{ is_liquid: '1' }, 'ml'],
    [{ serving_size: '250ml' }, 'ml'],
    [{ is_liquid: '1', name: 'Vanilla ice cream' }, 'g'],
  ])('measures %j in %s', (overrides, expectedUnit) => {
    expect(readRow(overrides).food?.unit).toBe(expectedUnit);
  });
});
