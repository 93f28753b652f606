import {
  createTargetsInput,
  DEFAULT_MACRO_TARGETS,
  MACRO_KEYS,
  MACRO_LABELS,
  type MacroKey,
  type TargetsInput,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Column';
import { FormTextField } from '../FormTextField';
import { Row } from '../Row';

const DEFAULT_INPUT = createTargetsInput(DEFAULT_MACRO_TARGETS);

export function TargetsCard({
  form,
}: {
  form: UseFormReturn<TargetsInput>;
}): ReactNode {
  const { control, setValue } = form;
  const input = useWatch({ control });
  const hasDefaults = MACRO_KEYS.every(
    key => input[key] === DEFAULT_INPUT[key],
  );

  function restoreDefaults(): void {
    for (const key of MACRO_KEYS) {
      setValue(key, DEFAULT_INPUT[key], {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  function renderField(key: MacroKey): ReactNode {
    return (
      <Column isFlexible>
        <FormTextField
          selectTextOnFocus
          control={control}
          name={key}
          label={MACRO_LABELS[key]}
          hint={`General: ${DEFAULT_INPUT[key]} g`}
          suffix="g"
          inputMode="decimal"
        />
      </Column>
    );
  }

  return (
    <Card>
      <Row align="flex-start">
        {renderField('proteinG')}
        {renderField('carbsG')}
      </Row>
      <Row align="flex-start">
        {renderField('fatG')}
        {renderField('fibreG')}
      </Row>
      {!hasDefaults && (
        <Button
          variant="secondary"
          size="small"
          label="Use the general figures"
          onPress={restoreDefaults}
        />
      )}
    </Card>
  );
}
