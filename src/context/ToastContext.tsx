import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { Toast, type ToastProps } from '../components/Toast';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 3_500;
const LONG_TOAST_DURATION_MS = 8_000;

type ShowToast = (toast: ToastProps) => void;

interface ToastControls {
  showToast: ShowToast;
  /** A toast with an action takes touches, so it must not stay over new content. */
  dismissActionToast: () => void;
  /**
   * Dismisses a toast with an action on the second call: a form shows its
   * toast and then closes.
   */
  handleScreenClose: () => void;
}

interface VisibleToast extends ToastProps {
  hasScreenClosed?: boolean;
}

const ToastContext = createContext<ToastControls | null>(null);

function applyScreenClose(toast: VisibleToast | null): VisibleToast | null {
  if (!toast?.action) {
    return toast;
  }
  return toast.hasScreenClosed ? null : { ...toast, hasScreenClosed: true };
}

/** Shows one toast at a time; a new toast replaces the current one. */
export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [toast, setToast] = useState<VisibleToast | null>(null);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: setToast,
      dismissActionToast: () =>
        setToast(current => (current?.action ? null : current)),
      handleScreenClose: () => setToast(applyScreenClose),
    }),
    [],
  );

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const durationMs =
      toast.action || toast.isError
        ? LONG_TOAST_DURATION_MS
        : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <Toast
          message={toast.message}
          isError={toast.isError}
          action={
            toast.action && {
              label: toast.action.label,
              onPress: handleActionPress,
            }
          }
        />
      )}
    </ToastContext>
  );
}

export function useToastControls(): ToastControls {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function useShowToast(): ShowToast {
  return useToastControls().showToast;
}
