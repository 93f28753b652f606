import type { Food } from '@sorrel/domain';

const MAX_KCAL = 900;
const MAX_NUTRIENT_G = 100;
const MAX_NUTRIENT_SUM_G = 105;
const ENERGY_TOLERANCE_KCAL = 30;
const ENERGY_TOLERANCE_RATIO = 0.2;
/** 7 kcal a gram, at a density of 0.789 g/ml. */
const KCAL_PER_ALCOHOL_PERCENT = 5.5;
const ZERO_ENERGY_NAME_PATTERN =
  /water|\beau\b|tea\b|infusion|coffee|salt\b|sweetener|stevia|erythritol|zero|diet|sugar.?free|no (added )?sugar|soda|sparkling|\bmax\b|creatine|electrolyte/i;

/** Why the nutrient values of `food` cannot be right, or null if they can. */
export function findImplausibility(
  { name, unit, per100g }: Food,
  alcoholPercent: number,
): string | null {
  const { kcal, proteinG, carbsG, fatG } = per100g;
  const fibreG = per100g.fibreG ?? 0;
  const nutrientSumG = proteinG + carbsG + fatG + fibreG;
  if (kcal > MAX_KCAL) {
    return `energy above ${MAX_KCAL} kcal`;
  }
  if (
    Math.max(proteinG, carbsG, fatG, fibreG) > MAX_NUTRIENT_G ||
    nutrientSumG > MAX_NUTRIENT_SUM_G
  ) {
    return 'nutrients weigh more than the food';
  }
  const expectedKcal =
    4 * proteinG +
    4 * carbsG +
    9 * fatG +
    2 * fibreG +
    KCAL_PER_ALCOHOL_PERCENT * alcoholPercent;
  const toleranceKcal = Math.max(
    ENERGY_TOLERANCE_KCAL,
    ENERGY_TOLERANCE_RATIO * Math.max(kcal, expectedKcal),
  );
  if (Math.abs(kcal - expectedKcal) > toleranceKcal) {
    return 'energy disagrees with the macronutrients';
  }
  if (
    kcal === 0 &&
    nutrientSumG === 0 &&
    unit === 'g' &&
    !ZERO_ENERGY_NAME_PATTERN.test(name)
  ) {
    return 'every value is zero';
  }
  return null;
}
