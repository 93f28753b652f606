import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ChoiceField } from '../components/ChoiceField';
import { ControlCard } from '../components/ControlCard';
import type { Preview } from '../preview';
import { runWhileInBackground } from './runWhileInBackground';

const BACKGROUND_DURATION_MS = 120_000;

const STATE_CHOICES = [
  { value: 'active', label: 'Active' },
  { value: 'inactive', label: 'App switcher' },
  { value: 'background', label: 'Background' },
] as const;

export function LifecycleControl({ platform }: Preview): ReactElement {
  const { appLifecycle, clock } = platform;
  const state = useStore(appLifecycle.store);

  function simulateResume(): void {
    runWhileInBackground(platform, () =>
      clock.advanceByMs(BACKGROUND_DURATION_MS),
    );
  }

  return (
    <ControlCard title="Lifecycle" icon="cellphone">
      <ChoiceField
        label="App state"
        choices={STATE_CHOICES}
        value={state}
        onChange={value => appLifecycle.setState(value)}
      />
      <div className="control-row">
        <button onClick={simulateResume}>Resume 2 minutes later</button>
        <button onClick={() => location.reload()}>Restart</button>
      </div>
    </ControlCard>
  );
}
