import { Box, Card, Table, Text, Title } from '@mantine/core';
import {
  CHECK_IN_QUESTION_KEYS,
  CHECK_IN_QUESTIONS,
  formatCount,
  formatWeight,
  type CheckIn,
  type CheckInAnswer,
  type Order,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import type { LiveResult } from '../../hooks/useSubscription';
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
  const rows = listRows(checkIn);
  // A short window hides the last rows, so the heading counts the highlighted ones.
  const highlightedCount = rows.filter(row => row.isHighlighted).length;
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
            {highlightedCount > 0 && (
              <Text inherit c="var(--mantine-color-yellow-light-color)">
                {formatCount(highlightedCount, 'answer')} to read
              </Text>
            )}
          </Table.Th>
          {previousRows && (
            <Table.Th fz="xs" fw={600} c="dimmed" w="24%">
              Last order
            </Table.Th>
          )}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map((row, index) => (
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

/** Shows checkIn whatever the state of history, whose error CheckInWeightsCard reports. */
export function CheckInCard({
  checkIn,
  history,
}: CheckInCardProps): ReactElement {
  const previousOrder =
    history.status === 'success' ? history.data[0] : undefined;
  return (
    <Card component="section" aria-label="Check-in" py="xs">
      <CheckInTable
        checkIn={checkIn}
        previousCheckIn={previousOrder?.checkIn ?? null}
      />
    </Card>
  );
}
