import { Button, Group, Text, Textarea } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { mdiSend } from '@mdi/js';
import {
  formatNumber,
  MESSAGE_MAX_LENGTH,
  sendStaffMessageCallable,
  type Account,
} from '@sorrel/domain';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useDraft } from '../../context/DraftContext';
import { findFieldErrors } from '../../helpers/validation';
import { useCallable } from '../../hooks/useCallable';
import { useShortcuts } from '../../hooks/useShortcuts';
import { ErrorAlert } from '../ErrorAlert';
import { Icon } from '../Icon';
import { PageFooter } from '../layout/PageFrame';

interface ReplyComposerProps {
  account: Account;
  lastMessageId: string | null;
  secondaryAction: ReactNode;
}

export function ReplyComposer({
  account: { userId, name },
  lastMessageId,
  secondaryAction,
}: ReplyComposerProps): ReactElement {
  const { sendRequest, isPending, errorMessage } = useCallable(
    sendStaffMessageCallable,
    `Your reply to ${name}`,
  );
  const [body, setBody] = useDraft(`reply/${userId}`);
  const [messageId, setMessageId] = useDraft(`replyId/${userId}`);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputRef = useRef<HTMLTextAreaElement>(null);
  const bodyError = findFieldErrors(sendStaffMessageCallable.requestSchema, {
    body,
  }).body;
  const length = body.trim().length;
  useShortcuts({ n: () => inputRef.current?.focus() });

  function changeBody(newBody: string): void {
    setBody(newBody);
    setIsSubmitted(false);
    // The server ignores a repeated id, so a retry keeps its id and edited text gets a new one.
    setMessageId(newBody === '' ? '' : crypto.randomUUID());
  }

  function sendReply(): void {
    setIsSubmitted(true);
    if (bodyError === undefined && !isPending) {
      sendRequest({ userId, messageId, lastMessageId, body }, () =>
        changeBody(''),
      );
    }
  }

  return (
    <PageFooter>
      <ErrorAlert message={errorMessage} />
      <Textarea
        ref={inputRef}
        aria-label="Reply"
        placeholder={`Write to ${name}`}
        size="md"
        autosize
        minRows={2}
        maxRows={8}
        readOnly={isPending}
        value={body}
        error={(isSubmitted || length > MESSAGE_MAX_LENGTH) && bodyError}
        onChange={event => changeBody(event.currentTarget.value)}
        onKeyDown={getHotkeyHandler([['mod+Enter', sendReply]])}
      />
      <Group gap="sm">
        <Text fz="xs" c="dimmed" flex={1}>
          {formatNumber(length)} / {formatNumber(MESSAGE_MAX_LENGTH)} · Ctrl +
          Enter sends
        </Text>
        {secondaryAction}
        <Button
          size="md"
          loading={isPending}
          leftSection={<Icon path={mdiSend} size={18} />}
          onClick={sendReply}
        >
          Send
        </Button>
      </Group>
    </PageFooter>
  );
}
