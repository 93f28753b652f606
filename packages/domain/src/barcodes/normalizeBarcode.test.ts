import { normalizeBarcode } from './normalizeBarcode';

describe('normalizeBarcode', () => {
  it.each([
    ['ean-13', '5010029000016', '5010029000016'],
    ['ean-13', '0898999000022', '0898999000022'],
    ['upc-a', '898999000022', '0898999000022'],
    ['ean-8', '01318180', '0000001318180'],
    ['upc-e', '04252614', '0042100005264'],
    ['upc-e', '01234531', '0012300000451'],
    ['upc-e', '01234543', '0012340000053'],
    ['upc-e', '01234565', '0012345000065'],
  ] as const)('converts %s %s to %s', (symbology, code, expected) => {
    expect(normalizeBarcode(code, symbology)).toBe(expected);
  });

  it.each([
    [' 5 010029 000016 ', '5010029000016'],
    ['5-010029-000016', '5010029000016'],
    ['05010029000016', '5010029000016'],
    ['04252614', '0042100005264'],
  ])('accepts the typed code "%s"', (code, expected) => {
    expect(normalizeBarcode(code)).toBe(expected);
  });

  it('prefers EAN-8 for eight digits that are also a valid UPC-E', () => {
    expect(normalizeBarcode('01234565')).toBe('0000001234565');
  });

  it.each([
    '',
    '5010029000017',
    '501002900',
    '50100290000ab',
    '00000000',
    '15010029000016',
  ])('rejects "%s"', code => {
    expect(normalizeBarcode(code)).toBeNull();
  });
});
