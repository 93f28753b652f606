import { yupResolver } from '@hookform/resolvers/yup';
import {
  buildMacroTargets,
  createTargetsInput,
  targetsInputSchema,
  type TargetsInput,
} from '@sorrel/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useProfile } from '../sync/useProfile';
import { useSingleFlight } from '../useSingleFlight';
import { useSaveSettings } from './useSaveSettings';

interface TargetsForm {
  form: UseFormReturn<TargetsInput>;
  isDirty: boolean;
  saveTargets: () => void;
}

export function useTargetsForm(onSaved: () => void): TargetsForm {
  const { profile } = useProfile();
  const saveSettings = useSaveSettings();
  const runSingleFlight = useSingleFlight();
  const form = useForm<TargetsInput>({
    resolver: yupResolver(targetsInputSchema),
    // On a new phone, the profile can arrive while the form is open.
    values: createTargetsInput(profile.targets),
    resetOptions: { keepDirtyValues: true },
  });
  // keepDirtyValues needs a subscription to dirtyFields.
  const isDirty = Object.keys(form.formState.dirtyFields).length > 0;

  async function saveInput(input: TargetsInput): Promise<void> {
    // Unedited defaults must not replace targets that have not been pulled yet.
    if (
      !isDirty ||
      (await saveSettings({ targets: buildMacroTargets(input) }))
    ) {
      onSaved();
    }
  }

  return {
    form,
    isDirty,
    saveTargets: () => runSingleFlight(form.handleSubmit(saveInput)),
  };
}
