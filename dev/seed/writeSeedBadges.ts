import type { Badge } from '@sorrel/domain';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';

/** A badge document has no earnedAt: phones read its syncedAt instead. */
export async function writeSeedBadges(
  firestore: Firestore,
  userId: string,
  badges: readonly Badge[],
): Promise<void> {
  await Promise.all(
    badges.map(({ id, earnedAt }) =>
      firestore
        .doc(`users/${userId}/badges/${id}`)
        .set({ id, userId, syncedAt: Timestamp.fromMillis(earnedAt) }),
    ),
  );
}
