import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { SPACING } from '../../constants/layout';
import { useMessageFeed } from '../../context/MessageFeedContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../Banner';
import { OfflineBanner } from '../OfflineBanner';
import { ServiceNotice } from './ServiceNotice';

interface MessageNoticesProps {
  onOpenMedicalHelp: () => void;
}

export function MessageNotices({
  onOpenMedicalHelp,
}: MessageNoticesProps): ReactNode {
  const feed = useMessageFeed();
  const hasListenerFailed = useStore(
    feed.store,
    state => state.hasListenerFailed,
  );
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  // A small phone has no room for the banners, the thread and the keyboard.
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.container}
      contentContainerStyle={styles.content}
    >
      <ServiceNotice onOpenMedicalHelp={onOpenMedicalHelp} />
      {!isOnline && <OfflineBanner />}
      {hasListenerFailed && (
        <Banner
          tone="danger"
          title="We couldn't check for new messages"
          action={{ label: 'Try again', onPress: feed.restartListener }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Large text scrolls here instead of displacing the thread.
  container: { flexGrow: 0, flexShrink: 0, maxHeight: '40%' },
  content: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
