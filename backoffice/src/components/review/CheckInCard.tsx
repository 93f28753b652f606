import { Box, Card, Table, Title } from '@mantine/core';
import {
  CHECK_IN_QUESTION_KEYS,
  CHECK_IN_QUESTIONS,
  formatWeight,
  type CheckIn,
  type CheckInAnswer,
  type Order,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import type { LiveResult } from '../../hooks/useSubscription';
import { LiveContent, SkeletonRows } from '../LiveContent';
import { MultilineText } from '../MultilineText';

interface CheckInRow {
  label: string;
  text: string;
  isHighlighted: boolean;
}

function formatAnswer({ isYes, details }: CheckInAnswer): string {
  if (!isYes) {
    return 'No';
  }
  return details === null ? 'Yes' : `Yes: ${details}`;
}

function listRows(checkIn: CheckIn): CheckInRow[] {
  return [
    {
      label: 'Weight',
      text: formatWeight(checkIn.weightKg, 'kg'),
      isHighlighted: false,
    },
    ...CHECK_IN_QUESTION_KEYS.map(key => ({
      label: CHECK_IN_QUESTIONS[key].label,
      text: formatAnswer(checkIn[key]),
      isHighlighted: checkIn[key].isYes,
    })),
    {
      label: "Patient's note",
      text: checkIn.note ?? 'None',
      isHighlighted: checkIn.note !== null,
    },
  ];
}

function HighlightedAnswer({ text }: { text: string }): ReactElement {
  return (
    <Box
      w="fit-content"
      px="sm"
      py={3}
      my={-3}
      bdrs="md"
      bg="var(--mantine-color-yellow-light)"
    >
      <MultilineText
        fz="sm"
        fw={600}
        c="var(--mantine-color-yellow-light-color)"
      >
        {text}
      </MultilineText>
    </Box>
  );
}

interface CheckInTableProps {
  checkIn: CheckIn;
  previousCheckIn: CheckIn | null;
}

function CheckInTable({
  checkIn,
  previousCheckIn,
}: CheckInTableProps): ReactElement {
  const previousRows = previousCheckIn && listRows(previousCheckIn);
  return (
    <Table layout="fixed" horizontalSpacing={0} fz="md">
      <Table.Thead>
        <Table.Tr>
          <Table.Th w="34%">
            <Title order={2}>Check-in</Title>
          </Table.Th>
          <Table.Th fz="xs" fw={600} c="dimmed">
            This order
          </Table.Th>
          {previousRows && (
            <Table.Th fz="xs" fw={600} c="dimmed" w="24%">
              Last order
            </Table.Th>
          )}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {listRows(checkIn).map((row, index) => (
          <Table.Tr key={row.label}>
            <Table.Th scope="row" fw={400} c="dimmed" pr="sm" lh={1.3}>
              {row.label}
            </Table.Th>
            <Table.Td fw={600} pr="sm">
              {row.isHighlighted ? (
                <HighlightedAnswer text={row.text} />
              ) : (
                row.text
              )}
            </Table.Td>
            {previousRows && (
              <Table.Td fz="sm" c="dimmed">
                {previousRows[index]?.text}
              </Table.Td>
            )}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

interface CheckInCardProps {
  checkIn: CheckIn;
  history: LiveResult<Order[]>;
}

export function CheckInCard({
  checkIn,
  history,
}: CheckInCardProps): ReactElement {
  return (
    <Card component="section" aria-label="Check-in" py="xs">
      <LiveContent
        result={history}
        subject="the check-ins"
        skeleton={
          <Box py="sm">
            <SkeletonRows rowCount={8} rowHeight={38} />
          </Box>
        }
      >
        {earlierOrders => (
          <CheckInTable
            checkIn={checkIn}
            previousCheckIn={earlierOrders[0]?.checkIn ?? null}
          />
        )}
      </LiveContent>
    </Card>
  );
}
