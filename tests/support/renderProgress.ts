import type { Badge, FoodEntry, WeighIn } from '@sorrel/domain';
import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { writeSeedBadges } from '../../dev/seed/writeSeedBadges';
import { writeSeedRecords } from '../../dev/seed/writeSeedRecords';
import { renderApp } from './renderApp';
import { pressTab } from './screenActions';
import { TEST_NOW_MS } from './testRecords';
import { createTestPatient } from './testUsers';

interface ServerRecords {
  weighIns?: WeighIn[];
  foodEntries?: FoodEntry[];
  badges?: Badge[];
}

/** Opens the Progress tab of a new patient on 15 March 2027. */
export async function renderProgress({
  weighIns = [],
  foodEntries = [],
  badges = [],
}: ServerRecords = {}) {
  const patient = await createTestPatient();
  const { firestore } = getEmulatorAdmin();
  await writeSeedRecords(firestore, patient.uid, 'weighIns', weighIns);
  await writeSeedRecords(firestore, patient.uid, 'foodEntries', foodEntries);
  await writeSeedBadges(firestore, patient.uid, badges);
  const platform = createFakePlatform();
  platform.clock.setNowMs(TEST_NOW_MS);
  await renderApp({ patient, platform });
  await pressTab('Progress');
  return { patient, platform };
}
