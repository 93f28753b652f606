import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useMessageFeed } from '../../context/MessageFeedContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';

/** The row above the oldest loaded message. */
export function OlderMessagesStatus(): ReactNode {
  const feed = useMessageFeed();
  const { history, olderPageStatus } = useStore(feed.store);
  const isOnline = useIsOnline();

  if (history.hasLoaded && !history.hasOlderMessages) {
    return null;
  }
  if (!isOnline) {
    return (
      <AppText variant="caption" color="textMuted" align="center">
        Connect to see earlier messages
      </AppText>
    );
  }
  if (!history.hasLoaded) {
    return null;
  }
  if (olderPageStatus === 'failed') {
    return (
      <Banner
        tone="danger"
        title="We couldn't load earlier messages"
        action={{ label: 'Try again', onPress: feed.loadOlderMessages }}
      />
    );
  }
  return (
    <Button
      label="Show earlier messages"
      variant="text"
      size="small"
      isLoading={olderPageStatus === 'loading'}
      onPress={feed.loadOlderMessages}
    />
  );
}
