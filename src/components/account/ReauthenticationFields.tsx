import type { DeletionForm } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { SegmentedControl, type SegmentOption } from '../SegmentedControl';
import { PasswordField } from './PasswordField';
import { ReauthenticationCodeField } from './ReauthenticationCodeField';

const METHOD_LABEL = "Confirm it's you";
const METHOD_OPTIONS: SegmentOption<DeletionForm['method']>[] = [
  { value: 'password', label: 'Use password' },
  { value: 'code', label: 'Use a code' },
];

export function ReauthenticationFields({
  control,
}: {
  control: Control<DeletionForm>;
}): ReactNode {
  const { field: method } = useController({ control, name: 'method' });
  if (method.value === 'none') {
    return <Banner tone="primary" title="We've confirmed it's you" />;
  }
  return (
    <Card>
      <AppText variant="label">{METHOD_LABEL}</AppText>
      <SegmentedControl
        accessibilityLabel={METHOD_LABEL}
        options={METHOD_OPTIONS}
        value={method.value}
        onChange={method.onChange}
      />
      {method.value === 'password' ? (
        <PasswordField control={control} name="password" returnKeyType="done" />
      ) : (
        <ReauthenticationCodeField control={control} />
      )}
    </Card>
  );
}
