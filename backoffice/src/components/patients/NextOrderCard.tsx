import { Button, Modal, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { formatLongDate, type Account } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useStaffMember } from '../../context/SessionContext';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useUkToday } from '../../hooks/useUkToday';
import { observeEligibility } from '../../services/patient.service';
import { LiveContent, SkeletonRows } from '../LiveContent';
import { SectionCard } from '../SectionCard';
import { NextOrderDateForm } from './NextOrderDateForm';

function describeOpenDate(opensOn: string | null, today: string): string {
  if (opensOn === null) {
    return 'No date yet, so the patient cannot reorder';
  }
  return `${opensOn > today ? 'Opens on' : 'Open since'} ${formatLongDate(opensOn, today)}`;
}

export function NextOrderCard({ account }: { account: Account }): ReactElement {
  const result = useLiveRecord(observeEligibility, account.userId);
  const isPharmacist = useStaffMember().role === 'pharmacist';
  const today = useUkToday();
  const [isDialogOpen, dialog] = useDisclosure();

  return (
    <SectionCard title="Next order">
      <LiveContent
        result={result}
        subject="the date"
        skeleton={<SkeletonRows rowCount={2} rowHeight={30} />}
      >
        {eligibility => {
          const opensOn = eligibility?.nextOrderOpensOn ?? null;
          return (
            <Stack gap="sm" align="flex-start">
              <Text>{describeOpenDate(opensOn, today)}</Text>
              <Button
                variant="light"
                disabled={!isPharmacist}
                onClick={dialog.open}
              >
                {opensOn === null ? 'Set date' : 'Change date'}
              </Button>
              {!isPharmacist && (
                <Text fz="xs" c="dimmed">
                  Only a pharmacist can change this date.
                </Text>
              )}
              <Modal
                opened={isDialogOpen}
                onClose={dialog.close}
                title={`Next order date for ${account.name}`}
              >
                <NextOrderDateForm
                  account={account}
                  currentDate={opensOn}
                  onClose={dialog.close}
                />
              </Modal>
            </Stack>
          );
        }}
      </LiveContent>
    </SectionCard>
  );
}
