import * as v from 'valibot';

export const weighInSchema = v.object({
  id: v.string(),
  /** YYYY-MM-DD. */
  date: v.string(),
  weightKg: v.number(),
  source: v.picklist(['manual', 'health']),
  /** The time of the first save, or of the health-store sample. Immutable. */
  recordedAt: v.number(),
});
export type WeighIn = v.InferOutput<typeof weighInSchema>;
