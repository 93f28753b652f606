import * as yup from 'yup';
import {
  createWeightInput,
  validateWeightInput,
  type WeightInput,
} from './weightInput';
import type { WeightUnit } from './weightUnits';

export interface WeighInInput {
  weight: WeightInput;
  /** The unrounded weight from which the text in `weight` was generated. */
  exactWeightKg: number | null;
  date: string;
}

export function createWeighInInputSchema(
  today: string,
): yup.ObjectSchema<WeighInInput> {
  return yup.object({
    weight: yup
      .mixed<WeightInput>()
      .required()
      .test('plausible', (weight, context) => {
        const result = validateWeightInput(weight);
        return (
          result.isValid || context.createError({ message: result.message })
        );
      }),
    exactWeightKg: yup.number().nullable().defined(),
    date: yup
      .string()
      .required()
      .test(
        'notFuture',
        'Choose today or an earlier date',
        date => date <= today,
      ),
  });
}

function isWeightEdited({ weight, exactWeightKg }: WeighInInput): boolean {
  const initial = createWeightInput(exactWeightKg, weight.unit);
  if (weight.unit === 'kg') {
    return weight.kgText !== initial.kgText;
  }
  return (
    weight.stonesText !== initial.stonesText ||
    weight.poundsText !== initial.poundsText
  );
}

/**
 * Returns null for invalid text. The fields show a rounded weight, so unedited
 * text resolves to exactWeightKg.
 */
export function resolveWeightKg(input: WeighInInput): number | null {
  if (!isWeightEdited(input)) {
    return input.exactWeightKg;
  }
  const result = validateWeightInput(input.weight);
  return result.isValid ? result.weightKg : null;
}

/** Shows the same weight in `unit`. Invalid text is kept in the fields of its own unit. */
export function convertWeighInInput(
  input: WeighInInput,
  unit: WeightUnit,
): WeighInInput {
  const exactWeightKg = resolveWeightKg(input);
  if (exactWeightKg === null) {
    return { ...input, weight: { ...input.weight, unit } };
  }
  return {
    ...input,
    exactWeightKg,
    weight: createWeightInput(exactWeightKg, unit),
  };
}
