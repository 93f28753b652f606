import * as v from 'valibot';
import { foodSchema, MEALS, nutrientsSchema } from '../nutrition/food';

export const foodEntrySchema = v.object({
  id: v.string(),
  foodId: v.string(),
  foodSnapshot: foodSchema,
  /** YYYY-MM-DD. Immutable: another date needs a new entry with a new id. */
  date: v.string(),
  meal: v.picklist(MEALS),
  quantityType: v.picklist(['portion', 'grams']),
  /** The portion count, or the grams when quantityType is "grams". */
  quantity: v.number(),
  /** null when quantityType is "grams". */
  portionLabel: v.nullable(v.string()),
  grams: v.number(),
  macros: nutrientsSchema,
  createdAt: v.number(),
});
export type FoodEntry = v.InferOutput<typeof foodEntrySchema>;
