import { Button } from '@mantine/core';
import { mdiAccountOutline } from '@mdi/js';
import {
  formatDateWithYear,
  formatUkDateTime,
  type Account,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useMarkThreadRead } from '../../hooks/useMarkThreadRead';
import { useMessages } from '../../hooks/useMessages';
import { observeThread } from '../../services/message.service';
import { Icon } from '../Icon';
import { InitialsAvatar } from '../InitialsAvatar';
import { PageFrame } from '../layout/PageFrame';
import { PatientOrdersCard } from '../orders/PatientOrdersCard';
import { NextOrderCard } from '../patients/NextOrderCard';
import { CloseThreadButton } from './CloseThreadButton';
import classes from './Conversation.module.css';
import { MessageLog } from './MessageLog';
import { ReplyComposer } from './ReplyComposer';

export function Conversation({ account }: { account: Account }): ReactElement {
  const { userId, name } = account;
  const messages = useMessages(userId);
  const threadResult = useLiveRecord(observeThread, userId);
  const thread = threadResult.status === 'success' ? threadResult.data : null;
  const awaitingReplySince = thread?.awaitingReplySince ?? null;
  const waitText =
    awaitingReplySince === null
      ? ''
      : ` · waiting since ${formatUkDateTime(awaitingReplySince)}`;
  useMarkThreadRead(thread);

  return (
    <PageFrame
      title={name}
      subtitle={`Born ${formatDateWithYear(account.dateOfBirth)}${waitText}`}
      leading={<InitialsAvatar name={name} />}
      actions={
        <Button
          component={Link}
          to={`/patients/${userId}`}
          variant="light"
          size="md"
          leftSection={<Icon path={mdiAccountOutline} />}
        >
          Patient record
        </Button>
      }
    >
      <div className={classes.layout}>
        <MessageLog {...messages} />
        <div className={classes.side}>
          <PatientOrdersCard userId={userId} />
          <NextOrderCard account={account} />
        </div>
      </div>
      <ReplyComposer
        account={account}
        lastMessageId={messages.lastMessageId}
        secondaryAction={
          thread &&
          awaitingReplySince !== null && <CloseThreadButton thread={thread} />
        }
      />
    </PageFrame>
  );
}
