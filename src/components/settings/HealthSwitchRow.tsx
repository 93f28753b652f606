import { useState, type ReactNode } from 'react';
import { useHealthConnection } from '../../context/HealthContext';
import { useServices } from '../../context/ServicesContext';
import {
  useHealthStatus,
  type HealthStatusResult,
} from '../../hooks/health/useHealthStatus';
import { useStorageWrite } from '../../hooks/useStorageWrite';
import { HealthConnectionSheet } from '../health/HealthConnectionSheet';
import { getHealthPromptText } from '../health/healthTexts';
import { SwitchRow } from '../SwitchRow';

function getSubtitle(
  { status, canReadSteps, canReadWeight }: HealthStatusResult,
  storeName: string,
): string {
  if (canReadSteps !== canReadWeight) {
    return canReadSteps ? 'Steps only' : 'Weight only';
  }
  if (['loading', 'disconnected', 'connected'].includes(status)) {
    return 'Steps and weight';
  }
  return getHealthPromptText(status, storeName).title;
}

export function HealthSwitchRow(): ReactNode {
  const storeName = useServices().healthStore.displayName;
  const health = useHealthStatus();
  const connection = useHealthConnection();
  const runStorageWrite = useStorageWrite();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleChange(isOn: boolean): void {
    if (isOn) {
      setIsSheetOpen(true);
    } else {
      runStorageWrite(() => connection.disconnectHealthStore());
    }
  }

  return (
    <>
      <SwitchRow
        icon="heart-pulse"
        title={storeName}
        subtitle={getSubtitle(health, storeName)}
        isOn={health.status === 'connected'}
        onChange={handleChange}
      />
      <HealthConnectionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
