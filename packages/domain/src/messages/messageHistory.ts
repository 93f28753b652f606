import * as v from 'valibot';
import { messageSchema } from '../records';
import type { Message } from '../records';

export const MESSAGE_PAGE_SIZE = 30;
const MAX_CACHED_MESSAGE_COUNT = 100;
/** The newest cached messages are read again to update their read state. */
const REFRESHED_MESSAGE_COUNT = 5;

/** The newest part of a thread, as one phone holds it. */
export const messageHistorySchema = v.object({
  /** Delivered messages without gaps, oldest first. `sentAt` is server time. */
  messages: v.array(messageSchema),
  hasOlderMessages: v.boolean(),
  /** False until the first result of the live query. */
  hasLoaded: v.boolean(),
  /** Messages written on this phone that the live query has not returned. */
  outgoingIds: v.array(v.string()),
  /** `sentAt` of the newest message that this phone has displayed. */
  displayedUntil: v.number(),
});
export type MessageHistory = v.InferOutput<typeof messageHistorySchema>;

export const EMPTY_MESSAGE_HISTORY: MessageHistory = {
  messages: [],
  hasOlderMessages: false,
  hasLoaded: false,
  outgoingIds: [],
  displayedUntil: 0,
};

/** Returns the `sentAt` from which the live query reads. */
export function getLiveQueryStartMs({ messages }: MessageHistory): number {
  return messages.slice(-REFRESHED_MESSAGE_COUNT)[0]?.sentAt ?? 0;
}

/** Applies a result of the live query: the thread's end, oldest first. */
export function mergeLatestMessages(
  history: MessageHistory,
  latestMessages: Message[],
): MessageHistory {
  const outgoingIds = history.outgoingIds.filter(
    id => !latestMessages.some(message => message.id === id),
  );
  const loadedHistory = { ...history, hasLoaded: true, outgoingIds };
  const overlapIndex = history.messages.findIndex(
    message => message.id === latestMessages[0]?.id,
  );
  if (overlapIndex === -1) {
    return restartHistory(loadedHistory, latestMessages);
  }
  const earlierMessages = history.messages
    .slice(0, overlapIndex)
    .map(message => inferReadState(message, latestMessages));
  return {
    ...loadedHistory,
    messages: [...earlierMessages, ...latestMessages],
  };
}

/** Drops the cached messages, because others may lie between the two lists. */
function restartHistory(
  history: MessageHistory,
  latestMessages: Message[],
): MessageHistory {
  const isFullPage = latestMessages.length === MESSAGE_PAGE_SIZE;
  return {
    ...history,
    messages: latestMessages,
    hasOlderMessages:
      isFullPage || history.hasOlderMessages || history.messages.length > 0,
    outgoingIds: isFullPage ? [] : history.outgoingIds,
  };
}

/** Each side reads a thread up to its end, never a later message alone. */
function inferReadState(message: Message, laterMessages: Message[]): Message {
  if (message.readAt !== null) {
    return message;
  }
  const readMessage = laterMessages.find(
    later => later.sender === message.sender && later.readAt !== null,
  );
  return readMessage ? { ...message, readAt: readMessage.readAt } : message;
}

/** Adds a page, oldest first, that ends at or before the oldest message. */
export function prependOlderMessages(
  history: MessageHistory,
  page: Message[],
): MessageHistory {
  const knownIds = new Set(history.messages.map(message => message.id));
  const olderMessages = page.filter(message => !knownIds.has(message.id));
  return {
    ...history,
    messages: [...olderMessages, ...history.messages],
    hasOlderMessages: page.length === MESSAGE_PAGE_SIZE,
  };
}

/** Returns the part of history that is kept in storage. */
export function trimMessageHistory(history: MessageHistory): MessageHistory {
  if (history.messages.length <= MAX_CACHED_MESSAGE_COUNT) {
    return history;
  }
  const messages = history.messages.slice(-MAX_CACHED_MESSAGE_COUNT);
  return { ...history, messages, hasOlderMessages: true };
}

function isReplyWithoutReceipt(message: Message): boolean {
  return message.sender === 'pharmacy' && message.readAt === null;
}

export function countUnreadReplies(history: MessageHistory): number {
  return history.messages
    .filter(isReplyWithoutReceipt)
    .filter(reply => reply.sentAt > history.displayedUntil).length;
}

/** Lists the replies that were displayed but have no `readAt` yet. */
export function listPendingReceiptIds(history: MessageHistory): string[] {
  return history.messages
    .filter(isReplyWithoutReceipt)
    .filter(reply => reply.sentAt <= history.displayedUntil)
    .map(reply => reply.id);
}
