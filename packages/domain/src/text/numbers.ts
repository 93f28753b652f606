const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}([,\s]\d{3})+(\.\d*)?$/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses a non-negative number as typed. A comma before exactly three digits
 * is a thousands separator; any other comma is a decimal separator.
 */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.normalize('NFKC').trim();
  if (GROUPED_NUMBER_PATTERN.test(trimmedText)) {
    return Number(trimmedText.replace(/[,\s]/g, ''));
  }
  if (DECIMAL_PATTERN.test(trimmedText)) {
    return Number(trimmedText.replace(',', '.'));
  }
  return null;
}

// Offsets binary representation error: 2.3 * 50 / 100 is 1.1499999999999999.
const ROUNDING_EPSILON = 1e-7;

/** Rounds halves away from zero. */
export function roundDecimal(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  const magnitude = Math.round(Math.abs(value) * scale + ROUNDING_EPSILON);
  return (value < 0 && magnitude > 0 ? -magnitude : magnitude) / scale;
}

function groupThousands(numberText: string): string {
  return numberText.replace(/\d+/, digits =>
    digits.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

/** "1,184" or "85.1"; omits trailing zeros. */
export function formatNumber(value: number, maxDecimalCount = 0): string {
  return groupThousands(String(roundDecimal(value, maxDecimalCount)));
}

/** "9.0"; keeps trailing zeros. */
export function formatDecimal(value: number, decimalCount: number): string {
  return groupThousands(
    roundDecimal(value, decimalCount).toFixed(decimalCount),
  );
}

/** "£149.00" */
export function formatPrice(pricePence: number): string {
  return `£${formatDecimal(pricePence / 100, 2)}`;
}

/** "1 entry" or "2 entries" */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
