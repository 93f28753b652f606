import { yupResolver } from '@hookform/resolvers/yup';
import {
  convertWeighInInput,
  createWeighInInputSchema,
  createWeightInput,
  resolveWeightKg,
  type WeighIn,
  type WeighInInput,
  type WeightUnit,
} from '@sorrel/domain';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { useServices } from '../../context/ServicesContext';
import { useProfile } from '../sync/useProfile';
import { useToday } from '../useToday';
import { useWeighInWriter } from './useWeighInWriter';

interface WeighInFormState {
  control: Control<WeighInInput>;
  hasUnsavedChanges: boolean;
  /** True once the weigh-in is saved or deleted. */
  isFinished: boolean;
  selectUnit: (unit: WeightUnit) => void;
  submitForm: () => Promise<void>;
  deleteWeighIn: (weighIn: WeighIn) => Promise<void>;
}

/** Edits savedWeighIn, or adds a weigh-in when that is null. */
export function useWeighInForm(savedWeighIn: WeighIn | null): WeighInFormState {
  const { clock } = useServices();
  const { profile } = useProfile();
  const today = useToday();
  const writer = useWeighInWriter();
  const [isFinished, setIsFinished] = useState(false);
  // Generated once, so a repeated submission saves the same record.
  const [identity] = useState<Omit<WeighIn, 'date' | 'weightKg'>>(
    () =>
      savedWeighIn ?? {
        id: generateUuid(),
        source: 'manual',
        recordedAt: clock.getNowMs(),
      },
  );
  const exactWeightKg = savedWeighIn?.weightKg ?? null;
  const form = useForm<WeighInInput>({
    resolver: yupResolver(createWeighInInputSchema(today)),
    defaultValues: {
      weight: createWeightInput(exactWeightKg, profile.weightUnit),
      exactWeightKg,
      date: savedWeighIn?.date ?? today,
    },
  });

  function selectUnit(unit: WeightUnit): void {
    const input = convertWeighInInput(form.getValues(), unit);
    form.setValue('weight', input.weight);
    form.setValue('exactWeightKg', input.exactWeightKg);
    form.clearErrors('weight');
  }

  const submitForm = form.handleSubmit(async input => {
    const weightKg = resolveWeightKg(input);
    if (weightKg !== null) {
      const weighIn = { ...identity, date: input.date, weightKg };
      setIsFinished(await writer.saveWeighIn(weighIn, input.weight.unit));
    }
  });

  return {
    control: form.control,
    hasUnsavedChanges: form.formState.isDirty && !isFinished,
    isFinished,
    selectUnit,
    submitForm,
    deleteWeighIn: async weighIn =>
      setIsFinished(await writer.deleteWeighIn(weighIn)),
  };
}
