import { formatRelativeDate, getLocalDate, type Message } from '@sorrel/domain';
import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useMessageFeed } from '../../context/MessageFeedContext';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { MessageBubble } from './MessageBubble';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import { ReplyAlertPrompt } from './ReplyAlertPrompt';

/** A new message scrolls into view unless the patient is reading older ones. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  ref: Ref<FlatList<Message>>;
  /** Oldest first. */
  messages: Message[];
}

/** Inverted, so that the keyboard and older pages leave the newest in view. */
export function MessageList({ ref, messages }: MessageListProps): ReactNode {
  const feed = useMessageFeed();
  const today = useToday();
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  const isAwaitingReply = newestFirst[0]?.sender === 'patient';

  // The failure banner changes the content length, which fires this event again.
  function handleEndReached(): void {
    if (feed.store.getState().olderPageStatus !== 'failed') {
      void feed.loadOlderMessages();
    }
  }

  function renderMessage({
    item,
    index,
  }: ListRenderItemInfo<Message>): ReactElement {
    const date = getLocalDate(item.sentAt);
    const previousMessage: Message | undefined = newestFirst[index + 1];
    const isFirstOfDay =
      !previousMessage || getLocalDate(previousMessage.sentAt) < date;
    return (
      <Column gap="sm" style={styles.row}>
        {isFirstOfDay && (
          <AppText
            role="heading"
            variant="caption"
            color="textMuted"
            align="center"
          >
            {formatRelativeDate(date, today)}
          </AppText>
        )}
        <MessageBubble message={item} />
      </Column>
    );
  }

  return (
    <FlatList
      ref={ref}
      inverted
      data={newestFirst}
      renderItem={renderMessage}
      ListHeaderComponent={isAwaitingReply ? ReplyAlertPrompt : null}
      ListFooterComponent={OlderMessagesStatus}
      onEndReached={handleEndReached}
      onEndReachedThreshold={0.5}
      // On Android, clipping detaches the rows that SCROLL_ANCHOR counts by index.
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  row: { paddingTop: SPACING.sm },
});
