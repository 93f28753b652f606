import {
  messageSchema,
  threadSchema,
  type Message,
  type Thread,
} from '@sorrel/domain';
import {
  collection,
  doc,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import * as v from 'valibot';
import { observePage, type Cursor } from './paging';
import { observePageByPatient, type SearchPage } from './patient.service';
import { observeDocument, observeQuery, type Subscribe } from './subscription';

export const MESSAGE_PAGE_SIZE = 25;

const deliveredMessageSchema = v.object({
  ...messageSchema.entries,
  syncedAt: v.custom<Timestamp>(value => value instanceof Timestamp),
});

/** syncedAt is the server's time of arrival, which orders the thread. */
export type DeliveredMessage = Message & { syncedAt: Timestamp };

export function observeThread(
  firestore: Firestore,
  userId: string,
): Subscribe<Thread | null> {
  return observeDocument(doc(firestore, 'threads', userId), threadSchema);
}

export function observeUnansweredThreads(
  firestore: Firestore,
  cursor: Cursor | null,
): Subscribe<SearchPage<Thread>> {
  return observePage(
    query(
      collection(firestore, 'threads'),
      where('awaitingReplySince', '>', 0),
    ),
    {
      schema: threadSchema,
      sort: { field: 'awaitingReplySince', direction: 'asc' },
      cursor,
    },
  );
}

export function observeAllThreads(
  firestore: Firestore,
  searchText: string,
  cursor: Cursor | null,
): Subscribe<SearchPage<Thread>> {
  return observePageByPatient(collection(firestore, 'threads'), searchText, {
    schema: threadSchema,
    sort: { field: 'lastMessageAt', direction: 'desc' },
    cursor,
  });
}

/** Emits the latest MESSAGE_PAGE_SIZE messages, oldest first. */
export function observeLatestMessages(
  firestore: Firestore,
  userId: string,
): Subscribe<DeliveredMessage[]> {
  return observeQuery(createMessageQuery(firestore, userId), parseMessages);
}

/** Returns up to MESSAGE_PAGE_SIZE messages that precede message, oldest first. */
export async function fetchEarlierMessages(
  firestore: Firestore,
  message: DeliveredMessage,
): Promise<DeliveredMessage[]> {
  const snapshot = await getDocsFromServer(
    query(
      createMessageQuery(firestore, message.userId),
      startAfter(message.syncedAt, message.id),
    ),
  );
  return parseMessages(snapshot.docs);
}

function createMessageQuery(firestore: Firestore, userId: string): Query {
  return query(
    collection(firestore, 'threads', userId, 'messages'),
    orderBy('syncedAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(MESSAGE_PAGE_SIZE),
  );
}

function parseMessages(snapshots: QueryDocumentSnapshot[]): DeliveredMessage[] {
  return snapshots
    .map(snapshot => v.parse(deliveredMessageSchema, snapshot.data()))
    .reverse();
}
