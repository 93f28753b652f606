import { formatNumber, parseDecimal, roundDecimal } from '../text';
import {
  convertKgToStones,
  convertStonesToKg,
  MAX_WEIGHT_KG,
  MIN_WEIGHT_KG,
  POUNDS_PER_STONE,
  type WeightUnit,
} from './weightUnits';

/** The text of a weight form. Only the fields of the selected unit are read. */
export interface WeightInput {
  unit: WeightUnit;
  kgText: string;
  stonesText: string;
  poundsText: string;
}

export type WeightValidation =
  { isValid: true; weightKg: number } | { isValid: false; message: string };

const RANGE_MESSAGES: Record<WeightUnit, string> = {
  kg: `Enter a weight between ${MIN_WEIGHT_KG}\u00a0kg and ${MAX_WEIGHT_KG}\u00a0kg`,
  stone: 'Enter 5 to 55 whole stones, and under 14 pounds',
};

export function createWeightInput(
  weightKg: number | null,
  unit: WeightUnit,
): WeightInput {
  if (weightKg === null) {
    return { unit, kgText: '', stonesText: '', poundsText: '' };
  }
  const { stones, pounds } = convertKgToStones(weightKg);
  return {
    unit,
    kgText: formatNumber(weightKg, 1),
    stonesText: String(stones),
    poundsText: String(pounds),
  };
}

function parseWeightKg(input: WeightInput): number | null {
  if (input.unit === 'kg') {
    return parseDecimal(input.kgText.replace(/kg\s*$/i, ''));
  }
  const stones = parseDecimal(input.stonesText);
  const pounds = parseDecimal(input.poundsText.trim() || '0');
  // "14.7" stones is ambiguous: people type it for 14 st 7 lb.
  if (stones === null || !Number.isInteger(stones)) {
    return null;
  }
  if (pounds === null || pounds >= POUNDS_PER_STONE) {
    return null;
  }
  return convertStonesToKg({ stones, pounds });
}

export function validateWeightInput(input: WeightInput): WeightValidation {
  const weightKg = parseWeightKg(input);
  if (
    weightKg === null ||
    weightKg < MIN_WEIGHT_KG ||
    weightKg > MAX_WEIGHT_KG
  ) {
    return { isValid: false, message: RANGE_MESSAGES[input.unit] };
  }
  return { isValid: true, weightKg: roundDecimal(weightKg, 2) };
}
