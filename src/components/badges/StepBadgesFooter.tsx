import { useState, type ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useHealthStatus } from '../../hooks/health/useHealthStatus';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { HealthConnectionSheet } from '../health/HealthConnectionSheet';

/** Says where steps are counted, and offers to connect while they cannot be read. */
export function StepBadgesFooter(): ReactNode {
  const storeName = useServices().healthStore.displayName;
  const { status, canReadSteps } = useHealthStatus();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canConnect =
    !canReadSteps && status !== 'loading' && status !== 'unsupported';
  return (
    <>
      {canConnect && (
        <Button
          variant="secondary"
          size="small"
          label="Connect to count steps"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <AppText variant="caption" color="textMuted" align="center">
        {status === 'unsupported'
          ? `Step badges need ${storeName}, which this phone doesn't support.`
          : 'Counted on this phone, never uploaded'}
      </AppText>
      <HealthConnectionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
