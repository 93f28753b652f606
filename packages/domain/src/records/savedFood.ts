import * as v from 'valibot';
import { foodSchema } from '../nutrition/food';

/** A record of customFoods or favoriteFoods. */
export const savedFoodSchema = v.object({
  /** Equal to food.id. */
  id: v.string(),
  food: foodSchema,
  /** Immutable for a custom food. */
  createdAt: v.number(),
});
export type SavedFood = v.InferOutput<typeof savedFoodSchema>;
