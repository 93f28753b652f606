import {
  addDaysToDate,
  type Badge,
  type FoodEntry,
  type HabitTick,
  type WeeklyFocus,
} from '@sorrel/domain';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { writeSeedBadges } from '../../dev/seed/writeSeedBadges';
import { writeSeedRecords } from '../../dev/seed/writeSeedRecords';
import { saveServerEntries } from './testDiary';
import { createTestFoodEntry } from './testRecords';
import { createTestPatient, type TestUser } from './testUsers';

export const FIRST_MEAL_BADGE: Badge = {
  id: 'meals-1',
  earnedAt: Date.UTC(2027, 0, 2, 12),
};

export interface HabitRecords {
  entries?: FoodEntry[];
  focusRecords?: WeeklyFocus[];
  ticks?: HabitTick[];
  badges?: Badge[];
}

export async function createPatientWithHabits({
  entries = [],
  focusRecords = [],
  ticks = [],
  badges = [],
}: HabitRecords): Promise<TestUser> {
  const patient = await createTestPatient();
  const { firestore } = getEmulatorAdmin();
  await saveServerEntries(patient, entries);
  await writeSeedRecords(firestore, patient.uid, 'weeklyFocus', focusRecords);
  await writeSeedRecords(firestore, patient.uid, 'habitTicks', ticks);
  await writeSeedBadges(firestore, patient.uid, badges);
  return patient;
}

/** Returns one breakfast for each of the dayCount days before Monday 15 March 2027. */
export function createEarlierBreakfasts(dayCount: number): FoodEntry[] {
  return Array.from({ length: dayCount }, (_value, index) =>
    createTestFoodEntry({ date: addDaysToDate('2027-03-14', -index) }),
  );
}

export async function listServerIds(
  patient: TestUser,
  type: 'badges' | 'habitTicks',
): Promise<string[]> {
  const snapshot = await getEmulatorAdmin()
    .firestore.collection(`users/${patient.uid}/${type}`)
    .get();
  return snapshot.docs.map(document => document.id);
}
