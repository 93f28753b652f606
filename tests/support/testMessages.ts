import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { writeMessages } from '../../dev/seed/messageDocuments';
import type { SeedMessage } from '../../dev/seed/messageDocuments';
import { getMessages } from '../../functions/src/messages/collections';

/** By default, an unread message from the patient that arrives now. */
export async function saveTestMessage(
  userId: string,
  overrides: Partial<SeedMessage> = {},
) {
  const [messageId] = await writeMessages(
    getEmulatorAdmin().firestore,
    userId,
    [
      {
        author: 'patient',
        body: 'Hello',
        sentAt: Date.now(),
        isUnread: true,
        ...overrides,
      },
    ],
  );
  return messageId;
}

/** Returns the messages on the server, oldest first. */
export async function listServerMessages(userId: string) {
  const snapshot = await getMessages(getEmulatorAdmin().firestore, userId)
    .orderBy('syncedAt')
    .get();
  return snapshot.docs.map(document => document.data());
}
