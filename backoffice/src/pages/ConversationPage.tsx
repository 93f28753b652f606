import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { RecordContent } from '../components/layout/RecordContent';
import { Conversation } from '../components/messages/Conversation';
import { useLiveRecord } from '../hooks/useLiveRecord';
import { observeAccount } from '../services/patient.service';

export function ConversationPage(): ReactElement {
  const result = useLiveRecord(observeAccount, useParams().userId);
  return (
    <RecordContent result={result} recordName="patient">
      {account => <Conversation key={account.userId} account={account} />}
    </RecordContent>
  );
}
