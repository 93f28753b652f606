import {
  createContext,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FirestoreRecordServer } from '../services/record.service';
import { SyncEngine } from '../sync/SyncEngine';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const SyncContext = createContext<SyncEngine | null>(null);

interface SyncProviderProps {
  userId: string;
  /** These three stand in for the profile's fields until it is pulled. */
  email: string;
  displayName: string;
  faceLockEnabled?: boolean;
  children: ReactNode;
}

/** Syncs the records of userId for as long as it is mounted. */
export function SyncProvider({
  userId,
  email,
  displayName,
  faceLockEnabled = false,
  children,
}: SyncProviderProps): ReactElement {
  const services = useServices();
  const engine = useMemo(
    () =>
      new SyncEngine({
        user: { id: userId, email, displayName, faceLockEnabled },
        server: new FirestoreRecordServer(services.firebase.firestore, userId),
        keyValueStorage: services.keyValueStorage,
        clock: services.clock,
        networkMonitor: services.networkMonitor,
        appLifecycle: services.appLifecycle,
      }),
    [services, userId, email, displayName, faceLockEnabled],
  );
  useEffect(() => engine.startSync(), [engine]);
  return <SyncContext value={engine}>{children}</SyncContext>;
}

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncContext, 'SyncProvider');
}
