import { seedAuthUsers } from './authUsers.seed';
import { seedCatalog } from './catalog.seed';
import { seedDiary } from './diary.seed';
import { seedHabits } from './habits.seed';
import { seedMessages } from './messages.seed';
import { seedPatients } from './patients.seed';
import { seedProducts } from './products.seed';
import type { Seed } from './seedContext';
import { seedStaff } from './staff.seed';
import { seedWeighIns } from './weighIns.seed';

/** The seeds run in this order, on empty emulators. */
export const SEEDS: Seed[] = [
  seedAuthUsers,
  seedStaff,
  seedCatalog,
  seedProducts,
  seedPatients,
  seedDiary,
  seedHabits,
  seedWeighIns,
  seedMessages,
];
