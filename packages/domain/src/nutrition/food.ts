import * as v from 'valibot';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type Meal = (typeof MEALS)[number];

export const FOOD_CATEGORIES = [
  'alcohol',
  'bread',
  'dairy',
  'dish',
  'drink',
  'egg',
  'fish',
  'fruit',
  'grain',
  'meat',
  'nuts',
  'packaged',
  'sauce',
  'sweet',
  'vegetable',
] as const;
export type FoodCategory = (typeof FOOD_CATEGORIES)[number];

export const nutrientsSchema = v.object({
  kcal: v.number(),
  proteinG: v.number(),
  carbsG: v.number(),
  fatG: v.number(),
  /** null when the source has no fibre value. */
  fibreG: v.nullable(v.number()),
});
export type Nutrients = v.InferOutput<typeof nutrientsSchema>;

export const portionSchema = v.object({
  /** A singular noun phrase in lower case, such as "slice" or "half a can". */
  label: v.string(),
  grams: v.number(),
});
export type Portion = v.InferOutput<typeof portionSchema>;

export const foodSchema = v.object({
  id: v.string(),
  source: v.picklist(['local', 'fdc']),
  name: v.string(),
  /** The variety or preparation of a generic food, such as "Boiled". */
  detail: v.nullable(v.string()),
  brand: v.nullable(v.string()),
  /** 13 digits, as returned by normalizeBarcode. */
  barcode: v.nullable(v.string()),
  category: v.picklist(FOOD_CATEGORIES),
  /** With "ml", per100g is per 100 ml and every grams value is millilitres. */
  unit: v.picklist(['g', 'ml']),
  per100g: nutrientsSchema,
  /** The first portion is the default. */
  portions: v.array(portionSchema),
});
export type Food = v.InferOutput<typeof foodSchema>;
