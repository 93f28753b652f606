import type {
  CheckInDraft,
  CheckInQuestion,
  CheckInQuestionKey,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import { FieldError } from '../FieldError';
import { Row } from '../Row';
import { TextField } from '../TextField';
import { RadioOption } from './RadioOption';

type AnswerDraft = CheckInDraft[CheckInQuestionKey];

interface CheckInQuestionCardProps {
  question: CheckInQuestion;
  answer: AnswerDraft;
  onChange: (answer: AnswerDraft) => void;
  answerError?: string;
  detailsError?: string;
  shouldFocusDetails: boolean;
}

const ANSWER_OPTIONS = [
  { label: 'Yes', isYes: true },
  { label: 'No', isYes: false },
];

export function CheckInQuestionCard({
  question,
  answer,
  onChange,
  answerError,
  detailsError,
  shouldFocusDetails,
}: CheckInQuestionCardProps): ReactNode {
  return (
    <Card>
      <AppText variant="label">{question.text}</AppText>
      <Row role="radiogroup" aria-label={question.text}>
        {ANSWER_OPTIONS.map(({ label, isYes }) => (
          <Column key={label} isFlexible>
            <RadioOption
              label={label}
              accessibilityLabel={`${question.label}: ${label}`}
              isSelected={answer.isYes === isYes}
              onSelect={() => onChange({ ...answer, isYes })}
            />
          </Column>
        ))}
      </Row>
      {answerError !== undefined && <FieldError message={answerError} />}
      {answer.isYes === true && (
        <TextField
          multiline
          label={question.detailsPrompt}
          autoFocus={shouldFocusDetails}
          value={answer.details ?? ''}
          onChangeText={details => onChange({ ...answer, details })}
          errorMessage={detailsError}
        />
      )}
    </Card>
  );
}
