import type { FoodEntry } from '@sorrel/domain';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { writeSeedRecords } from '../../dev/seed/writeSeedRecords';
import type { TestUser } from './testUsers';

export const WEETABIX_BARCODE = '5010029000016';
export const UNKNOWN_BARCODE = '5012345678900';
/** Heinz Curry Ketchup: in the server's catalog, but not bundled with the app. */
export const SERVER_ONLY_BARCODE = '5000157152589';

export function saveServerEntries(
  patient: TestUser,
  entries: FoodEntry[],
): Promise<void> {
  return writeSeedRecords(
    getEmulatorAdmin().firestore,
    patient.uid,
    'foodEntries',
    entries,
  );
}

export async function listServerEntries(patient: TestUser) {
  const snapshot = await getEmulatorAdmin()
    .firestore.collection(`users/${patient.uid}/foodEntries`)
    .get();
  return snapshot.docs.map(document => document.data());
}
