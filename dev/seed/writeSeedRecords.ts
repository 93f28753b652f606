import type { RecordByType, RecordType } from '@sorrel/domain';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

/** Writes records under users/{userId} in the form that phones pull. */
export async function writeSeedRecords<
  T extends Exclude<RecordType, 'profile' | 'messages' | 'badges'>,
>(
  firestore: Firestore,
  userId: string,
  type: T,
  records: readonly RecordByType[T][],
): Promise<void> {
  for (let index = 0; index < records.length; index += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const record of records.slice(index, index + BATCH_SIZE)) {
      batch.set(firestore.doc(`users/${userId}/${type}/${record.id}`), {
        ...record,
        userId,
        syncedAt: FieldValue.serverTimestamp(),
      });
    }
    await batch.commit();
  }
}
