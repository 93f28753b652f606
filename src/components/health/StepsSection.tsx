import { useState, type ReactNode } from 'react';
import { useHealthConnection } from '../../context/HealthContext';
import { useServices } from '../../context/ServicesContext';
import { useHealthStatus } from '../../hooks/health/useHealthStatus';
import { Banner } from '../Banner';
import { CardSkeleton } from '../CardSkeleton';
import { HealthConnectionSheet } from './HealthConnectionSheet';
import { HealthPromptCard } from './HealthPromptCard';
import { StepsChartCard } from './StepsChartCard';

/** The steps chart, or the Connect prompt while steps cannot be read. */
export function StepsSection(): ReactNode {
  const { healthStore } = useServices();
  const connection = useHealthConnection();
  const { status, canReadSteps, hasImportFailed } = useHealthStatus();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (status === 'loading' && !hasImportFailed) {
    return (
      <CardSkeleton
        accessibilityLabel="Loading your steps"
        contentHeight={78}
      />
    );
  }
  return (
    <>
      {hasImportFailed && status !== 'disconnected' && (
        <Banner
          tone="warning"
          title="We couldn't update"
          message={`Figures from ${healthStore.displayName} may be out of date.`}
          action={{
            label: 'Try again',
            onPress: () => connection.importHealthData(),
          }}
        />
      )}
      {canReadSteps ? (
        <StepsChartCard />
      ) : (
        <HealthPromptCard
          status={status}
          onConnect={() => setIsSheetOpen(true)}
        />
      )}
      <HealthConnectionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
