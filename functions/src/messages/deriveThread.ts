import { createMessagePreview } from '@sorrel/domain';
import type { Thread } from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type {
  CollectionReference,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import { getMessages, queryUnreadPatientMessages } from './collections';
import type { MessageDocument } from './collections';

type ThreadInputs = Pick<Thread, 'userId' | 'patientName' | 'closedMessageId'>;

/** Derives the summary from the stored messages; `null` if there are none. */
export async function deriveThread(
  firestore: Firestore,
  transaction: Transaction,
  { userId, patientName, closedMessageId }: ThreadInputs,
): Promise<Thread | null> {
  const messages = getMessages(firestore, userId);
  const [lastMessage, firstUnanswered, unreadCount] = await Promise.all([
    findLastMessage(transaction, messages),
    findFirstUnanswered(transaction, messages, closedMessageId),
    transaction.get(queryUnreadPatientMessages(firestore, userId).count()),
  ]);
  if (lastMessage === null) {
    return null;
  }
  return {
    userId,
    patientName,
    closedMessageId,
    lastMessageId: lastMessage.id,
    lastMessageAt: lastMessage.syncedAt.toMillis(),
    lastMessagePreview: createMessagePreview(lastMessage.body),
    lastSender: lastMessage.sender,
    awaitingReplySince: firstUnanswered?.syncedAt.toMillis() ?? null,
    staffUnreadCount: unreadCount.data().count,
  };
}

/** Finds the first message after both the last reply and the closed message. */
async function findFirstUnanswered(
  transaction: Transaction,
  messages: CollectionReference<MessageDocument>,
  closedMessageId: string | null,
): Promise<MessageDocument | null> {
  const lastReply = await findLastMessage(
    transaction,
    messages.where('sender', '==', 'pharmacy'),
  );
  let answeredUntil = lastReply?.syncedAt ?? Timestamp.fromMillis(0);
  if (closedMessageId !== null) {
    const snapshot = await transaction.get(messages.doc(closedMessageId));
    const closedUntil = snapshot.data()?.syncedAt;
    if (closedUntil !== undefined && closedUntil > answeredUntil) {
      answeredUntil = closedUntil;
    }
  }
  return findFirstMessage(
    transaction,
    messages.orderBy('syncedAt').startAfter(answeredUntil),
  );
}

export function findLastMessage(
  transaction: Transaction,
  query: Query<MessageDocument>,
): Promise<MessageDocument | null> {
  return findFirstMessage(transaction, query.orderBy('syncedAt', 'desc'));
}

async function findFirstMessage(
  transaction: Transaction,
  query: Query<MessageDocument>,
): Promise<MessageDocument | null> {
  const snapshot = await transaction.get(query.limit(1));
  return snapshot.docs[0]?.data() ?? null;
}
