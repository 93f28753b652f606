import {
  EMPTY_MESSAGE_HISTORY,
  getLiveQueryStartMs,
  listPendingReceiptIds,
  mergeLatestMessages,
  prependOlderMessages,
  trimMessageHistory,
  type Message,
  type MessageHistory,
} from '@sorrel/domain';
import { createStore } from 'zustand/vanilla';
import { logFailure } from '../helpers/logFailure';
import type { Clock } from '../platform/clock';
import type { NetworkMonitor } from '../platform/networkMonitor';
import type { Unsubscribe } from '../platform/unsubscribe';
import type { ValueStore } from '../storage/valueStore';
import type { MessageServer } from './messageServer';

export type OlderPageStatus = 'idle' | 'loading' | 'failed';

interface MessageFeedState {
  history: MessageHistory;
  isCacheRestored: boolean;
  hasListenerFailed: boolean;
  olderPageStatus: OlderPageStatus;
}

interface MessageFeedDependencies {
  server: MessageServer;
  cache: ValueStore<MessageHistory>;
  networkMonitor: NetworkMonitor;
  clock: Clock;
}

/** Receives, pages and caches a thread. The outbox sends the patient's messages. */
export class MessageFeed {
  readonly store = createStore<MessageFeedState>(() => ({
    history: EMPTY_MESSAGE_HISTORY,
    isCacheRestored: false,
    hasListenerFailed: false,
    olderPageStatus: 'idle',
  }));
  private isRunning = false;
  private stopListener: Unsubscribe | null = null;

  constructor(private readonly dependencies: MessageFeedDependencies) {}

  startFeed(): Unsubscribe {
    this.isRunning = true;
    const unsubscribe = this.dependencies.networkMonitor.subscribe(
      this.restartListener,
    );
    void this.restoreCache().then(this.restartListener);
    return () => {
      this.isRunning = false;
      unsubscribe();
      this.stopListener?.();
    };
  }

  restartListener = (): void => {
    const { server, networkMonitor } = this.dependencies;
    const { history, isCacheRestored } = this.store.getState();
    this.stopListener?.();
    this.stopListener = null;
    this.store.setState({ hasListenerFailed: false });
    if (this.isRunning && isCacheRestored && networkMonitor.isOnline()) {
      this.stopListener = server.subscribeToLatestMessages(
        getLiveQueryStartMs(history),
        messages => this.receiveLatestMessages(messages),
        () => this.store.setState({ hasListenerFailed: true }),
      );
    }
  };

  loadOlderMessages = async (): Promise<void> => {
    const { server, networkMonitor } = this.dependencies;
    const { history, olderPageStatus } = this.store.getState();
    const canLoad = history.hasOlderMessages && networkMonitor.isOnline();
    if (!canLoad || olderPageStatus === 'loading') {
      return;
    }
    const oldestMessage: Message | undefined = history.messages[0];
    this.store.setState({ olderPageStatus: 'loading' });
    try {
      const page = await server.fetchMessagePage(oldestMessage?.sentAt ?? null);
      // The listener may have restarted the history in the meantime.
      this.updateHistory(current =>
        current.messages[0]?.id === oldestMessage?.id
          ? prependOlderMessages(current, page)
          : current,
      );
      this.store.setState({ olderPageStatus: 'idle' });
    } catch {
      this.store.setState({ olderPageStatus: 'failed' });
    }
  };

  /** Keeps messageId on screen between its acknowledgement and its arrival. */
  addOutgoingId(messageId: string): void {
    this.updateHistory(history => ({
      ...history,
      outgoingIds: [...history.outgoingIds, messageId],
    }));
  }

  markMessagesDisplayed(): void {
    this.updateHistory(history => ({
      ...history,
      displayedUntil: history.messages.at(-1)?.sentAt ?? 0,
    }));
    void this.sendReadReceipts();
  }

  private async restoreCache(): Promise<void> {
    try {
      const history = await this.dependencies.cache.readValue();
      this.store.setState({ history: history ?? EMPTY_MESSAGE_HISTORY });
    } catch (error) {
      logFailure('readMessageCache', error);
    }
    this.store.setState({ isCacheRestored: true });
  }

  private receiveLatestMessages(messages: Message[]): void {
    this.store.setState({ hasListenerFailed: false });
    this.updateHistory(history => mergeLatestMessages(history, messages));
    void this.sendReadReceipts();
  }

  /** A failed receipt is sent again with the listener's next result. */
  private async sendReadReceipts(): Promise<void> {
    const { server, networkMonitor, clock } = this.dependencies;
    const replyIds = listPendingReceiptIds(this.store.getState().history);
    if (replyIds.length === 0 || !networkMonitor.isOnline()) {
      return;
    }
    const readAt = clock.getNowMs();
    try {
      await server.markRepliesRead(replyIds, readAt);
    } catch (error) {
      logFailure('markRepliesRead', error);
      return;
    }
    this.updateHistory(history => ({
      ...history,
      messages: history.messages.map(message =>
        replyIds.includes(message.id) ? { ...message, readAt } : message,
      ),
    }));
  }

  /** Does nothing once stopped: the account's storage may have been wiped. */
  private updateHistory(
    getNextHistory: (history: MessageHistory) => MessageHistory,
  ): void {
    if (!this.isRunning) {
      return;
    }
    const history = getNextHistory(this.store.getState().history);
    this.store.setState({ history });
    this.dependencies.cache
      .writeValue(trimMessageHistory(history))
      .catch(error => logFailure('writeMessageCache', error));
  }
}
