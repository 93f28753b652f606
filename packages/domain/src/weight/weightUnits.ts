import { formatDecimal, roundDecimal } from '../text';

export const WEIGHT_UNITS = ['kg', 'stone'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const MIN_WEIGHT_KG = 30;
export const MAX_WEIGHT_KG = 350;
export const KG_PER_POUND = 0.45359237;
export const POUNDS_PER_STONE = 14;

export interface StonesAndPounds {
  stones: number;
  pounds: number;
}

/** Rounds to a whole pound before dividing, so that pounds is never 14. */
export function convertKgToStones(weightKg: number): StonesAndPounds {
  const totalPounds = Math.round(weightKg / KG_PER_POUND);
  return {
    stones: Math.floor(totalPounds / POUNDS_PER_STONE),
    pounds: totalPounds % POUNDS_PER_STONE,
  };
}

export function convertStonesToKg({ stones, pounds }: StonesAndPounds): number {
  return roundDecimal((stones * POUNDS_PER_STONE + pounds) * KG_PER_POUND, 2);
}

/** "92.1 kg" or "14 st 7 lb" */
export function formatWeight(weightKg: number, unit: WeightUnit): string {
  if (unit === 'kg') {
    return `${formatDecimal(weightKg, 1)} kg`;
  }
  const { stones, pounds } = convertKgToStones(weightKg);
  return `${stones} st ${pounds} lb`;
}

/** The size of a gain or loss, without a sign: "6.3 kg", "5 lb", "1 st 2 lb". */
export function formatWeightChange(changeKg: number, unit: WeightUnit): string {
  return formatWeight(Math.abs(changeKg), unit).replace(/^0 st /, '');
}
