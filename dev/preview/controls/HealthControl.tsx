import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ChoiceField } from '../components/ChoiceField';
import { ControlCard } from '../components/ControlCard';
import type { Preview } from '../preview';
import { runWhileInBackground } from './runWhileInBackground';

const ACCESS_CHOICES = [
  { value: 'denied', label: 'Not granted' },
  { value: 'granted', label: 'Granted' },
  { value: 'notInstalled', label: 'Not installed' },
] as const;

const PROMPT_RESULT_CHOICES = [
  { value: 'granted', label: 'Grant' },
  { value: 'denied', label: 'Deny' },
] as const;

export function HealthControl({ platform }: Preview): ReactElement {
  const { healthStore } = platform;
  const { status, promptResult } = useStore(healthStore.store);
  return (
    <ControlCard title="Health store" icon="heart-outline">
      <ChoiceField
        label="Access"
        choices={ACCESS_CHOICES}
        value={status}
        onChange={value =>
          runWhileInBackground(platform, () => healthStore.setStatus(value))
        }
      />
      <ChoiceField
        label="Answer to the next prompt"
        choices={PROMPT_RESULT_CHOICES}
        value={promptResult}
        onChange={result => healthStore.setPromptResult(result)}
      />
    </ControlCard>
  );
}
