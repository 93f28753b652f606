import * as v from 'valibot';

/** accounts/{uid}: what the pharmacy holds about a patient. */
export const accountSchema = v.object({
  userId: v.string(),
  status: v.picklist(['active', 'deleting']),
  email: v.string(),
  name: v.string(),
  dateOfBirth: v.string(),
  phone: v.string(),
  gatewayCustomerId: v.string(),
  /** The product that a reorder contains. */
  treatmentSku: v.string(),
  /** From createSearchTokens, for an array-contains query. */
  searchTokens: v.array(v.string()),
  createdAt: v.number(),
});
export type Account = v.InferOutput<typeof accountSchema>;
