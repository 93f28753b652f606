import type { ReactNode } from 'react';
import { useLockSetting } from '../../hooks/lock/useLockSetting';
import { getBiometryPresentation } from '../lock/lockTexts';
import { SwitchRow } from '../SwitchRow';

export function LockSwitchRow(): ReactNode {
  const { isEnabled, canToggle, biometryType, toggleLock } = useLockSetting();
  const { name, icon } = getBiometryPresentation(biometryType);
  return (
    <SwitchRow
      icon={icon}
      title={`Lock with ${name}`}
      subtitle={
        canToggle
          ? 'After 1 minute away'
          : "First set one up in your phone's settings, and allow Sorrel to use it"
      }
      isOn={isEnabled}
      isDisabled={!canToggle}
      onChange={toggleLock}
    />
  );
}
