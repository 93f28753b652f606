import {
  CHECK_IN_QUESTION_KEYS,
  CHECK_IN_QUESTIONS,
  formatWeight,
  type CheckIn,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useProfile } from '../../hooks/sync/useProfile';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { Column } from '../Column';
import { Row } from '../Row';

export function CheckInSummaryCard({
  checkIn,
}: {
  checkIn: CheckIn;
}): ReactNode {
  const { profile } = useProfile();
  return (
    <Card>
      <CardHeader title="Your health check-in" />
      <AnswerRow
        label="Weight"
        answer={formatWeight(checkIn.weightKg, profile.weightUnit)}
        details={null}
      />
      {CHECK_IN_QUESTION_KEYS.map(key => (
        <AnswerRow
          key={key}
          label={CHECK_IN_QUESTIONS[key].label}
          answer={checkIn[key].isYes ? 'Yes' : 'No'}
          details={checkIn[key].details}
        />
      ))}
      {checkIn.note !== null && (
        <AnswerRow label="Your note" answer="" details={checkIn.note} />
      )}
    </Card>
  );
}

interface AnswerRowProps {
  label: string;
  answer: string;
  details: string | null;
}

function AnswerRow({ label, answer, details }: AnswerRowProps): ReactNode {
  return (
    <Column accessible>
      <Row align="flex-start">
        <AppText isFlexible color="textMuted">
          {label}
        </AppText>
        <AppText variant="label">{answer}</AppText>
      </Row>
      {details !== null && <AppText>{details}</AppText>}
    </Column>
  );
}
