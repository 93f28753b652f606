import * as yup from 'yup';
import { createRequiredTextSchema, defineCallable } from '../callables';
import {
  MAX_PRODUCT_IMAGE_BYTES,
  PRODUCT_KINDS,
  productSchema,
} from './product';

const PRICE_MESSAGE = 'Enter a price between £0.01 and £1,000.00';

export const productInputSchema = yup.object({
  sku: createRequiredTextSchema(64, 'Enter a SKU')
    .uppercase()
    .matches(/^[A-Z0-9][A-Z0-9-]*$/, {
      message: 'Use only letters, digits and hyphens',
      excludeEmptyString: true,
    }),
  kind: yup.string().oneOf(PRODUCT_KINDS).required('Choose a kind of product'),
  name: createRequiredTextSchema(80, 'Enter a name'),
  description: createRequiredTextSchema(1000, 'Enter a description'),
  pricePence: yup
    .number()
    .strict()
    .typeError(PRICE_MESSAGE)
    .integer(PRICE_MESSAGE)
    .min(1, PRICE_MESSAGE)
    .max(100_000, PRICE_MESSAGE)
    .required(PRICE_MESSAGE),
  inStock: yup.boolean().strict().required(),
});
export type ProductInput = yup.InferType<typeof productInputSchema>;

/** Refusals: sku_taken, not_found, image_type_unsupported, image_too_large. */
export const saveProductCallable = defineCallable({
  name: 'saveProduct',
  requestSchema: productInputSchema.shape({
    isNew: yup.boolean().strict().required(),
    /** null keeps the current image. */
    imageBase64: yup.string().strict().nullable().defined(),
  }),
  responseSchema: productSchema,
  maxRequestBytes: 2 * MAX_PRODUCT_IMAGE_BYTES,
});
