import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useUserId } from '../../context/SessionContext';
import { useSyncEngine } from '../../context/SyncContext';
import { useShowToast } from '../../context/ToastContext';
import {
  createExportFile,
  type ExportKind,
} from '../../export/createExportFile';
import type { SharedFile } from '../../platform/fileSharer';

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

  function showError(message: string): void {
    showToast({ isError: true, message });
  }

  function shareFile(file: SharedFile): void {
    services.fileSharer
      .shareFile(file)
      .catch(() =>
        showError(
          "We couldn't share your file. Check that your phone has free space, then try again.",
        ),
      );
  }

  function startExport(kind: ExportKind): void {
    if (mutation.isPending) {
      return;
    }
    // These callbacks do not run after an unmount, so no share sheet opens after a sign-out.
    mutation.mutate(kind, {
      onSuccess: shareFile,
      onError: () =>
        showError(
          "We couldn't fetch your data. Check your connection, then try again.",
        ),
    });
  }

  return {
    pendingKind: mutation.isPending ? mutation.variables : null,
    startExport,
  };
}
