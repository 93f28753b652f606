import { MINUTE_MS } from '@sorrel/domain';
import type { StaffRole } from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { Firestore } from 'firebase-admin/firestore';
import { getMessages } from '../../functions/src/messages/collections';

export interface SeedMessage {
  author: 'patient' | StaffRole;
  body: string;
  sentAt: number;
  isUnread?: boolean;
}

/** Writes messages that arrived at their sentAt, and returns their ids. */
export async function writeMessages(
  firestore: Firestore,
  userId: string,
  messages: SeedMessage[],
): Promise<string[]> {
  const batch = firestore.batch();
  const messageIds: string[] = [];
  for (const { author, body, sentAt, isUnread } of messages) {
    const reference = getMessages(firestore, userId).doc();
    messageIds.push(reference.id);
    batch.create(reference, {
      id: reference.id,
      userId,
      threadId: userId,
      sender: author === 'patient' ? 'patient' : 'pharmacy',
      senderRole: author === 'patient' ? null : author,
      body,
      sentAt,
      readAt: isUnread ? null : sentAt + MINUTE_MS,
      syncedAt: Timestamp.fromMillis(sentAt),
    });
  }
  await batch.commit();
  return messageIds;
}
