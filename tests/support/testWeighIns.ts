import {
  addDaysToDate,
  getLocalNoonMs,
  roundDecimal,
  type WeighIn,
} from '@sorrel/domain';
import { createTestWeighIn } from './testRecords';

/** Returns one weigh-in a day up to `endDate`, falling from about 112 kg towards 84 kg. */
export function generateDailyWeighIns(
  dayCount: number,
  endDate: string,
): WeighIn[] {
  return Array.from({ length: dayCount }, (_value, index) => {
    const date = addDaysToDate(endDate, index + 1 - dayCount);
    const trendKg = 84 + 28 * Math.exp(-index / 260);
    const noiseKg = 0.4 * Math.sin(index * 1.7) + 0.9 * Math.sin(index / 23);
    return createTestWeighIn({
      date,
      weightKg: roundDecimal(trendKg + noiseKg, 1),
      recordedAt: getLocalNoonMs(date),
    });
  });
}
