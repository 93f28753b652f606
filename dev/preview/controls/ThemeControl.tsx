import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ChoiceField } from '../components/ChoiceField';
import { ControlCard } from '../components/ControlCard';
import type { Preview } from '../preview';

const COLOR_SCHEME_CHOICES = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeControl({ platform }: Preview): ReactElement {
  const { appearance } = platform;
  const { systemColorScheme } = useStore(appearance.store);
  return (
    <ControlCard title="Theme" icon="theme-light-dark">
      <ChoiceField
        label="System setting"
        choices={COLOR_SCHEME_CHOICES}
        value={systemColorScheme}
        onChange={scheme => appearance.setSystemColorScheme(scheme)}
      />
    </ControlCard>
  );
}
