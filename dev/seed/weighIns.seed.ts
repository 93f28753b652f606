import { getUkDate, type WeighIn } from '@sorrel/domain';
import { PATIENT_LOGINS } from '../testLogins';
import { getPastEveningMs } from './pharmacy/patientHistories';
import type { SeedContext } from './seedContext';
import { writeSeedRecords } from './writeSeedRecords';

const LATEST_DAYS_AGO = 2;
const INTERVAL_DAYS = 7;

// Oldest first. Every fourth has the date and weight of a check-in in patientHistories.ts.
const WEEKLY_WEIGHTS_KG = [
  98.4, 97.9, 96.8, 96.9, 95.8, 95.2, 94.7, 94.2, 94.5, 93.4, 92.8, 93, 92.1,
];

export async function seedWeighIns({
  firestore,
  nowMs,
}: SeedContext): Promise<void> {
  const weighIns = WEEKLY_WEIGHTS_KG.map((weightKg, index): WeighIn => {
    const laterCount = WEEKLY_WEIGHTS_KG.length - 1 - index;
    const recordedAt = getPastEveningMs(
      nowMs,
      LATEST_DAYS_AGO + laterCount * INTERVAL_DAYS,
    );
    return {
      id: `seed-weigh-in-${index}`,
      date: getUkDate(recordedAt),
      weightKg,
      source: 'manual',
      recordedAt,
    };
  });
  await writeSeedRecords(
    firestore,
    PATIENT_LOGINS.established.uid,
    'weighIns',
    weighIns,
  );
}
