import type { Message } from '@sorrel/domain';
import type { Unsubscribe } from '../platform/unsubscribe';

/**
 * One patient's thread on the server. Each list has at most MESSAGE_PAGE_SIZE
 * messages, oldest first, and their `sentAt` is the server's time of arrival.
 */
export interface MessageServer {
  /** Reports the newest messages from startMs on, now and after each change. */
  subscribeToLatestMessages(
    startMs: number,
    onMessages: (messages: Message[]) => void,
    onFailure: () => void,
  ): Unsubscribe;
  /** Returns the newest messages up to endMs inclusive, or to the end for null. */
  fetchMessagePage(endMs: number | null): Promise<Message[]>;
  /** Sets `readAt` on each reply that has none. */
  markRepliesRead(messageIds: string[], readAt: number): Promise<void>;
}
