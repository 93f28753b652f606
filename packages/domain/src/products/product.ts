import * as v from 'valibot';

export const PRODUCT_KINDS = ['treatment', 'supplement'] as const;
export type ProductKind = (typeof PRODUCT_KINDS)[number];

export const TREATMENT_SUPPLY_DAYS = 28;
export const MAX_PRODUCT_IMAGE_BYTES = 500_000;
export const PRODUCT_IMAGE_TYPES = ['image/png', 'image/jpeg', 'image/webp'];

/** products/{sku} */
export const productSchema = v.object({
  sku: v.string(),
  kind: v.picklist(PRODUCT_KINDS),
  name: v.string(),
  description: v.string(),
  pricePence: v.number(),
  inStock: v.boolean(),
  /** null for a supplement. */
  supplyDays: v.nullable(v.number()),
  /** Changes whenever the image does, so its URL can be cached indefinitely. */
  imageId: v.nullable(v.string()),
});
export type Product = v.InferOutput<typeof productSchema>;

export function getProductImageUrl(
  functionsBaseUrl: string,
  imageId: string,
): string {
  return `${functionsBaseUrl}/getProductImage?id=${imageId}`;
}
