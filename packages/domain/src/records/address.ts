import * as v from 'valibot';

export const addressSchema = v.object({
  id: v.string(),
  line1: v.string(),
  line2: v.nullable(v.string()),
  town: v.string(),
  /** May be empty; checkout then lists it as missing. */
  postcode: v.string(),
  country: v.literal('GB'),
});
export type Address = v.InferOutput<typeof addressSchema>;
