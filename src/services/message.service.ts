import { MESSAGE_PAGE_SIZE, messageSchema, type Message } from '@sorrel/domain';
import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  Timestamp,
  where,
  type CollectionReference,
  type Firestore,
  type Query,
  type QueryConstraint,
  type QuerySnapshot,
} from 'firebase/firestore';
import * as v from 'valibot';
import type { Unsubscribe } from '../platform/unsubscribe';
import type { MessageServer } from '../sync/messageServer';
import { getSyncedAt } from './recordDocuments';

export class FirestoreMessageServer implements MessageServer {
  private readonly messages: CollectionReference;

  constructor(
    private readonly firestore: Firestore,
    userId: string,
  ) {
    this.messages = collection(firestore, 'threads', userId, 'messages');
  }

  subscribeToLatestMessages(
    startMs: number,
    onMessages: (messages: Message[]) => void,
    onFailure: () => void,
  ): Unsubscribe {
    return onSnapshot(
      this.queryNewestPage(
        where('syncedAt', '>=', Timestamp.fromMillis(startMs)),
      ),
      { includeMetadataChanges: true },
      snapshot => {
        if (!snapshot.metadata.fromCache) {
          onMessages(decodeMessages(snapshot));
        } else if (snapshot.empty) {
          // This is how Firestore reports an unreachable server. It retries.
          onFailure();
        }
      },
      onFailure,
    );
  }

  async fetchMessagePage(endMs: number | null): Promise<Message[]> {
    const pageQuery =
      endMs === null
        ? this.queryNewestPage()
        : this.queryNewestPage(
            where('syncedAt', '<', Timestamp.fromMillis(endMs + 1)),
          );
    return decodeMessages(await getDocsFromServer(pageQuery));
  }

  async fetchAllMessages(): Promise<Message[]> {
    const newestFirst = query(this.messages, orderBy('syncedAt', 'desc'));
    return decodeMessages(await getDocsFromServer(newestFirst));
  }

  markRepliesRead(messageIds: string[], readAt: number): Promise<void> {
    return runTransaction(this.firestore, async transaction => {
      const replies = await Promise.all(
        messageIds.map(id => transaction.get(doc(this.messages, id))),
      );
      replies
        .filter(reply => reply.get('readAt') === null)
        .forEach(reply => transaction.update(reply.ref, { readAt }));
    });
  }

  private queryNewestPage(...filters: QueryConstraint[]): Query {
    return query(
      this.messages,
      ...filters,
      orderBy('syncedAt', 'desc'),
      limit(MESSAGE_PAGE_SIZE),
    );
  }
}

function decodeMessages(snapshot: QuerySnapshot): Message[] {
  return snapshot.docs
    .map(document => document.data())
    .map(data =>
      v.parse(messageSchema, {
        ...data,
        sentAt: Math.floor(getSyncedAt(data).toMillis()),
      }),
    )
    .reverse();
}
