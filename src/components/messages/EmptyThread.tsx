import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { SPACING } from '../../constants/layout';
import { useMessageFeed } from '../../context/MessageFeedContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyState } from '../EmptyState';
import { ThreadSkeleton } from './ThreadSkeleton';

/** Fills the thread's area while this phone has no message to show. */
export function EmptyThread(): ReactNode {
  const { history, isCacheRestored, hasListenerFailed } = useStore(
    useMessageFeed().store,
  );
  const canLoad = useIsOnline() && !hasListenerFailed;
  if (!isCacheRestored || (!history.hasLoaded && canLoad)) {
    return <ThreadSkeleton />;
  }
  return (
    <ScrollView style={styles.container} contentContainerStyle={styles.content}>
      {history.hasLoaded ? (
        <EmptyState
          illustration="chat"
          title="How can we help?"
          message="Ask about an order, a delivery or anything else, at any time."
        />
      ) : (
        <EmptyState
          illustration="offline"
          title="Your messages haven't loaded"
          message="You can still write to us, and we'll send it as soon as we can."
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
