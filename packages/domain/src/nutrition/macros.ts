import { roundDecimal } from '../text';
import type { Nutrients } from './food';

export const MACRO_KEYS = ['proteinG', 'carbsG', 'fatG', 'fibreG'] as const;
export type MacroKey = (typeof MACRO_KEYS)[number];

export const MACRO_LABELS: Record<MacroKey, string> = {
  proteinG: 'Protein',
  carbsG: 'Carbs',
  fatG: 'Fat',
  fibreG: 'Fibre',
};

export interface NutrientTotals extends Nutrients {
  fibreG: number;
  /** True when fibreG omits at least one food whose fibre is unknown. */
  isFibreIncomplete: boolean;
}

function scaleNutrient(valuePer100g: number, grams: number): number {
  return roundDecimal((valuePer100g * grams) / 100, 1);
}

export function calculateMacros(per100g: Nutrients, grams: number): Nutrients {
  return {
    kcal: scaleNutrient(per100g.kcal, grams),
    proteinG: scaleNutrient(per100g.proteinG, grams),
    carbsG: scaleNutrient(per100g.carbsG, grams),
    fatG: scaleNutrient(per100g.fatG, grams),
    fibreG:
      per100g.fibreG === null ? null : scaleNutrient(per100g.fibreG, grams),
  };
}

function sumNutrient(
  items: readonly Nutrients[],
  key: keyof Nutrients,
): number {
  const total = items.reduce((sum, item) => sum + (item[key] ?? 0), 0);
  return roundDecimal(total, 1);
}

export function sumNutrients(items: readonly Nutrients[]): NutrientTotals {
  return {
    kcal: sumNutrient(items, 'kcal'),
    proteinG: sumNutrient(items, 'proteinG'),
    carbsG: sumNutrient(items, 'carbsG'),
    fatG: sumNutrient(items, 'fatG'),
    fibreG: sumNutrient(items, 'fibreG'),
    isFibreIncomplete: items.some(item => item.fibreG === null),
  };
}
