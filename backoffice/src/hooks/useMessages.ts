import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { mergeMessageWindow } from '../helpers/mergeMessages';
import { showErrorNotification } from '../helpers/notifications';
import {
  fetchEarlierMessages,
  MESSAGE_PAGE_SIZE,
  observeLatestMessages,
  type DeliveredMessage,
} from '../services/message.service';
import { mapSubscription } from '../services/subscription';
import { useSubscription, type LiveResult } from './useSubscription';

export interface Messages {
  /** Oldest first. */
  result: LiveResult<DeliveredMessage[]>;
  /** The newest message on screen; null when there is none. */
  lastMessageId: string | null;
  /** Null once the thread's first message is loaded. */
  loadEarlierMessages: (() => void) | null;
  isLoadingEarlier: boolean;
}

/** The caller must remount when userId changes. */
export function useMessages(userId: string): Messages {
  const { firestore } = useServices();
  const [messages, setMessages] = useState<DeliveredMessage[]>([]);
  const [threadStartId, setThreadStartId] = useState<string | null>(null);

  const listener = useSubscription(
    useMemo(
      () =>
        mapSubscription(observeLatestMessages(firestore, userId), latest =>
          setMessages(loaded => mergeMessageWindow(loaded, latest)),
        ),
      [firestore, userId],
    ),
  );

  const earlierPage = useMutation({
    mutationFn: (oldest: DeliveredMessage) =>
      fetchEarlierMessages(firestore, oldest),
    onSuccess: (earlier, oldest) => {
      setMessages(loaded =>
        loaded[0]?.id === oldest.id ? [...earlier, ...loaded] : loaded,
      );
      if (earlier.length < MESSAGE_PAGE_SIZE) {
        setThreadStartId((earlier[0] ?? oldest).id);
      }
    },
    onError: () =>
      showErrorNotification(
        "We couldn't load earlier messages. Check your connection and try again.",
      ),
  });

  const oldestMessage = messages[0];
  const hasEarlier =
    oldestMessage !== undefined &&
    oldestMessage.id !== threadStartId &&
    messages.length >= MESSAGE_PAGE_SIZE;
  return {
    result:
      listener.status === 'success'
        ? { status: 'success', data: messages }
        : listener,
    lastMessageId: messages.at(-1)?.id ?? null,
    loadEarlierMessages: hasEarlier
      ? () => earlierPage.mutate(oldestMessage)
      : null,
    isLoadingEarlier: earlierPage.isPending,
  };
}
