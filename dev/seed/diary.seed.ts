import type { MacroTargets } from '@sorrel/domain';
import { PATIENT_LOGINS } from '../testLogins';
import { generateDiary } from './diary/generateDiary';
import type { SeedContext } from './seedContext';
import { writeSeedRecords } from './writeSeedRecords';

export const DIARY_DAY_COUNT = 92;

const TARGETS: MacroTargets = {
  proteinG: 90,
  carbsG: 180,
  fatG: 55,
  fibreG: 30,
};

export async function seedDiary({
  firestore,
  nowMs,
}: SeedContext): Promise<void> {
  const { uid } = PATIENT_LOGINS.established;
  await firestore.doc(`users/${uid}`).update({ targets: TARGETS });
  const entries = generateDiary(nowMs, DIARY_DAY_COUNT);
  await writeSeedRecords(firestore, uid, 'foodEntries', entries);
}
