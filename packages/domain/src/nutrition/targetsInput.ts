import * as yup from 'yup';
import type { MacroTargets } from '../records/profile';
import { formatNumber, parseDecimal, roundDecimal } from '../text/numbers';
import type { MacroKey } from './macros';

/** firestore.rules has the same limit. */
const MAX_TARGET_GRAMS = 1000;

/** The text of the targets form. */
export type TargetsInput = Record<MacroKey, string>;

/** Accepts "90", "90 g" and "90,5". Returns NaN for text that is no number. */
function parseTargetGrams(text: string): number {
  return roundDecimal(parseDecimal(text.replace(/g\s*$/i, '')) ?? NaN, 1);
}

const targetSchema = yup
  .string()
  .defined()
  .test(
    'range',
    `Enter an amount from 0 to ${formatNumber(MAX_TARGET_GRAMS)} g`,
    text => parseTargetGrams(text) <= MAX_TARGET_GRAMS,
  );

export const targetsInputSchema: yup.ObjectSchema<TargetsInput> = yup.object({
  proteinG: targetSchema,
  carbsG: targetSchema,
  fatG: targetSchema,
  fibreG: targetSchema,
});

export function createTargetsInput(targets: MacroTargets): TargetsInput {
  return {
    proteinG: String(targets.proteinG),
    carbsG: String(targets.carbsG),
    fatG: String(targets.fatG),
    fibreG: String(targets.fibreG),
  };
}

/** input must satisfy targetsInputSchema. */
export function buildMacroTargets(input: TargetsInput): MacroTargets {
  return {
    proteinG: parseTargetGrams(input.proteinG),
    carbsG: parseTargetGrams(input.carbsG),
    fatG: parseTargetGrams(input.fatG),
    fibreG: parseTargetGrams(input.fibreG),
  };
}
