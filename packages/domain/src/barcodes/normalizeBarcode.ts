export type BarcodeSymbology = 'ean-13' | 'ean-8' | 'upc-a' | 'upc-e';

const NORMALIZED_LENGTH = 13;
/** EAN-8, UPC-A, EAN-13, or an EAN-13 padded to a GTIN-14. */
const GTIN_PATTERN = /^(\d{8}|\d{12}|0?\d{13})$/;
const UPC_E_PATTERN = /^[01]\d{7}$/;

function hasValidCheckDigit(gtin13: string): boolean {
  let sum = 0;
  for (let index = 0; index < NORMALIZED_LENGTH; index += 1) {
    sum += Number(gtin13[index]) * (index % 2 === 0 ? 1 : 3);
  }
  return sum > 0 && sum % 10 === 0;
}

function normalizeGtin(digits: string): string | null {
  if (!GTIN_PATTERN.test(digits)) {
    return null;
  }
  const gtin13 = digits
    .padStart(NORMALIZED_LENGTH, '0')
    .slice(-NORMALIZED_LENGTH);
  return hasValidCheckDigit(gtin13) ? gtin13 : null;
}

/** The last of the six payload digits says where UPC-E removed the zeros. */
function expandUpcEPayload(payload: string): string {
  const mode = payload.charAt(5);
  switch (mode) {
    case '0':
    case '1':
    case '2':
      return `${payload.slice(0, 2)}${mode}0000${payload.slice(2, 5)}`;
    case '3':
      return `${payload.slice(0, 3)}00000${payload.slice(3, 5)}`;
    case '4':
      return `${payload.slice(0, 4)}00000${payload.slice(4, 5)}`;
    default:
      return `${payload.slice(0, 5)}0000${mode}`;
  }
}

function normalizeUpcE(digits: string): string | null {
  if (!UPC_E_PATTERN.test(digits)) {
    return null;
  }
  const payload = expandUpcEPayload(digits.slice(1, 7));
  return normalizeGtin(`${digits.charAt(0)}${payload}${digits.charAt(7)}`);
}

/**
 * Returns `code` as 13 digits, or null if its length or check digit is invalid.
 * Without `symbology`, eight digits are EAN-8 if valid as such, otherwise UPC-E.
 */
export function normalizeBarcode(
  code: string,
  symbology?: BarcodeSymbology,
): string | null {
  const digits = code.normalize('NFKC').replace(/[\s-]/g, '');
  if (symbology === 'upc-e' && digits.length === 8) {
    return normalizeUpcE(digits);
  }
  if (symbology === undefined) {
    return normalizeGtin(digits) ?? normalizeUpcE(digits);
  }
  return normalizeGtin(digits);
}
