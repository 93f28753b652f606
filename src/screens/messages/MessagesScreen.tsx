import { useNavigation } from '@react-navigation/native';
import type { Message } from '@sorrel/domain';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { EmptyThread } from '../../components/messages/EmptyThread';
import { MessageComposer } from '../../components/messages/MessageComposer';
import { MessageList } from '../../components/messages/MessageList';
import { MessageNotices } from '../../components/messages/MessageNotices';
import { MessagesHeader } from '../../components/messages/MessagesHeader';
import { Screen } from '../../components/Screen';
import { useMarkRepliesRead } from '../../hooks/messages/useMarkRepliesRead';
import { useThreadMessages } from '../../hooks/messages/useThreadMessages';

export function MessagesScreen(): ReactNode {
  const navigation = useNavigation();
  const listRef = useRef<FlatList<Message>>(null);
  const messages = useThreadMessages();
  useMarkRepliesRead();

  function scrollToNewestMessage(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <MessagesHeader />
        <MessageNotices
          onOpenMedicalHelp={() => navigation.navigate('MedicalHelp')}
        />
        {messages.length === 0 ? (
          <EmptyThread />
        ) : (
          <MessageList ref={listRef} messages={messages} />
        )}
        <MessageComposer onSend={scrollToNewestMessage} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
