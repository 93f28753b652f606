import { toNormalised } from 'postcode';
import * as v from 'valibot';
import * as yup from 'yup';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '../callables';

/** The copy of an address that an order holds. */
export const deliveryAddressSchema = v.object({
  line1: v.string(),
  line2: v.nullable(v.string()),
  town: v.string(),
  postcode: v.string(),
});
export type DeliveryAddress = v.InferOutput<typeof deliveryAddressSchema>;

export function normalizePostcode(text: string): string | null {
  return toNormalised(text.replace(/\s/g, ''));
}

export const addressInputSchema: yup.ObjectSchema<DeliveryAddress> = yup.object(
  {
    line1: createRequiredTextSchema(100, 'Add the first line of your address'),
    line2: createOptionalTextSchema(100),
    town: createRequiredTextSchema(60, 'Add your town or city'),
    postcode: yup
      .string()
      .trim()
      .transform((text: string | null) => normalizePostcode(text ?? '') ?? text)
      .required('Add your postcode')
      .test({
        name: 'uk-postcode',
        message: 'Enter a full UK postcode, like LS1 4AP',
        // An empty postcode already has the message of required().
        test: text => !text || normalizePostcode(text) !== null,
      }),
  },
);

export function listAddressLines(address: DeliveryAddress): string[] {
  const lines = [
    address.line1,
    address.line2 ?? '',
    address.town,
    address.postcode,
  ];
  return lines.filter(line => line !== '');
}
