import {
  formatDecimal,
  MAX_PRODUCT_IMAGE_BYTES,
  parseDecimal,
  PRODUCT_IMAGE_TYPES,
  productInputSchema,
  roundDecimal,
  type Product,
  type ProductInput,
} from '@sorrel/domain';
import * as yup from 'yup';
import { IMAGE_SIZE_MESSAGE, IMAGE_TYPE_MESSAGE } from './errorMessages';
import { findFieldErrors } from './validation';

/** Returns NaN for other text and keeps fractions of a penny, so that productInputSchema refuses both. */
function convertToPence(priceText: string): number {
  const pounds = parseDecimal(priceText.replace(/^\s*£/, ''));
  return pounds === null ? NaN : roundDecimal(pounds * 100, 4);
}

export const productFormSchema = productInputSchema.omit(['pricePence']).shape({
  priceText: yup
    .string()
    .defined()
    .test('price', (priceText, context) => {
      const message = findFieldErrors(productInputSchema, {
        pricePence: convertToPence(priceText),
      }).pricePence;
      return message === undefined || context.createError({ message });
    }),
});
export type ProductFormValues = yup.InferType<typeof productFormSchema>;

export function toProductFormValues(
  product: Product | null,
): ProductFormValues {
  if (product === null) {
    return {
      sku: '',
      kind: 'supplement',
      name: '',
      description: '',
      priceText: '',
      inStock: true,
    };
  }
  const { sku, kind, name, description, inStock } = product;
  return {
    sku,
    kind,
    name,
    description,
    inStock,
    priceText: formatDecimal(product.pricePence / 100, 2),
  };
}

export function toProductInput({
  priceText,
  ...values
}: ProductFormValues): ProductInput {
  return { ...values, pricePence: convertToPence(priceText) };
}

/** Checks the declared type; the server checks the content. */
export function findImageError(
  file: Pick<File, 'type' | 'size'>,
): string | null {
  if (!PRODUCT_IMAGE_TYPES.includes(file.type)) {
    return IMAGE_TYPE_MESSAGE;
  }
  return file.size > MAX_PRODUCT_IMAGE_BYTES ? IMAGE_SIZE_MESSAGE : null;
}
