const FINAL_PACK_SIZE_PATTERN =
  /[ ,-]+\(?((\d+ ?[x×] ?)?([\d.,]+ ?(ml|cl|l|ltr|litres?|kg)|\d{3} ?g)|\d+ ?(pk|pack))\)?$/i;

/**
 * Removes a final pack size, because one search result stands for every size.
 * A name that is only the end of `brand` ("Cola" by Coca-Cola) becomes `brand`.
 */
export function normalizeProductName(
  name: string,
  brand: string | null,
): string {
  const shortName = name.replace(FINAL_PACK_SIZE_PATTERN, '');
  const brandWords = (brand ?? '').toLowerCase().split(/[ -]/);
  const isEndOfBrand =
    brandWords.length === 2 && brandWords[1] === shortName.toLowerCase();
  return brand !== null && isEndOfBrand ? brand : shortName;
}
