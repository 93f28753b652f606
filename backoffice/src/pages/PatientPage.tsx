import { formatDateWithYear, getUkDate } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { BackButton } from '../components/layout/BackButton';
import {
  PageBody,
  PageColumns,
  PageFrame,
} from '../components/layout/PageFrame';
import { RecordContent } from '../components/layout/RecordContent';
import { MessagePatientButton } from '../components/messages/MessagePatientButton';
import { MessagesCard } from '../components/messages/MessagesCard';
import { PatientOrdersCard } from '../components/orders/PatientOrdersCard';
import { NextOrderCard } from '../components/patients/NextOrderCard';
import { PatientDetails } from '../components/patients/PatientDetails';
import { SectionCard } from '../components/SectionCard';
import { useLiveRecord } from '../hooks/useLiveRecord';
import { observeAccount } from '../services/patient.service';

export function PatientPage(): ReactElement {
  const result = useLiveRecord(observeAccount, useParams().userId);
  return (
    <RecordContent result={result} recordName="patient">
      {account => (
        <PageFrame
          key={account.userId}
          title={account.name}
          subtitle={`Patient since ${formatDateWithYear(getUkDate(account.createdAt))}`}
          leading={<BackButton listPath="/patients" />}
          actions={<MessagePatientButton userId={account.userId} />}
        >
          <PageBody>
            <PageColumns
              main={
                <>
                  <PatientOrdersCard userId={account.userId} />
                  <MessagesCard userId={account.userId} />
                </>
              }
              side={
                <>
                  <SectionCard title="Details">
                    <PatientDetails account={account} />
                  </SectionCard>
                  <NextOrderCard account={account} />
                </>
              }
            />
          </PageBody>
        </PageFrame>
      )}
    </RecordContent>
  );
}
