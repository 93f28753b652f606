import type { WeighInInput, WeightUnit } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Card } from '../Card';
import { DateField } from '../DateField';
import { SegmentedControl, type SegmentOption } from '../SegmentedControl';
import { WeightFields } from '../WeightFields';

const UNIT_OPTIONS: SegmentOption<WeightUnit>[] = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'stone', label: 'Stones and pounds' },
];

interface WeighInFieldsProps {
  control: Control<WeighInInput>;
  autoFocus: boolean;
  onSelectUnit: (unit: WeightUnit) => void;
}

export function WeighInFields({
  control,
  autoFocus,
  onSelectUnit,
}: WeighInFieldsProps): ReactNode {
  const weight = useController({ control, name: 'weight' });
  const date = useController({ control, name: 'date' });
  return (
    <Card>
      <SegmentedControl
        accessibilityLabel="Unit"
        options={UNIT_OPTIONS}
        value={weight.field.value.unit}
        onChange={onSelectUnit}
      />
      <WeightFields
        ref={weight.field.ref}
        label="Weight"
        autoFocus={autoFocus}
        value={weight.field.value}
        onChange={weight.field.onChange}
        errorMessage={weight.fieldState.error?.message}
      />
      <DateField
        date={date.field.value}
        onChange={date.field.onChange}
        errorMessage={date.fieldState.error?.message}
      />
    </Card>
  );
}
