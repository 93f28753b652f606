import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsContentHidden } from '../../context/LockContext';
import { useServices } from '../../context/ServicesContext';
import { useUserId } from '../../context/SessionContext';
import { useSyncEngine } from '../../context/SyncContext';
import { useShowToast } from '../../context/ToastContext';
import {
  createExportFile,
  type ExportKind,
} from '../../export/createExportFile';

const FETCH_FAILURE_MESSAGE =
  "We couldn't fetch your data. Check your connection and try again.";
const SHARE_FAILURE_MESSAGE =
  "We couldn't share your file. Check that your phone has free space, then try again.";

interface DataExport {
  /** The export whose file is being prepared. */
  pendingKind: ExportKind | null;
  startExport: (kind: ExportKind) => void;
}

export function useDataExport(): DataExport {
  const services = useServices();
  const syncEngine = useSyncEngine();
  const userId = useUserId();
  const showToast = useShowToast();
  const mutation = useMutation({
    mutationFn: (kind: ExportKind) =>
      createExportFile(kind, { services, syncEngine, userId }),
  });

  const { data: file, reset: discardFile } = mutation;
  const isContentHidden = useIsContentHidden();

  // The share sheet is a native window, which would open above the lock overlay.
  useEffect(() => {
    if (file !== undefined && !isContentHidden) {
      discardFile();
      services.fileSharer
        .shareFile(file)
        .catch(() =>
          showToast({ isError: true, message: SHARE_FAILURE_MESSAGE }),
        );
    }
  }, [file, isContentHidden, discardFile, services, showToast]);

  function startExport(kind: ExportKind): void {
    if (!mutation.isPending) {
      mutation.mutate(kind, {
        onError: () =>
          showToast({ isError: true, message: FETCH_FAILURE_MESSAGE }),
      });
    }
  }

  return {
    pendingKind: mutation.isPending ? mutation.variables : null,
    startExport,
  };
}
