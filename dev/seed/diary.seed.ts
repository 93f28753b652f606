import { PATIENT_LOGINS } from '../testLogins';
import { generateDiary } from './diary/generateDiary';
import type { SeedContext } from './seedContext';
import { writeSeedRecords } from './writeSeedRecords';

export const DIARY_DAY_COUNT = 92;

export async function seedDiary({
  firestore,
  nowMs,
}: SeedContext): Promise<void> {
  const entries = generateDiary(nowMs, DIARY_DAY_COUNT);
  await writeSeedRecords(
    firestore,
    PATIENT_LOGINS.established.uid,
    'foodEntries',
    entries,
  );
}
