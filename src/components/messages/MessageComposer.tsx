import { formatNumber, MESSAGE_MAX_LENGTH } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useMessageComposer } from '../../hooks/messages/useMessageComposer';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { FieldError } from '../FieldError';
import { IconButton } from '../IconButton';
import { InputBox } from '../InputBox';
import { Row } from '../Row';

const COUNTER_MIN_LENGTH = MESSAGE_MAX_LENGTH - 200;

export function MessageComposer({ onSend }: { onSend: () => void }): ReactNode {
  const { draft, setDraft, canSend, hasSendFailed, sendDraft } =
    useMessageComposer();
  const length = draft.trim().length;
  const isTooLong = length > MESSAGE_MAX_LENGTH;
  const counter = `${formatNumber(length)} / ${formatNumber(MESSAGE_MAX_LENGTH)}`;

  function handleSendPress(): void {
    onSend();
    void sendDraft();
  }

  return (
    <Column gap="xs" style={styles.composer}>
      {hasSendFailed && (
        <FieldError message="We couldn't save your message on this phone. Free up some space and try again." />
      )}
      {isTooLong && (
        <FieldError message={`Too long to send: ${counter} characters`} />
      )}
      {!isTooLong && length >= COUNTER_MIN_LENGTH && (
        <AppText variant="caption" color="textMuted">
          {`${counter} characters`}
        </AppText>
      )}
      <Row align="flex-end">
        <InputBox
          multiline
          aria-label="Message"
          placeholder="Write a message"
          value={draft}
          onChangeText={setDraft}
          isInvalid={isTooLong}
          boxStyle={styles.inputBox}
          style={styles.input}
        />
        <View style={styles.sendButton}>
          <IconButton
            icon="arrow-up"
            iconSize={24}
            variant="filled"
            accessibilityLabel="Send"
            isDisabled={!canSend}
            onPress={handleSendPress}
          />
        </View>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  inputBox: { flex: 1, paddingVertical: 2, borderRadius: 24 },
  input: { minHeight: 44, maxHeight: 116, paddingVertical: SPACING.sm },
  sendButton: { paddingBottom: 3 },
});
