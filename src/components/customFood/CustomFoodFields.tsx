import type { CustomFoodInput } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { Column } from '../Column';
import { FormTextField } from '../FormTextField';
import { Row } from '../Row';
import { SegmentedControl } from '../SegmentedControl';

const UNIT_OPTIONS = [
  { value: 'g', label: 'Per 100 g' },
  { value: 'ml', label: 'Per 100 ml' },
];

/** The nutrients are in the order of a UK label. */
export function CustomFoodFields({
  form,
}: {
  form: UseFormReturn<CustomFoodInput>;
}): ReactNode {
  const { control, setFocus } = form;
  const { field: unitField } = useController({ control, name: 'unit' });

  function renderGramsField(
    name: keyof CustomFoodInput,
    label: string,
    placeholder?: string,
  ): ReactNode {
    return (
      <Column isFlexible>
        <FormTextField
          control={control}
          name={name}
          label={label}
          placeholder={placeholder}
          suffix="g"
          inputMode="decimal"
        />
      </Column>
    );
  }

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('brand')}
        />
        <FormTextField
          control={control}
          name="brand"
          label="Brand"
          placeholder="Optional"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('kcal')}
        />
      </Card>
      <Card>
        <CardHeader title="Typical values" />
        <SegmentedControl
          accessibilityLabel="The label's values are"
          options={UNIT_OPTIONS}
          value={unitField.value}
          onChange={unitField.onChange}
        />
        <FormTextField
          control={control}
          name="kcal"
          label="Energy"
          suffix="kcal"
          inputMode="decimal"
        />
        <Row align="flex-start">
          {renderGramsField('fatG', 'Fat')}
          {renderGramsField('carbsG', 'Carbs')}
        </Row>
        <Row align="flex-start">
          {renderGramsField('fibreG', 'Fibre', 'Optional')}
          {renderGramsField('proteinG', 'Protein')}
        </Row>
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="servingSize"
          label="Serving size"
          placeholder="Optional"
          suffix={unitField.value}
          inputMode="decimal"
        />
        <FormTextField
          control={control}
          name="barcode"
          label="Barcode number"
          placeholder="Optional"
          hint="Lets you scan it next time"
          inputMode="numeric"
        />
      </Card>
    </>
  );
}
