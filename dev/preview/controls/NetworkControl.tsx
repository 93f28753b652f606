import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ChoiceField } from '../components/ChoiceField';
import { ControlCard } from '../components/ControlCard';
import type { Preview } from '../preview';

const CONNECTION_CHOICES = [
  { value: true, label: 'Online' },
  { value: false, label: 'Offline' },
];

export function NetworkControl({ platform }: Preview): ReactElement {
  const { networkMonitor } = platform;
  const isOnline = useStore(networkMonitor.store);
  return (
    <ControlCard title="Network" icon="wifi">
      <ChoiceField
        label="Connection"
        choices={CONNECTION_CHOICES}
        value={isOnline}
        onChange={value => networkMonitor.setOnline(value)}
      />
    </ControlCard>
  );
}
