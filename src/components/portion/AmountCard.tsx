import {
  capitalizeFirstLetter,
  formatAmount,
  formatGrams,
  VOLUME_PORTION_LABEL,
  type AmountInput,
  type Food,
  type FoodAmount,
  type Portion,
} from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import type { PortionForm } from '../../hooks/diary/usePortionForm';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { SegmentedControl } from '../SegmentedControl';
import { QuantityStepper } from './QuantityStepper';

const UNIT_NAMES: Record<Food['unit'], string> = {
  g: 'grams',
  ml: 'millilitres',
};

function getCaption(
  portion: Portion | null,
  amount: FoodAmount | null,
  unit: Food['unit'],
): string {
  if (portion === null) {
    return UNIT_NAMES[unit];
  }
  if (amount === null) {
    return `${formatGrams(portion.grams, unit)} each`;
  }
  return portion.label === VOLUME_PORTION_LABEL
    ? formatAmount(amount, unit)
    : formatGrams(amount.grams, unit);
}

export function AmountCard({
  food,
  form,
}: {
  food: Food;
  form: PortionForm;
}): ReactNode {
  const { input, setInput, amount, errorMessage } = form;
  // Restored when the patient switches back from grams.
  const [lastPortionInput, setLastPortionInput] = useState<AmountInput | null>(
    null,
  );
  const [defaultPortion] = food.portions;
  const quantityType = input.portion ? 'portion' : 'grams';
  const unitName = UNIT_NAMES[food.unit];

  function selectQuantityType(nextType: FoodAmount['quantityType']): void {
    if (nextType === 'grams' && input.portion) {
      setLastPortionInput(input);
      setInput({
        portion: null,
        quantityText: String(amount?.grams ?? input.portion.grams),
      });
    }
    if (nextType === 'portion' && !input.portion && defaultPortion) {
      setInput(
        lastPortionInput ?? { portion: defaultPortion, quantityText: '1' },
      );
    }
  }

  return (
    <Card>
      {defaultPortion && (
        <SegmentedControl
          accessibilityLabel="Measure by"
          options={[
            { value: 'portion', label: 'Portions' },
            { value: 'grams', label: capitalizeFirstLetter(unitName) },
          ]}
          value={quantityType}
          onChange={selectQuantityType}
        />
      )}
      <QuantityStepper
        key={quantityType}
        input={input}
        onChange={setInput}
        accessibilityLabel={
          input.portion ? 'Number of portions' : `Amount in ${unitName}`
        }
        caption={getCaption(input.portion, amount, food.unit)}
        errorMessage={errorMessage}
        autoFocus={quantityType === 'grams' && lastPortionInput !== null}
      />
      {input.portion && (
        <Row canWrap justify="center" role="radiogroup" aria-label="Portion">
          {food.portions.map(portion => (
            <Chip
              key={portion.label}
              role="radio"
              label={capitalizeFirstLetter(portion.label)}
              isSelected={portion.label === input.portion?.label}
              onPress={() => setInput({ ...input, portion })}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
