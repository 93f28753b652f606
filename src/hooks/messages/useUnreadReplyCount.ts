import { countUnreadReplies } from '@sorrel/domain';
import { useStore } from 'zustand';
import { useMessageFeed } from '../../context/MessageFeedContext';

export function useUnreadReplyCount(): number {
  return useStore(useMessageFeed().store, state =>
    countUnreadReplies(state.history),
  );
}
