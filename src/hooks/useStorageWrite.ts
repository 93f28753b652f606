import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';

/** Resolves to false, after telling the patient, when the write rejects. */
type RunStorageWrite = (write: () => Promise<unknown>) => Promise<boolean>;

export function useStorageWrite(): RunStorageWrite {
  const { haptics } = useServices();
  const showToast = useShowToast();
  return useCallback(
    async write => {
      try {
        await write();
        return true;
      } catch {
        haptics.playEffect('error');
        showToast({
          isError: true,
          message:
            "We couldn't save that. Check that your phone has free space, then try again.",
        });
        return false;
      }
    },
    [haptics, showToast],
  );
}
