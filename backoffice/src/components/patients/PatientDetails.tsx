import { Button, Text } from '@mantine/core';
import { formatDateWithYear, type Account } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { observeAccount } from '../../services/patient.service';
import { DetailList } from '../DetailList';
import { LiveContent, SkeletonRows } from '../LiveContent';
import { SectionCard } from '../SectionCard';

export function PatientDetails({
  account,
}: {
  account: Account;
}): ReactElement {
  return (
    <DetailList
      valuesByLabel={{
        Born: formatDateWithYear(account.dateOfBirth),
        Email: account.email,
        Phone: account.phone,
      }}
    />
  );
}

/** userId is null for an anonymized order. */
export function OrderPatientCard({
  userId,
}: {
  userId: string | null;
}): ReactElement {
  const result = useLiveRecord(observeAccount, userId);
  const recordLink = userId !== null && (
    <Button
      component={Link}
      to={`/patients/${userId}`}
      variant="subtle"
      size="compact-sm"
    >
      Patient record
    </Button>
  );
  return (
    <SectionCard title="Patient" action={recordLink}>
      <LiveContent
        result={result}
        subject="the patient"
        skeleton={<SkeletonRows rowHeight={20} />}
      >
        {account =>
          account ? (
            <PatientDetails account={account} />
          ) : (
            <Text c="dimmed">
              This patient deleted their account. We keep the order without
              their details.
            </Text>
          )
        }
      </LiveContent>
    </SectionCard>
  );
}
