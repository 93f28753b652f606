import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsContentHidden } from '../../context/LockContext';
import { useMessageFeed } from '../../context/MessageFeedContext';
import { useIsAppActive } from '../useIsAppActive';
import { useUnreadReplyCount } from './useUnreadReplyCount';

/** Marks replies as read while the calling screen is focused and visible. */
export function useMarkRepliesRead(): void {
  const feed = useMessageFeed();
  const unreadCount = useUnreadReplyCount();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isContentHidden = useIsContentHidden();
  const isVisible = isFocused && isAppActive && !isContentHidden;
  useEffect(() => {
    if (isVisible && unreadCount > 0) {
      feed.markMessagesDisplayed();
    }
  }, [feed, isVisible, unreadCount]);
}
