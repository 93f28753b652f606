import { useEffect, useState, useSyncExternalStore } from 'react';
import { useRecordStore } from './useRecordStore';

/**
 * Subscribes to getSnapshot, and calls loadSnapshot while it returns null. A
 * read error goes to the error boundary, so it never looks like an empty list.
 */
export function useLoadedSnapshot<T>(
  getSnapshot: () => T | null,
  loadSnapshot: () => Promise<unknown>,
): T | null {
  const snapshot = useSyncExternalStore(
    useRecordStore().subscribe,
    getSnapshot,
  );
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const isLoaded = snapshot !== null;
  useEffect(() => {
    if (!isLoaded) {
      loadSnapshot().catch((error: unknown) => setFailure({ error }));
    }
  }, [isLoaded, loadSnapshot]);
  if (failure) {
    throw failure.error;
  }
  return snapshot;
}
