import { messageSchema, threadSchema } from '@sorrel/domain';
import type { Thread } from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type {
  CollectionReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import * as v from 'valibot';
import { getTypedCollection } from '../core/collections';

const MAX_UNREAD_COUNT = 200;

const messageDocumentSchema = v.object({
  ...messageSchema.entries,
  /** The server's time of arrival, which orders the thread. */
  syncedAt: v.instance(Timestamp),
});
export type MessageDocument = v.InferOutput<typeof messageDocumentSchema>;

export function getThreads(firestore: Firestore): CollectionReference<Thread> {
  return getTypedCollection(firestore, 'threads', threadSchema);
}

export function getMessages(
  firestore: Firestore,
  userId: string,
): CollectionReference<MessageDocument> {
  return getTypedCollection(
    firestore,
    `threads/${userId}/messages`,
    messageDocumentSchema,
  );
}

export function queryUnreadPatientMessages(
  firestore: Firestore,
  userId: string,
): Query<MessageDocument> {
  return getMessages(firestore, userId)
    .where('sender', '==', 'patient')
    .where('readAt', '==', null)
    .limit(MAX_UNREAD_COUNT);
}
