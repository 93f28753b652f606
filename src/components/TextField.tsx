import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Column } from './Column';
import { FieldError } from './FieldError';
import { InputBox, type InputBoxProps } from './InputBox';
import { Row } from './Row';
import { TextColumn } from './TextColumn';

export interface TextFieldProps extends InputBoxProps {
  label: string;
  /** A control at the right of the label, such as a TextLink. */
  labelAction?: ReactNode;
  hint?: string;
  errorMessage?: string;
}

export function TextField({
  label,
  labelAction,
  hint,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactNode {
  const isInvalid = errorMessage !== undefined;
  return (
    <Column gap="xs">
      <Row canWrap>
        <TextColumn minWidth={90}>
          <AppText variant="label">{label}</AppText>
        </TextColumn>
        {labelAction}
      </Row>
      <InputBox
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        isInvalid={isInvalid}
        {...inputProps}
      />
      {isInvalid && <FieldError message={errorMessage} />}
      {!isInvalid && hint !== undefined && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
