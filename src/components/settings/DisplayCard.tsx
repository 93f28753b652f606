import type { WeightUnit } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useAppearanceSetting } from '../../context/AppearanceContext';
import { useSaveSettings } from '../../hooks/settings/useSaveSettings';
import { useProfile } from '../../hooks/sync/useProfile';
import { useStorageWrite } from '../../hooks/useStorageWrite';
import type { ColorSchemePreference } from '../../platform/appearance';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { Column } from '../Column';
import { SegmentedControl, type SegmentOption } from '../SegmentedControl';

const WEIGHT_UNIT_OPTIONS: SegmentOption<WeightUnit>[] = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'stone', label: 'Stones and pounds' },
];

const APPEARANCE_OPTIONS: SegmentOption<ColorSchemePreference>[] = [
  { value: 'system', label: 'Match phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function DisplayCard(): ReactNode {
  const { profile } = useProfile();
  const saveSettings = useSaveSettings();
  const { preference, savePreference } = useAppearanceSetting();
  const runStorageWrite = useStorageWrite();
  return (
    <Card>
      <Column gap="xs">
        <CardHeader title="Weight unit" />
        <SegmentedControl
          accessibilityLabel="Weight unit"
          options={WEIGHT_UNIT_OPTIONS}
          value={profile.weightUnit}
          onChange={weightUnit => saveSettings({ weightUnit })}
        />
      </Column>
      <Column gap="xs">
        <CardHeader title="Appearance" />
        <SegmentedControl
          accessibilityLabel="Appearance"
          options={APPEARANCE_OPTIONS}
          value={preference}
          onChange={value => runStorageWrite(() => savePreference(value))}
        />
      </Column>
    </Card>
  );
}
