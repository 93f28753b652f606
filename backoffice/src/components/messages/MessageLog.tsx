import { Button, Divider, Stack, Text } from '@mantine/core';
import { mdiMessageTextOutline } from '@mdi/js';
import {
  capitalizeFirstLetter,
  formatRelativeDate,
  formatUkTime,
  getUkDate,
} from '@sorrel/domain';
import { Fragment, type ReactElement } from 'react';
import type { Messages } from '../../hooks/useMessages';
import { useUkToday } from '../../hooks/useUkToday';
import type { DeliveredMessage } from '../../services/message.service';
import { LiveContent } from '../LiveContent';
import { MultilineText } from '../MultilineText';
import { StateMessage } from '../StateMessage';
import classes from './Conversation.module.css';

function formatCaption({
  sender,
  senderRole,
  syncedAt,
  readAt,
}: DeliveredMessage): string {
  const caption = `${capitalizeFirstLetter(senderRole ?? sender)} · ${formatUkTime(syncedAt.toMillis())}`;
  if (sender === 'patient') {
    return caption;
  }
  return `${caption} · ${readAt === null ? 'Not read yet' : 'Read'}`;
}

function MessageBubbles({
  messages,
}: {
  messages: DeliveredMessage[];
}): ReactElement[] {
  const today = useUkToday();
  const dayLabels = messages.map(message =>
    formatRelativeDate(getUkDate(message.syncedAt.toMillis()), today),
  );
  return messages.map((message, index) => (
    <Fragment key={message.id}>
      {dayLabels[index] !== dayLabels[index - 1] && (
        <Divider
          aria-label={dayLabels[index]}
          label={dayLabels[index]}
          color="var(--color-border)"
        />
      )}
      <Stack
        gap={2}
        align={message.sender === 'patient' ? 'flex-start' : 'flex-end'}
      >
        <div className={classes.bubble} data-sender={message.sender}>
          <MultilineText>{message.body}</MultilineText>
        </div>
        <Text fz="xs" c="dimmed">
          {formatCaption(message)}
        </Text>
      </Stack>
    </Fragment>
  ));
}

export function MessageLog({
  result,
  loadEarlierMessages,
  isLoadingEarlier,
}: Messages): ReactElement {
  return (
    <div
      role="log"
      aria-label="Conversation"
      tabIndex={0}
      className={classes.log}
    >
      <LiveContent result={result} subject="the messages">
        {messages =>
          messages.length === 0 ? (
            <StateMessage
              iconPath={mdiMessageTextOutline}
              title="No messages yet"
              description="Anything you send appears in the patient's app."
            />
          ) : (
            <Stack gap="sm">
              {loadEarlierMessages && (
                <Button
                  variant="light"
                  size="xs"
                  mx="auto"
                  loading={isLoadingEarlier}
                  onClick={loadEarlierMessages}
                >
                  Show earlier messages
                </Button>
              )}
              <MessageBubbles messages={messages} />
            </Stack>
          )
        }
      </LiveContent>
    </div>
  );
}
