import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { FirestoreMessageServer } from '../services/message.service';
import { MESSAGE_HISTORY_VALUE } from '../storage/messageValues';
import { createValueStore } from '../storage/valueStore';
import { MessageFeed } from '../sync/MessageFeed';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const MessageFeedContext = createContext<MessageFeed | null>(null);

interface MessageFeedProviderProps {
  userId: string;
  children: ReactNode;
}

/** Follows the thread of userId for as long as it is mounted. */
export function MessageFeedProvider({
  userId,
  children,
}: MessageFeedProviderProps): ReactNode {
  const { firebase, keyValueStorage, networkMonitor, clock } = useServices();
  const feed = useMemo(
    () =>
      new MessageFeed({
        server: new FirestoreMessageServer(firebase.firestore, userId),
        cache: createValueStore(keyValueStorage, userId, MESSAGE_HISTORY_VALUE),
        networkMonitor,
        clock,
      }),
    [firebase, keyValueStorage, networkMonitor, clock, userId],
  );
  useEffect(() => feed.startFeed(), [feed]);
  return <MessageFeedContext value={feed}>{children}</MessageFeedContext>;
}

export function useMessageFeed(): MessageFeed {
  return useRequiredContext(MessageFeedContext, 'MessageFeedProvider');
}
