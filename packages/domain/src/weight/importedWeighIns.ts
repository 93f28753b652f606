import { getLocalDate } from '../calendar';
import type { WeighIn } from '../records';
import { roundDecimal } from '../text';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from './weightUnits';

export interface WeightSample {
  /** The health store's UUID for the sample, the same on every read. */
  id: string;
  measuredAt: number;
  weightKg: number;
}

/**
 * Skips implausible weights. An id derives from the sample's, so a repeated
 * import creates no duplicate and does not restore a deleted weigh-in.
 */
export function createImportedWeighIns(
  samples: readonly WeightSample[],
): WeighIn[] {
  return samples
    .filter(
      ({ weightKg }) => weightKg >= MIN_WEIGHT_KG && weightKg <= MAX_WEIGHT_KG,
    )
    .map(sample => ({
      id: `health-${sample.id}`,
      date: getLocalDate(sample.measuredAt),
      weightKg: roundDecimal(sample.weightKg, 2),
      source: 'health',
      recordedAt: sample.measuredAt,
    }));
}
