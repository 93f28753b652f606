import { formatLocalTime, type Message } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useSyncEngine } from '../../context/SyncContext';
import { useRecordSyncState } from '../../hooks/sync/useRecordSyncState';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { TextLink } from '../TextLink';

/** The delivery state below one of the patient's messages. */
export function MessageStatus({ message }: { message: Message }): ReactNode {
  const syncState = useRecordSyncState('messages', message.id);
  const { requestSync } = useSyncEngine();
  const isOnline = useIsOnline();

  if (syncState === 'refused') {
    return (
      <Row gap="xs" justify="flex-end" canWrap>
        <Icon name="alert-circle-outline" size={14} color="danger" />
        <AppText role="alert" variant="caption" color="danger">
          Not sent
        </AppText>
        <TextLink label="Try again" variant="caption" onPress={requestSync} />
      </Row>
    );
  }
  if (syncState === 'pending') {
    return (
      <Row gap="xs" justify="flex-end" canWrap>
        <Icon name="clock-outline" size={14} color="textMuted" />
        <AppText variant="caption" color="textMuted">
          {isOnline ? 'Sending…' : "Will send when you're online"}
        </AppText>
      </Row>
    );
  }
  const readState = message.readAt === null ? 'Sent' : 'Read';
  return (
    <AppText variant="caption" color="textMuted">
      {`${formatLocalTime(message.sentAt)} · ${readState}`}
    </AppText>
  );
}
