import type { Message } from '@sorrel/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useMessageFeed } from '../../context/MessageFeedContext';
import { useRecords } from '../sync/useRecords';
import { useRecordStore } from '../sync/useRecordStore';

/** Returns the delivered messages, oldest first, then those still outgoing. */
export function useThreadMessages(): Message[] {
  const history = useStore(useMessageFeed().store, state => state.history);
  const recordStore = useRecordStore();
  const { records: localMessages } = useRecords('messages');
  return useMemo(() => {
    const deliveredIds = new Set(history.messages.map(({ id }) => id));
    const outgoingMessages = localMessages
      .filter(({ id }) => !deliveredIds.has(id))
      .filter(
        ({ id }) =>
          history.outgoingIds.includes(id) ||
          recordStore.getSyncState('messages', id) !== 'synced',
      );
    return [...history.messages, ...outgoingMessages];
  }, [history, localMessages, recordStore]);
}
