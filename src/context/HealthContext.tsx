import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { createHealthCacheStore } from '../storage/device/healthCache';
import { HealthConnection } from '../storage/device/HealthConnection';
import { useServices } from './ServicesContext';
import { useUserId } from './SessionContext';
import { useSyncEngine } from './SyncContext';
import { useRequiredContext } from './useRequiredContext';

const HealthContext = createContext<HealthConnection | null>(null);

/** Imports steps and weight from the health store for as long as it is mounted. */
export function HealthProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { healthStore, clock, appLifecycle, keyValueStorage } = useServices();
  const userId = useUserId();
  const { recordStore } = useSyncEngine();
  const connection = useMemo(
    () =>
      new HealthConnection({
        healthStore,
        clock,
        appLifecycle,
        recordStore,
        cacheStore: createHealthCacheStore(keyValueStorage, userId),
      }),
    [healthStore, clock, appLifecycle, recordStore, keyValueStorage, userId],
  );
  useEffect(() => connection.startImports(), [connection]);
  return <HealthContext value={connection}>{children}</HealthContext>;
}

export function useHealthConnection(): HealthConnection {
  return useRequiredContext(HealthContext, 'HealthProvider');
}
